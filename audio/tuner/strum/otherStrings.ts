import { computeCents, shiftByCents } from '../../../theory/pitch';
import { computePeakVariance, convertSpanToCents } from '../partials';
import {
  MAX_OFFSET_CENTS,
  predictCents,
  predictVariance,
  type StiffString,
} from '../stiffString';
import {
  isFitted,
  type Observation,
  type StringFit,
  type StringState,
} from './stringFit';
import type { ExpectedPartial, StrumSpectrum } from './strumSpectrum';

// Sinusoids within one main lobe, of this many resolution steps, make one peak.
const MERGE_WIDTH = 4;
// How far a partial's level follows that of its two neighbors, from 0 to 1.
const ENVELOPE_CORRELATION = 0.6;
// The level of a missed partial, against its typical one.
const MISSED_PARTIAL_GAIN = 0.1;
// Sum tones of lower partials ("phantom partials") have as little as a quarter of the stretch.
const PHANTOM_STRETCH_RATIO = 0.25;
// Phantoms and the string's second plane of vibration put weaker peaks beside a partial.
const SIDE_PEAK_PROBABILITY = 0.6;
const SIDE_PEAK_POWER_RATIO = 0.15;
// In resolution steps.
const SIDE_PEAK_SPREAD = 1.3;
const SIDE_PEAK_DEVIATIONS = 3;
// A string that is not fitted yet usually lies in a span this wide.
const UNKNOWN_STRING_SPAN_CENTS = 40;
const UNKNOWN_STRING_PARTIAL_COUNT = 8;
const MAX_LEVEL_DENSITY = 1 / 4;

/** The density, per neper, of a partial's level: log-logistic, about 8 dB wide. */
function computeLevelDensity(power: number, typicalPower: number): number {
  const sum = power + typicalPower;
  return (power * typicalPower) / (sum * sum);
}

/** What the other strings explain of each peak, and so what it says about one more string. */
export class OtherStrings {
  private readonly spectrum: StrumSpectrum;
  /** Per peak: the expected power of the partials assigned to it. */
  private readonly assignedPowers: Float64Array;
  /** Per peak: the expected power of partials close enough to shift it or to be confused with it. */
  private readonly nearbyPowers: Float64Array;
  /** Per peak: the density of peaks like it that are no assigned partial. */
  private readonly strayDensities: Float64Array;

  constructor(spectrum: StrumSpectrum, states: readonly StringState[]) {
    this.spectrum = spectrum;
    this.assignedPowers = new Float64Array(spectrum.peaks.length);
    this.nearbyPowers = new Float64Array(spectrum.peaks.length);
    this.strayDensities = spectrum.strayDensities.slice();

    const typicalPowers = new Float64Array(spectrum.peaks.length);
    for (const fit of states.filter(isFitted)) {
      for (const { peakIndex, partial } of fit.observations) {
        typicalPowers[peakIndex] += partial.typicalPower;
      }
    }
    states.forEach((state, index) => {
      const partials = spectrum.partialsByString[index];
      if (isFitted(state)) {
        this.addFittedString(state, partials, typicalPowers);
      } else if (state === 'unknown') {
        partials
          .slice(0, UNKNOWN_STRING_PARTIAL_COUNT)
          .forEach(partial => this.addUnknownPartial(partial));
      }
    });
  }

  observePeak(peakIndex: number, partial: ExpectedPartial): Observation {
    const { peaks, resolutionHz } = this.spectrum;
    const peak = peaks[peakIndex];
    const assignedPower = this.assignedPowers[peakIndex];
    const densityWith = computeLevelDensity(
      peak.power,
      assignedPower + partial.typicalPower,
    );
    const densityWithout =
      this.strayDensities[peakIndex] +
      computeLevelDensity(peak.power, assignedPower) /
        convertSpanToCents(MERGE_WIDTH * resolutionHz, peak.frequencyHz);
    const otherPower = assignedPower + this.nearbyPowers[peakIndex];
    // A peak stronger than expected may owe the excess to either string.
    const excess = Math.sqrt(peak.power / (otherPower + partial.typicalPower));
    const detectionOdds =
      (1 - partial.missProbability) / partial.missProbability;
    return {
      partial,
      peak,
      peakIndex,
      cents: computeCents(peak.frequencyHz, partial.nominalHz),
      variance: computePeakVariance(peak, resolutionHz, otherPower * excess),
      evidence: Math.log((detectionOdds * densityWith) / densityWithout),
      isShared: this.isExplained(peakIndex),
    };
  }

  isExplained(peakIndex: number): boolean {
    return this.assignedPowers[peakIndex] + this.nearbyPowers[peakIndex] > 0;
  }

  // Each partial's power is judged by its neighbors, since its own peak may hide another string.
  private addFittedString(
    { string, observations }: StringFit,
    partials: readonly ExpectedPartial[],
    typicalPowers: Float64Array,
  ): void {
    const gains = partials.map(() => MISSED_PARTIAL_GAIN);
    const peakIndices = partials.map((): number | null => null);
    for (const { partial, peak, peakIndex } of observations) {
      gains[partial.harmonic - 1] = peak.power / typicalPowers[peakIndex];
      peakIndices[partial.harmonic - 1] = peakIndex;
    }
    partials.forEach((partial, index) => {
      const gainBelow = gains[Math.max(0, index - 1)];
      const gainAbove = gains[Math.min(gains.length - 1, index + 1)];
      const power =
        partial.typicalPower *
        (gainBelow * gainAbove) ** (ENVELOPE_CORRELATION / 2);
      const peakIndex = peakIndices[index];
      if (peakIndex !== null) {
        this.assignedPowers[peakIndex] += power;
      }
      this.addSidePeaks(string, partial, power, peakIndex);
    });
  }

  private addSidePeaks(
    string: StiffString,
    { harmonic, nominalHz, scatterVariance }: ExpectedPartial,
    power: number,
    assignedIndex: number | null,
  ): void {
    const { peaks, lines, resolutionHz } = this.spectrum;
    const cents = predictCents(string, harmonic);
    const phantomRadiusCents =
      ((1 - PHANTOM_STRETCH_RATIO) * (cents - string.offset)) / 2;
    const centerHz = shiftByCents(nominalHz, cents - phantomRadiusCents);
    const centsPerHz = convertSpanToCents(1, centerHz);
    const spreadCents = Math.sqrt(
      predictVariance(string, harmonic) +
        scatterVariance +
        phantomRadiusCents ** 2 +
        (SIDE_PEAK_SPREAD * resolutionHz * centsPerHz) ** 2,
    );
    const spreadHz = spreadCents / centsPerHz;
    const radiusHz = SIDE_PEAK_DEVIATIONS * spreadHz;
    const start = lines.findFirstAbove(centerHz - radiusHz);
    const end = lines.findFirstAbove(centerHz + radiusHz);
    const centerDensity =
      SIDE_PEAK_PROBABILITY / (Math.sqrt(2 * Math.PI) * spreadCents);
    const sidePower = SIDE_PEAK_POWER_RATIO * power;
    for (let index = start; index < end; index++) {
      if (index !== assignedIndex) {
        const peak = peaks[index];
        const deviations = (peak.frequencyHz - centerHz) / spreadHz;
        const proximity = Math.exp((-deviations * deviations) / 2);
        this.nearbyPowers[index] += power * proximity;
        this.strayDensities[index] +=
          centerDensity *
          proximity *
          computeLevelDensity(peak.power, sidePower);
      }
    }
  }

  private addUnknownPartial({
    nominalHz,
    typicalPower,
  }: ExpectedPartial): void {
    const { peaks, lines } = this.spectrum;
    const start = lines.findFirstAbove(
      shiftByCents(nominalHz, -MAX_OFFSET_CENTS),
    );
    const end = lines.findFirstAbove(shiftByCents(nominalHz, MAX_OFFSET_CENTS));
    for (let index = start; index < end; index++) {
      const density = computeLevelDensity(peaks[index].power, typicalPower);
      this.strayDensities[index] += density / UNKNOWN_STRING_SPAN_CENTS;
      this.nearbyPowers[index] += (typicalPower * density) / MAX_LEVEL_DENSITY;
    }
  }
}
