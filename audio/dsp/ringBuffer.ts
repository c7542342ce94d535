/** Keeps the latest `capacity` samples of a stream, addressed by stream index. */
export class RingBuffer {
  /** The number of samples written so far, which is also the next stream index. */
  writtenCount = 0;
  readonly capacity: number;
  // Every sample is stored twice, `capacity` apart, so any range is contiguous.
  private readonly samples: Float64Array;

  constructor(capacity: number) {
    this.capacity = capacity;
    this.samples = new Float64Array(2 * capacity);
  }

  write(block: Float64Array): void {
    const { capacity, samples } = this;
    if (block.length > capacity) {
      throw new RangeError(
        `block.length ${block.length} exceeds capacity ${capacity}`,
      );
    }
    const start = this.writtenCount % capacity;
    const end = start + block.length;
    samples.set(block, start);
    samples.copyWithin(start + capacity, start, Math.min(end, capacity));
    samples.copyWithin(0, capacity, end);
    this.writtenCount += block.length;
  }

  /**
   * A view, valid until the next write, of the `length` samples before stream
   * index `endIndex`. Samples before the start of the stream are zero.
   */
  getView(length: number, endIndex = this.writtenCount): Float64Array {
    const { capacity, writtenCount } = this;
    if (
      endIndex > writtenCount ||
      endIndex - length < writtenCount - capacity
    ) {
      throw new RangeError(
        `${length} samples before endIndex ${endIndex} are not among the last ${capacity} of ${writtenCount}`,
      );
    }
    const start = (endIndex - length + capacity) % capacity;
    return this.samples.subarray(start, start + length);
  }
}
