import { computeCents, shiftByCents } from '../../../theory/pitch';
import { clamp } from '../../statistics';
import { BANDWIDTH_HZ, type Peak } from '../peakFinder';

/** A peak that could be a given partial of a given string. */
export interface Candidate {
  peak: Peak;
  peakIndex: number;
  harmonic: number;
  /** The peak's offset from `harmonic` times the string's target. */
  cents: number;
  /** From 0 to 1: how far the peak stands above the noise and its neighbors' by-products. */
  salience: number;
}

export const MAX_OFFSET_CENTS = 100;

const MAX_HARMONIC = 16;
const SEARCH_MARGIN_CENTS = 8;
// In cents per harmonic²: a thick bass string.
const MAX_STRETCH = 0.4;
const NEIGHBORHOOD_HZ = 60;
// Beats, resonances and distortion put false peaks about 30 dB below real ones.
const SALIENCE_RANGE = 1000;
const NOISE_MARGIN = 2;

function computeSalience(peaks: readonly Peak[], peak: Peak): number {
  let maxPower = 0;
  for (
    let index = findFirstIndexAbove(peaks, peak.frequencyHz - NEIGHBORHOOD_HZ);
    index < peaks.length &&
    peaks[index].frequencyHz < peak.frequencyHz + NEIGHBORHOOD_HZ;
    index++
  ) {
    maxPower = Math.max(maxPower, peaks[index].power);
  }
  const floorPower = Math.max(
    NOISE_MARGIN * peak.noisePower,
    maxPower / SALIENCE_RANGE,
  );
  return clamp(
    Math.log(peak.power / floorPower) / Math.log(SALIENCE_RANGE),
    0,
    1,
  );
}

function findFirstIndexAbove(
  peaks: readonly Peak[],
  frequencyHz: number,
): number {
  let low = 0;
  let high = peaks.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (peaks[middle].frequencyHz > frequencyHz) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Lists the candidates by string, then by partial. */
export function listCandidates(
  peaks: readonly Peak[],
  targetsHz: readonly number[],
): Candidate[][][] {
  const saliences = peaks.map(peak => computeSalience(peaks, peak));

  const listForPartial = (targetHz: number, harmonic: number) => {
    const nominalHz = harmonic * targetHz;
    const radiusCents = MAX_OFFSET_CENTS + SEARCH_MARGIN_CENTS;
    const start = findFirstIndexAbove(
      peaks,
      shiftByCents(nominalHz, -radiusCents),
    );
    const end = findFirstIndexAbove(
      peaks,
      shiftByCents(nominalHz, radiusCents + MAX_STRETCH * harmonic ** 2),
    );
    return peaks.slice(start, end).map((peak, offset) => ({
      peak,
      peakIndex: start + offset,
      harmonic,
      cents: computeCents(peak.frequencyHz, nominalHz),
      salience: saliences[start + offset],
    }));
  };

  return targetsHz.map(targetHz =>
    Array.from(
      { length: Math.min(MAX_HARMONIC, Math.floor(BANDWIDTH_HZ / targetHz)) },
      (_, index) => listForPartial(targetHz, index + 1),
    ),
  );
}
