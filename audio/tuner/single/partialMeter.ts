import { computeCents } from '../../../theory/pitch';
import { findHumPower } from '../hum';
import {
  computePeakVariance,
  PITCH_PARTIAL_COUNT,
  type PartialPitch,
} from '../partials';
import { PeakFinder, type Peak } from '../peakFinder';
import { SHORT_FRAME_LENGTH, type TunerInput } from '../tunerInput';
import type { HarmonicPeak } from './noteFinder';

// A Hann window's main lobe reaches this many resolution steps to each side.
const MAIN_LOBE_RADIUS = 2;
// A peak farther than this from the best-measured partial is a resonance, not the string.
const MAX_PARTIAL_SPREAD_CENTS = 12;
const MIN_POWER_RISE = 2;

/** Measures the partials in the latest short frame. */
export class PartialMeter {
  /** Whether the last two frames were full and one hop apart, so their phases compare. */
  hasPhaseReference = false;
  private readonly input: TunerInput;
  private readonly finder: PeakFinder;
  private readonly previousBins: Float64Array;
  private lastFullFrameSeconds = -Infinity;

  constructor(input: TunerInput) {
    this.input = input;
    this.finder = new PeakFinder(SHORT_FRAME_LENGTH, input.rateHz);
    this.previousBins = new Float64Array(2 * this.finder.spectrum.power.length);
  }

  /** Advances to the latest frame, leaving out samples before `startSeconds`. */
  analyzeFrame(startSeconds: number): Peak[] {
    const { input, finder, previousBins } = this;
    const frame = input.getFrame(startSeconds, SHORT_FRAME_LENGTH);
    const isFull = frame.length === SHORT_FRAME_LENGTH;
    const nowSeconds = input.getTimeSeconds();
    this.hasPhaseReference =
      isFull &&
      Math.round(
        (nowSeconds - this.lastFullFrameSeconds) / input.hopSeconds,
      ) === 1;
    this.lastFullFrameSeconds = isFull ? nowSeconds : -Infinity;
    previousBins.set(finder.spectrum.bins.subarray(0, previousBins.length));
    return finder.findPeaks(frame);
  }

  /** The peaks that are clearly stronger than in `priorPower`. */
  selectRisenPeaks(peaks: readonly Peak[], priorPower: Float64Array): Peak[] {
    return peaks.filter(
      peak =>
        peak.power >
        MIN_POWER_RISE * priorPower[this.findBin(peak.frequencyHz)],
    );
  }

  /** The pitch, relative to `referenceHz`, that each low partial of `series` implies. */
  measurePartials(
    series: readonly HarmonicPeak[],
    referenceHz: number,
    humPeaks: readonly Peak[],
  ): PartialPitch[] {
    const resolutionHz = this.finder.getResolutionHz();
    const partials = series
      .filter(peak => peak.harmonic <= PITCH_PARTIAL_COUNT)
      .map(peak => {
        const frequencyHz = this.refineFrequency(peak.frequencyHz);
        const humPower = findHumPower(
          humPeaks,
          frequencyHz,
          MAIN_LOBE_RADIUS * resolutionHz,
        );
        return {
          frequencyHz,
          cents: computeCents(frequencyHz, peak.harmonic * referenceHz),
          variance: computePeakVariance(peak, resolutionHz, humPower),
        };
      })
      .sort((a, b) => a.variance - b.variance);
    return partials.filter(
      ({ cents }) =>
        Math.abs(cents - partials[0].cents) < MAX_PARTIAL_SPREAD_CENTS,
    );
  }

  /**
   * Takes the frequency from the phase advance over one hop. Unlike a peak's
   * position it has no bias, and its errors cancel when hops are averaged.
   */
  private refineFrequency(frequencyHz: number): number {
    if (!this.hasPhaseReference) {
      return frequencyHz;
    }
    const { hopSeconds } = this.input;
    const bin = this.findBin(frequencyHz);
    const advanceCycles =
      computePhaseCycles(this.finder.spectrum.bins, bin) -
      computePhaseCycles(this.previousBins, bin);
    const wholeCycles = Math.round(frequencyHz * hopSeconds - advanceCycles);
    return (wholeCycles + advanceCycles) / hopSeconds;
  }

  private findBin(frequencyHz: number): number {
    return Math.round(frequencyHz / this.finder.spectrum.binHz);
  }
}

function computePhaseCycles(bins: Float64Array, bin: number): number {
  return Math.atan2(bins[2 * bin + 1], bins[2 * bin]) / (2 * Math.PI);
}
