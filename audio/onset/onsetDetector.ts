import { AttackLocator } from './attackLocator';
import { FRAME_HOP_S, type FrameStream } from './frameStream';
import { OnsetPicker, type FluxPeak } from './onsetPicker';
import { SpectralFlux } from './spectralFlux';

/** Until then, frames are compared with the zeros before the stream. */
const WARM_UP_S = 0.03;
/** The centroid of a pluck's flux is this much later than its attack. */
const FLUX_DELAY_S = 0.0026;
/** A wider peak is a strum, which has no single attack and is timed at its centroid. */
const MAX_PLUCK_WIDTH_FRAMES = 2;

/** Finds plucks and strums, and ignores the metronome's click. */
export class OnsetDetector {
  private readonly flux: SpectralFlux;
  private readonly picker: OnsetPicker;
  private readonly attackLocator: AttackLocator;
  private readonly hop: Float32Array;

  /** `pulseS` is the shortest expected time between notes. */
  constructor(
    private readonly frames: FrameStream,
    pulseS: number,
  ) {
    this.picker = new OnsetPicker(pulseS / FRAME_HOP_S);
    this.flux = new SpectralFlux(frames.spectrum);
    this.attackLocator = new AttackLocator(frames.samples.rateHz);
    this.hop = new Float32Array(frames.samples.hopLength);
  }

  /** Call once per frame. Returns the stream time of an onset about 150 ms ago. */
  processFrame(): number | null {
    const { flux, frames, hop } = this;
    hop.set(frames.samples.history.getView(hop.length));
    this.attackLocator.push(hop);
    flux.update();
    if (frames.getFrameTimeS(0) < WARM_UP_S) {
      return null;
    }
    const peak = this.picker.push(flux.fluxDb, flux.power);
    return peak && this.computeOnsetTimeS(peak);
  }

  private computeOnsetTimeS({ ageFrames, widthFrames }: FluxPeak): number {
    const centroidS = this.frames.getFrameTimeS(ageFrames) - FLUX_DELAY_S;
    if (widthFrames > MAX_PLUCK_WIDTH_FRAMES) {
      return centroidS;
    }
    return this.attackLocator.findAttackTimeS(centroidS) ?? centroidS;
  }
}
