// Costs are negative log-likelihoods. Each semitone's level is modeled as the
// maximum of the background and of the partials that fall on it. A note pays for
// each of its partials that is too weak; a semitone that is too strong pays once,
// for the partial or background that explains it best.
import { SEMITONES_PER_OCTAVE } from '../../theory/pitch';
import { computeGridGain, SEMITONE_COUNT } from './semitoneSpectrum';

export interface Observation {
  levelsDb: Float64Array;
  /** Follows the strongest peaks, so it absorbs the tone of the guitar, room and microphone. */
  envelopeDb: Float64Array;
  /** Per semitone, the cost of attributing its level to the background. */
  backgroundCosts: Float64Array;
}

export interface NoteFit {
  midi: number;
  /** The cost that does not depend on which other notes sound. */
  cost: number;
  /** The semitones that this note explains better than the background does. */
  partials: { midi: number; cost: number }[];
}

/** A guitar's open sixth string in standard tuning. */
export const LOW_E_MIDI = 40;

/** A string rings clearly, is barely brushed, or is so dull that little but its fundamental sounds. */
export const TIMBRES = [
  { levelDb: -2, slopeDbPerOctave: -4, cost: 1 },
  { levelDb: -16, slopeDbPerOctave: -4, cost: 3 },
  { levelDb: 0, slopeDbPerOctave: -40, cost: 2 },
] as const;

const PARTIAL_COUNT = 12;
// The scale of the logistic distribution of a partial's level: a deviation of 9 dB.
const PARTIAL_SCALE_DB = 5;
// Pluck position and body notches can remove any one partial, so its penalty is bounded.
const MAX_NOTCH_DB = 25;
// Guitar bodies and phone microphones radiate and capture little below C3.
const ROLL_OFF_MIDI = 48;
const ROLL_OFF_DB_PER_SEMITONE = 1;
const ENVELOPE_UPWARD_DB_PER_SEMITONE = 1;
const ENVELOPE_DOWNWARD_DB_PER_SEMITONE = 1.5;
// Sympathetic strings and resonances, which partly follow the envelope.
const BACKGROUND_DB = -32;
const BACKGROUND_ENVELOPE_WEIGHT = 0.5;
const BACKGROUND_SCALE_DB = 5;

const HARMONICS = Array.from({ length: PARTIAL_COUNT }, (_, index) => {
  const octaves = Math.log2(index + 1);
  const interval = Math.round(SEMITONES_PER_OCTAVE * octaves);
  const gridGain = computeGridGain(SEMITONES_PER_OCTAVE * octaves - interval);
  return {
    octaves,
    interval,
    gridGainDb: 20 * Math.log10(gridGain),
    // High partials tend to be missing together, so each one is weaker evidence.
    weight: 1 / Math.sqrt(index + 1),
  };
});

export function createObservation(levelsDb: Float64Array): Observation {
  const envelopeDb = computeEnvelope(levelsDb);
  const backgroundCosts = levelsDb.map((levelDb, midi) => {
    const backgroundDb =
      BACKGROUND_DB + BACKGROUND_ENVELOPE_WEIGHT * envelopeDb[midi];
    return Math.max(0, levelDb - backgroundDb) / BACKGROUND_SCALE_DB;
  });
  return { levelsDb, envelopeDb, backgroundCosts };
}

export function fitNote(
  { levelsDb, envelopeDb, backgroundCosts }: Observation,
  noteMidi: number,
  timbre: (typeof TIMBRES)[number],
): NoteFit {
  const fit: NoteFit = { midi: noteMidi, cost: timbre.cost, partials: [] };
  for (const { octaves, interval, gridGainDb, weight } of HARMONICS) {
    const midi = noteMidi + interval;
    if (midi >= SEMITONE_COUNT) {
      break;
    }
    const levelDb = Math.max(-MAX_NOTCH_DB, levelsDb[midi] - envelopeDb[midi]);
    const expectedDb =
      timbre.levelDb + timbre.slopeDbPerOctave * octaves + gridGainDb;
    const rollOffDb =
      ROLL_OFF_DB_PER_SEMITONE * Math.max(0, ROLL_OFF_MIDI - midi);
    fit.cost += weight * computeTailCost(expectedDb - rollOffDb - levelDb);
    const cost = computeTailCost(levelDb - expectedDb);
    if (cost < backgroundCosts[midi]) {
      fit.partials.push({ midi, cost });
    }
  }
  return fit;
}

/** −ln of the probability that a partial deviates by at least `deviationDb` in one direction. */
function computeTailCost(deviationDb: number): number {
  return Math.log1p(Math.exp(deviationDb / PARTIAL_SCALE_DB));
}

function computeEnvelope(levelsDb: Float64Array): Float64Array {
  const envelopeDb = levelsDb.slice();
  for (let midi = 1; midi < SEMITONE_COUNT; midi++) {
    envelopeDb[midi] = Math.max(
      envelopeDb[midi],
      envelopeDb[midi - 1] - ENVELOPE_UPWARD_DB_PER_SEMITONE,
    );
  }
  for (let midi = SEMITONE_COUNT - 2; midi >= 0; midi--) {
    envelopeDb[midi] = Math.max(
      envelopeDb[midi],
      envelopeDb[midi + 1] - ENVELOPE_DOWNWARD_DB_PER_SEMITONE,
    );
  }
  return envelopeDb;
}
