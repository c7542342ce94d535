import { saveInstrument } from '../../services/database/tuningRules';
import {
  useDatabaseMutation,
  useRecord,
  useRecords,
  useRemoveRecord,
} from './records';

export function useInstruments() {
  return useRecords('instruments');
}

export function useInstrument(instrumentId: string | undefined) {
  return useRecord('instruments', instrumentId);
}

export function useSaveInstrument() {
  return useDatabaseMutation(['instruments'], saveInstrument);
}

export function useRemoveInstrument() {
  return useRemoveRecord('instruments');
}
