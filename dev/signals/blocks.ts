const MICROPHONE_BLOCK_LENGTH = 2048;

/** Splits `samples` into views of the size that a microphone delivers. */
export function splitIntoBlocks(
  samples: Float32Array,
  blockLength = MICROPHONE_BLOCK_LENGTH,
): Float32Array[] {
  return Array.from(
    { length: Math.ceil(samples.length / blockLength) },
    (_, index) =>
      samples.subarray(index * blockLength, (index + 1) * blockLength),
  );
}
