import { useRecords, useSaveRecord } from './records';

export function useInstruments() {
  return useRecords('instruments');
}

export function useSaveInstrument() {
  return useSaveRecord('instruments');
}
