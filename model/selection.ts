import { STANDARD_TUNING } from '../theory/builtInTunings';
import type { Instrument } from './instrument';
import type { Settings } from './settings';
import type { Tuning } from './tuning';

type SelectedIds = Pick<Settings, 'selectedInstrumentId' | 'selectedTuningId'>;

/** Resolves the stored ids, falling back when a record is deleted or no longer fits. */
export function resolveSelection(
  ids: SelectedIds,
  instruments: Instrument[],
  tunings: Tuning[],
) {
  const instrument =
    instruments.find(({ id }) => id === ids.selectedInstrumentId) ??
    instruments.at(0) ??
    null;
  const compatibleTunings = tunings.filter(
    ({ notes }) =>
      instrument === null || notes.length === instrument.stringCount,
  );
  const tuning: Tuning = compatibleTunings.find(
    ({ id }) => id === ids.selectedTuningId,
  ) ??
    compatibleTunings.find(({ id }) => id === instrument?.tuningId) ?? {
      ...STANDARD_TUNING,
      builtIn: true,
    };
  return { instrument, tuning, compatibleTunings };
}
