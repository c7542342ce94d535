import {
  useRecordPages,
  useRecords,
  useRemoveRecord,
  useSaveRecord,
} from './records';

/** Newest first. */
export function useLatestIntonationChecks(instrumentId: string, limit: number) {
  return useRecords('intonationChecks', { where: { instrumentId }, limit });
}

export function useIntonationCheckPages(instrumentId: string) {
  return useRecordPages('intonationChecks', { instrumentId });
}

export function useSaveIntonationCheck() {
  return useSaveRecord('intonationChecks');
}

export function useRemoveIntonationCheck() {
  return useRemoveRecord('intonationChecks');
}
