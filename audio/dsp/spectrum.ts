import FFT from 'fft.js';

/** The Hann-windowed spectrum of one frame. Its buffers are reused by every `compute`. */
export class Spectrum {
  readonly fftSize: number;
  readonly binHz: number;
  /** Per bin up to `maxHz`. A sinusoid of amplitude A peaks at A². */
  readonly power: Float64Array;
  /** Interleaved real and imaginary parts, scaled like the amplitudes. */
  readonly bins: Float64Array;
  /** The length of the last frame, before zero padding. */
  frameLength = 0;
  private readonly fft: FFT;
  private readonly windowed: Float64Array;

  /** `fftSize` must be a power of two. */
  constructor(fftSize: number, rateHz: number, maxHz = rateHz / 2) {
    this.fftSize = fftSize;
    this.binHz = rateHz / fftSize;
    this.power = new Float64Array(
      Math.min(fftSize / 2, Math.ceil(maxHz / this.binHz)),
    );
    this.bins = new Float64Array(2 * fftSize);
    this.fft = new FFT(fftSize);
    this.windowed = new Float64Array(fftSize);
  }

  /** A `frame` shorter than `fftSize` is zero-padded. */
  compute(frame: ArrayLike<number>): void {
    const { bins, power, fftSize } = this;
    if (frame.length > fftSize) {
      throw new RangeError(
        `frame.length ${frame.length} exceeds fftSize ${fftSize}`,
      );
    }
    this.applyWindow(frame);
    this.fft.realTransform(bins, this.windowed);
    for (let bin = 0, count = power.length; bin < count; bin++) {
      const real = bins[2 * bin];
      const imaginary = bins[2 * bin + 1];
      power[bin] = real * real + imaginary * imaginary;
    }
  }

  // The cosine comes from a recurrence, so frames of any length need no table.
  private applyWindow(frame: ArrayLike<number>): void {
    const { windowed } = this;
    const { length } = frame;
    const scale = 2 / length;
    const stepCosine = Math.cos((2 * Math.PI) / length);
    let previous = stepCosine;
    let cosine = 1;
    for (let index = 0; index < length; index++) {
      windowed[index] = frame[index] * scale * (1 - cosine);
      const next = 2 * stepCosine * cosine - previous;
      previous = cosine;
      cosine = next;
    }
    windowed.fill(0, length, this.frameLength);
    this.frameLength = length;
  }
}
