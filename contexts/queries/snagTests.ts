import {
  useRecordPages,
  useRecords,
  useRemoveRecord,
  useSaveRecord,
} from './records';

/** Newest first. */
export function useLatestSnagTests(instrumentId: string, limit: number) {
  return useRecords('snagTests', { where: { instrumentId }, limit });
}

export function useSnagTestPages(instrumentId: string) {
  return useRecordPages('snagTests', { instrumentId });
}

export function useSaveSnagTest() {
  return useSaveRecord('snagTests');
}

export function useRemoveSnagTest() {
  return useRemoveRecord('snagTests');
}
