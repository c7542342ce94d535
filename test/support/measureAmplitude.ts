/** The mean amplitude of the sinusoid at `frequencyHz`, by a single-bin Fourier transform. */
export function measureAmplitude(
  { samples, sampleRate }: { samples: Float32Array; sampleRate: number },
  frequencyHz: number,
): number {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    const phase = (2 * Math.PI * frequencyHz * index) / sampleRate;
    real += sample * Math.cos(phase);
    imaginary += sample * Math.sin(phase);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}
