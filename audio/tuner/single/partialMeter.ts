import { computeCents, shiftByCents } from '../../../theory/pitch';
import { DiscontinuityDetector } from '../discontinuityDetector';
import {
  computeIdealPower,
  computePeakVariance,
  PITCH_PARTIAL_COUNT,
  type PartialPitch,
} from '../partials';
import { findPowerNear, PeakFinder, type Peak } from '../peakFinder';
import {
  computeScatterVariance,
  predictCents,
  UNKNOWN_STRING,
  updateString,
} from '../stiffString';
import { SHORT_FRAME_LENGTH, type TunerInput } from '../tunerInput';
import type { HarmonicPeak } from './harmonicSeries';

/** Pitches are measured in cents from this frequency. */
export const REFERENCE_HZ = 440;

// A Hann window's main lobe reaches this many resolution steps to each side.
const MAIN_LOBE_RADIUS = 2;
// A peak farther than this from the best-measured partial is a resonance, not the string.
const MAX_PARTIAL_SPREAD_CENTS = 12;
// Above this, a short frame no longer tells a partial from the sum tones beside it.
const MAX_FITTED_HARMONIC = 6;

/** Measures the partials in the latest short frame. */
export class PartialMeter {
  /** Whether the last two frames were full and one hop apart, so their phases compare. */
  hasPhaseReference = false;
  isFrameFull = false;
  private readonly input: TunerInput;
  private readonly finder: PeakFinder;
  private readonly discontinuityDetector: DiscontinuityDetector;
  private readonly previousBins: Float64Array;
  private lastFullFrameSeconds = -Infinity;

  constructor(input: TunerInput) {
    this.input = input;
    this.finder = new PeakFinder(SHORT_FRAME_LENGTH, input.rateHz);
    this.discontinuityDetector = new DiscontinuityDetector(
      this.finder.spectrum,
    );
    this.previousBins = new Float64Array(2 * this.finder.spectrum.power.length);
  }

  /** Advances to the latest frame, leaving out samples before `startSeconds`. */
  analyzeFrame(startSeconds: number): Peak[] {
    const { input, finder, previousBins } = this;
    const nowSeconds = input.getTimeSeconds();
    const frame = input.getFrame(startSeconds, nowSeconds, SHORT_FRAME_LENGTH);
    this.isFrameFull = frame.length === SHORT_FRAME_LENGTH;
    this.hasPhaseReference =
      this.isFrameFull &&
      Math.round(
        (nowSeconds - this.lastFullFrameSeconds) / input.hopSeconds,
      ) === 1;
    this.lastFullFrameSeconds = this.isFrameFull ? nowSeconds : -Infinity;
    previousBins.set(finder.spectrum.bins.subarray(0, previousBins.length));
    return finder.findPeaks(frame);
  }

  /** The time of a break in the waveform within the latest frame, or null. */
  findBreakSeconds(): number | null {
    const position = this.isFrameFull
      ? this.discontinuityDetector.findBreak()
      : null;
    return position === null
      ? null
      : this.input.getTimeSeconds() -
          (1 - position) / this.finder.getResolutionHz();
  }

  /** The pitch, relative to `REFERENCE_HZ`, that each low partial of `series` implies. */
  measurePartials(
    series: readonly HarmonicPeak[],

    interferingPeaks: readonly Peak[],
  ): PartialPitch[] {
    const resolutionHz = this.finder.getResolutionHz();
    const partials = series
      .filter(peak => peak.harmonic <= PITCH_PARTIAL_COUNT)
      .map(peak => {
        const frequencyHz = this.refineFrequency(peak.frequencyHz);
        const interferencePower = findPowerNear(
          interferingPeaks,
          frequencyHz,
          MAIN_LOBE_RADIUS * resolutionHz,
        );
        return {
          frequencyHz,
          // The measured power would let a room's resonances move the reading.
          power: computeIdealPower(peak.harmonic),
          cents: computeCents(frequencyHz, peak.harmonic * REFERENCE_HZ),
          variance: computePeakVariance(peak, resolutionHz, interferencePower),
        };
      })
      .sort((a, b) => a.variance - b.variance);
    return partials.filter(
      ({ cents }) =>
        Math.abs(cents - partials[0].cents) < MAX_PARTIAL_SPREAD_CENTS,
    );
  }

  /** The first partial of the stiff string that best fits `series`. */
  fitFirstPartialHz(series: readonly HarmonicPeak[], nearHz: number): number {
    const resolutionHz = this.finder.getResolutionHz();
    const string = series
      .filter(peak => peak.harmonic <= MAX_FITTED_HARMONIC)
      .reduce(
        (estimate, peak) =>
          updateString(
            estimate,
            peak.harmonic,
            computeCents(
              this.refineFrequency(peak.frequencyHz),
              peak.harmonic * nearHz,
            ),
            computeScatterVariance(peak.harmonic) +
              computePeakVariance(peak, resolutionHz, 0),
          ),
        UNKNOWN_STRING,
      );
    return shiftByCents(nearHz, predictCents(string, 1));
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
