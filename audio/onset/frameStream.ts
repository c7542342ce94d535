import { DecimatedStream } from '../dsp/decimatedStream';
import { PASSBAND_RATIO } from '../dsp/decimator';
import { Spectrum } from '../dsp/spectrum';

/** Decimates both 44.1 and 48 kHz by three. */
const BANDWIDTH_HZ = 5800;
const FRAME_S = 0.024;
export const FRAME_HOP_S = 0.008;
const HISTORY_S = 0.1;

/** The short-time spectrum that the onset and click detectors share. */
export class FrameStream {
  readonly samples: DecimatedStream;
  readonly spectrum: Spectrum;
  private readonly frameLength: number;

  constructor(inputRateHz: number) {
    this.samples = new DecimatedStream({
      inputRateHz,
      bandwidthHz: BANDWIDTH_HZ,
      historySeconds: HISTORY_S,
      hopSeconds: FRAME_HOP_S,
    });
    const { rateHz } = this.samples;
    this.frameLength = Math.round(FRAME_S * rateHz);
    const fftSize = 2 ** Math.ceil(Math.log2(this.frameLength));
    this.spectrum = new Spectrum(fftSize, rateHz, PASSBAND_RATIO * rateHz);
  }

  /** Calls `onFrame` each time `spectrum` holds a new frame. */
  push(block: Float32Array, onFrame: () => void): void {
    this.samples.push(block, () => {
      this.spectrum.compute(this.samples.history.getView(this.frameLength));
      onFrame();
    });
  }

  /** The stream time of the center of the frame `ageFrames` before the newest. */
  getFrameTimeS(ageFrames: number): number {
    const { history, hopLength, rateHz } = this.samples;
    const endIndex = history.writtenCount - ageFrames * hopLength;
    return (endIndex - this.frameLength / 2) / rateHz;
  }
}
