import type { RingBuffer } from '../dsp/ringBuffer';
import { computeClickEnvelope } from '../rhythm/clickSound';

/** Holds over 99% of a click's energy. */
const TEMPLATE_S = 0.01;

/** A matched filter for one click pitch, in quadrature so that phase does not matter. */
export class ClickFilter {
  private readonly cosine: Float64Array;
  private readonly sine: Float64Array;

  constructor(
    readonly frequencyHz: number,
    rateHz: number,
  ) {
    const createTemplate = (oscillate: (phase: number) => number) =>
      new Float64Array(Math.round(TEMPLATE_S * rateHz)).map((_, index) => {
        const timeS = index / rateHz;
        return (
          computeClickEnvelope(timeS) *
          oscillate(2 * Math.PI * frequencyHz * timeS)
        );
      });
    this.cosine = createTemplate(Math.cos);
    this.sine = createTemplate(Math.sin);
  }

  /** The response to a click that starts at stream index `startIndex`. */
  computeResponse(history: RingBuffer, startIndex: number): number {
    const { cosine, sine } = this;
    const { length } = cosine;
    const samples = history.getView(length, startIndex + length);
    let real = 0;
    let imaginary = 0;
    for (let index = 0; index < length; index++) {
      const sample = samples[index];
      real += sample * cosine[index];
      imaginary += sample * sine[index];
    }
    return Math.hypot(real, imaginary);
  }

  /**
   * The start index with the highest response, within `radius` samples of
   * `estimateIndex`. The response has one smooth peak, so halving steps find it.
   */
  findPeakIndex(
    history: RingBuffer,
    estimateIndex: number,
    radius: number,
  ): number {
    let peakIndex = estimateIndex;
    let peakResponse = this.computeResponse(history, peakIndex);
    for (
      let step = Math.floor(radius / 2);
      step >= 1;
      step = Math.floor(step / 2)
    ) {
      for (const index of [peakIndex - step, peakIndex + step]) {
        const response = this.computeResponse(history, index);
        if (response > peakResponse) {
          peakIndex = index;
          peakResponse = response;
        }
      }
    }
    return peakIndex;
  }
}
