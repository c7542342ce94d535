import { computeIdealPower, convertSpanToCents } from '../partials';
import { BANDWIDTH_HZ, MIN_SIGNAL_TO_NOISE, type Peak } from '../peakFinder';
import {
  computeBodyShiftVariance,
  computeScatterVariance,
} from '../stiffString';
import { SpectralLines } from './spectralLines';

/** What one partial of one string would look like if the string sounded. */
export interface ExpectedPartial {
  harmonic: number;
  /** `harmonic` times the string's target. */
  nominalHz: number;
  typicalPower: number;
  /** The probability that the partial leaves no peak. */
  missProbability: number;
  /** The variance, in cents², of the partial about its string's curve. */
  scatterVariance: number;
}

/** The peaks of one frame, with what the tuning predicts for them. */
export interface StrumSpectrum {
  peaks: readonly Peak[];
  lines: SpectralLines;
  resolutionHz: number;
  /** Per peak: how common peaks of its level are that belong to no string, per cent and neper. */
  strayDensities: Float64Array;
  partialsByString: ExpectedPartial[][];
}

const MAX_HARMONIC = 22;

// A few strong partials hold most of a band's power.
const MEDIAN_TO_MEAN_POWER = 0.4;
// Each step up the series makes a partial likelier to be damped or to have a node at the pick.
const SURVIVAL_PER_HARMONIC = 0.96;
// For a stray peak as strong as its whole band; weaker ones are more common.
const STRAY_DENSITY_PER_HZ = 5e-5;
const MIN_BAND_TO_NOISE = 1000;

function listIdealLines(targetHz: number) {
  return Array.from(
    { length: Math.min(MAX_HARMONIC, Math.floor(BANDWIDTH_HZ / targetHz)) },
    (_, index) => ({
      frequencyHz: (index + 1) * targetHz,
      power: computeIdealPower(index + 1),
    }),
  );
}

function computeStrayDensity(
  { frequencyHz, power, noisePower }: Peak,
  lines: SpectralLines,
): number {
  const bandPower =
    lines.sumBandPower(frequencyHz) + MIN_BAND_TO_NOISE * noisePower;
  return (
    (STRAY_DENSITY_PER_HZ * Math.sqrt(bandPower / power)) /
    convertSpanToCents(1, frequencyHz)
  );
}

/**
 * Scales an ideal strum, band by band, to the power that was heard. That takes
 * in the instrument, room and microphone with no constant for any of them.
 * `peaks` must not be empty.
 */
export function createStrumSpectrum(
  peaks: readonly Peak[],
  targetsHz: readonly number[],
  resolutionHz: number,
): StrumSpectrum {
  const lines = new SpectralLines(peaks);
  const idealByString = targetsHz.map(listIdealLines);
  const idealLines = new SpectralLines(
    idealByString.flat().sort((a, b) => a.frequencyHz - b.frequencyHz),
  );

  const partialsByString = idealByString.map(ideal =>
    ideal.map(({ frequencyHz, power }, index): ExpectedPartial => {
      const { noisePower } =
        peaks[Math.min(lines.findFirstAbove(frequencyHz), peaks.length - 1)];
      const gain =
        lines.sumBandPower(frequencyHz) / idealLines.sumBandPower(frequencyHz);
      const typicalPower = MEDIAN_TO_MEAN_POWER * gain * power + noisePower;
      const detectProbability =
        typicalPower / (typicalPower + MIN_SIGNAL_TO_NOISE * noisePower);
      return {
        harmonic: index + 1,
        nominalHz: frequencyHz,
        typicalPower,
        missProbability:
          1 - SURVIVAL_PER_HARMONIC ** (index + 1) * detectProbability,
        scatterVariance:
          computeScatterVariance(index + 1) +
          computeBodyShiftVariance(frequencyHz),
      };
    }),
  );
  const strayDensities = new Float64Array(
    peaks.map(peak => computeStrayDensity(peak, lines)),
  );
  return { peaks, lines, resolutionHz, strayDensities, partialsByString };
}
