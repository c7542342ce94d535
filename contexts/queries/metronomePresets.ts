import { useRecords, useRemoveRecord, useSaveRecord } from './records';

export function useMetronomePresets() {
  return useRecords('metronomePresets');
}

export function useSaveMetronomePreset() {
  return useSaveRecord('metronomePresets');
}

export function useRemoveMetronomePreset() {
  return useRemoveRecord('metronomePresets');
}
