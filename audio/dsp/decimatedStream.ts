import { Decimator, PASSBAND_RATIO } from './decimator';
import { RingBuffer } from './ringBuffer';

interface DecimatedStreamOptions {
  inputRateHz: number;
  /** The highest frequency that the analysis needs. */
  bandwidthHz: number;
  historySeconds: number;
  hopSeconds: number;
}

/**
 * Turns microphone blocks of any size into a decimated history that advances in
 * equal hops, so an engine's results do not depend on the block size.
 */
export class DecimatedStream {
  /** The decimated sample rate: an integer fraction of the input rate. */
  readonly rateHz: number;
  /** Decimated samples per hop. */
  readonly hopLength: number;
  readonly history: RingBuffer;
  private readonly decimator: Decimator;
  private readonly inputHop: Float32Array;
  private readonly outputHop: Float64Array;
  private pendingCount = 0;

  constructor(options: DecimatedStreamOptions) {
    const { inputRateHz, bandwidthHz, historySeconds, hopSeconds } = options;
    const factor = Math.max(
      1,
      Math.floor((PASSBAND_RATIO * inputRateHz) / bandwidthHz),
    );
    this.rateHz = inputRateHz / factor;
    this.hopLength = Math.floor(hopSeconds * this.rateHz);
    this.history = new RingBuffer(
      Math.ceil(historySeconds * this.rateHz) + this.hopLength,
    );
    this.decimator = new Decimator(inputRateHz, factor);
    this.inputHop = new Float32Array(this.hopLength * factor);
    this.outputHop = new Float64Array(this.hopLength);
  }

  /** Calls `onHop` each time `history` has grown by `hopLength` samples. */
  push(block: Float32Array, onHop: () => void): void {
    const { inputHop, outputHop } = this;
    let offset = 0;
    while (offset < block.length) {
      const part = block.subarray(
        offset,
        offset + inputHop.length - this.pendingCount,
      );
      inputHop.set(part, this.pendingCount);
      offset += part.length;
      this.pendingCount += part.length;
      if (this.pendingCount === inputHop.length) {
        this.pendingCount = 0;
        this.decimator.process(inputHop, outputHop);
        this.history.write(outputHop);
        onHop();
      }
    }
  }
}
