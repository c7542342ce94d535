import { createStringTargets } from '../../../model/tuner/stringTargets';
import {
  applySingleReading,
  applyStrumReading,
  createTunerState,
} from '../../../model/tuner/tunerState';
import { getNoteFrequency } from '../../support/tunerSignals';
import { getBuiltInTuning } from '../../support/tunings';

export function createState(family = 'Guitar') {
  const settings = { a4Hz: 440, capoFret: 0, accidentals: 'sharps' } as const;
  return createTunerState({
    targets: createStringTargets(getBuiltInTuning(family), settings),
    a4Hz: settings.a4Hz,
  });
}

export function applyStrum(state, cents: (number | null)[], overrides = {}) {
  return applyStrumReading(state, {
    status: 'final',
    cents,
    activeString: null,
    ...overrides,
  });
}

export function applyNote(state, note: string, cents: number, overrides = {}) {
  return applySingleReading(state, {
    frequencyHz: getNoteFrequency(note, cents),
    isLive: true,
    isSettled: true,
    ageSeconds: 1,
    pluckCount: 1,
    ...overrides,
  });
}
