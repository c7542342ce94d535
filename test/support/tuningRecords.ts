import { createIntonationCheck } from '../../model/intonationCheck';
import { createTuningReading } from '../../model/tuningReading';
import { STANDARD_TUNING } from '../../theory/builtInTunings';
import { buildInstrument } from './records';

const SETUP = { tuning: STANDARD_TUNING, a4Hz: 440, capoFret: 0 };
const instrumentId = buildInstrument().id;

export function buildTuningReading(
  centsPerString: (number | null)[],
  overrides = {},
) {
  return {
    ...createTuningReading(SETUP, centsPerString),
    instrumentId,
    ...overrides,
  };
}

/** Every open string is exactly in tune. */
export function buildIntonationCheck(
  fret12Cents: (number | null)[],
  overrides = {},
) {
  const openCents = fret12Cents.map(() => 0);
  return {
    ...createIntonationCheck(SETUP, { openCents, fret12Cents }),
    instrumentId,
    ...overrides,
  };
}
