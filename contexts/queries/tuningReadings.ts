import {
  queryMeanOffsets,
  type HistoryRange,
} from '../../services/database/tuningReadings';
import {
  useDatabaseQuery,
  useRecordPages,
  useRecords,
  useRemoveRecord,
  useSaveRecord,
} from './records';

/** Newest first. */
export function useLatestTuningReadings(instrumentId: string, limit: number) {
  return useRecords('tuningReadings', { where: { instrumentId }, limit });
}

export function useTuningReadingPages(instrumentId: string) {
  return useRecordPages('tuningReadings', { instrumentId });
}

export function useMeanOffsets(instrumentId: string, range: HistoryRange) {
  return useDatabaseQuery(
    ['tuningReadings', 'meanOffsets', instrumentId, range],
    ({ sql }) => queryMeanOffsets(sql, instrumentId, range),
  );
}

export function useSaveTuningReading() {
  return useSaveRecord('tuningReadings');
}

export function useRemoveTuningReading() {
  return useRemoveRecord('tuningReadings');
}
