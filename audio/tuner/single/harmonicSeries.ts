import { findMaxPower, type Peak } from '../peakFinder';

export interface FrequencyRange {
  minHz: number;
  maxHz: number;
}

export interface HarmonicPeak extends Peak {
  harmonic: number;
}

const SEED_PEAK_COUNT = 4;
const MAX_SEED_HARMONIC = 8;
const MAX_HARMONIC = 20;
const MAX_GAP_LENGTH = 5;
// A partial may lie this far from its prediction, as a fraction of its frequency and of the fundamental.
const PARTIAL_TOLERANCE = 0.015;
const SPACING_TOLERANCE = 0.1;
// A peak's salience runs from 1 for the strongest down to 0 at this power ratio.
const SALIENCE_RANGE = 1e4;
const MISSING_PARTIAL_PENALTY = 0.35;
// Phone microphones and small guitar bodies both lose the partials below this.
const ROLL_OFF_HZ = 130;

/**
 * Calls `onPartial` for each peak in the series of `fundamentalHz`. Each partial
 * is predicted from those below it, which follows the stretch of a stiff string.
 */
function visitSeries(
  peaks: readonly Peak[],
  fundamentalHz: number,
  onPartial: (peakIndex: number, harmonic: number) => void,
): void {
  const lastIndex = peaks.length - 1;
  let spacingHz = fundamentalHz;
  let index = 0;
  let gapLength = 0;
  for (
    let harmonic = 1;
    harmonic <= MAX_HARMONIC &&
    gapLength <= MAX_GAP_LENGTH &&
    index <= lastIndex;
    harmonic++
  ) {
    const expectedHz = harmonic * spacingHz;
    while (
      index < lastIndex &&
      peaks[index].frequencyHz + peaks[index + 1].frequencyHz < 2 * expectedHz
    ) {
      index++;
    }
    const errorHz = peaks[index].frequencyHz - expectedHz;
    const distanceHz = Math.abs(errorHz);
    if (
      distanceHz < PARTIAL_TOLERANCE * expectedHz &&
      distanceHz < SPACING_TOLERANCE * spacingHz
    ) {
      onPartial(index++, harmonic);
      spacingHz += errorHz / (2 * harmonic);
      gapLength = 0;
    } else {
      gapLength++;
    }
  }
}

export function collectSeries(
  peaks: readonly Peak[],
  fundamentalHz: number,
): HarmonicPeak[] {
  const series: HarmonicPeak[] = [];
  visitSeries(peaks, fundamentalHz, (index, harmonic) => {
    const { frequencyHz, power, noisePower } = peaks[index];
    series.push({ frequencyHz, power, noisePower, harmonic });
  });
  return series;
}

/**
 * An octave too high leaves the odd partials unexplained, and an octave too low
 * predicts partials that are missing, so the true note scores best.
 */
function scoreSeries(
  peaks: readonly Peak[],
  saliences: readonly number[],
  fundamentalHz: number,
): number {
  let score = 0;
  let bestScore = 0;
  let nextHarmonic = 1;
  visitSeries(peaks, fundamentalHz, (index, harmonic) => {
    for (; nextHarmonic < harmonic; nextHarmonic++) {
      score -=
        MISSING_PARTIAL_PENALTY *
        Math.min(1, (nextHarmonic * fundamentalHz) / ROLL_OFF_HZ);
    }
    nextHarmonic++;
    score += saliences[index];
    bestScore = Math.max(bestScore, score);
  });
  return bestScore;
}

/** The approximate fundamental that best explains `peaks`, whether or not it is one of them. */
export function findFundamentalHz(
  peaks: readonly Peak[],
  range: FrequencyRange,
): number | null {
  const minPower = findMaxPower(peaks) / SALIENCE_RANGE;
  const salientPeaks = peaks.filter(peak => peak.power > minPower);
  const saliences = salientPeaks.map(
    peak => Math.log(peak.power / minPower) / Math.log(SALIENCE_RANGE),
  );
  const seeds = [...salientPeaks]
    .sort((a, b) => b.power - a.power)
    .slice(0, SEED_PEAK_COUNT);

  let bestHz: number | null = null;
  let bestScore = 0;
  for (const seed of seeds) {
    for (let harmonic = 1; harmonic <= MAX_SEED_HARMONIC; harmonic++) {
      const candidateHz = seed.frequencyHz / harmonic;
      if (candidateHz >= range.minHz && candidateHz <= range.maxHz) {
        const score = scoreSeries(salientPeaks, saliences, candidateHz);
        if (score > bestScore) {
          bestHz = candidateHz;
          bestScore = score;
        }
      }
    }
  }
  return bestHz;
}
