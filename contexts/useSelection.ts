import { useMemo } from 'react';
import { resolveSelection } from '../model/selection';
import { useInstruments } from './queries/instruments';
import { useTunings } from './queries/tunings';
import { useSettings, useUpdateSettings } from './settings';

/** The current instrument and tuning, shared by all screens. */
export function useSelection() {
  const { selectedInstrumentId, selectedTuningId } = useSettings();
  const updateSettings = useUpdateSettings();
  const { data: instruments, isPending: areInstrumentsPending } =
    useInstruments();
  const { data: tunings, isPending: areTuningsPending } = useTunings();
  const selection = useMemo(
    () =>
      resolveSelection(
        { selectedInstrumentId, selectedTuningId },
        instruments ?? [],
        tunings ?? [],
      ),
    [selectedInstrumentId, selectedTuningId, instruments, tunings],
  );
  return {
    ...selection,
    instruments: instruments ?? [],
    isLoading: areInstrumentsPending || areTuningsPending,
    selectInstrument: (id: string) =>
      updateSettings({ selectedInstrumentId: id, selectedTuningId: null }),
    selectTuning: (id: string) => updateSettings({ selectedTuningId: id }),
  };
}
