import type { BaselineForm } from '../../model/baselineForm';
import { createId } from '../../model/createId';
import type { SetupMetric } from '../../model/setupBaseline';
import {
  queryLatestMetrics,
  queryMetricSeries,
} from '../../services/database/setupBaselines';
import type { FilePath } from '../../services/FileStore';
import { importMediaFile } from '../../services/media';
import { useServices } from '../services';
import {
  useDatabaseMutation,
  useDatabaseQuery,
  useRecord,
  useRecordPages,
  useRemoveRecord,
  useSaveRecord,
} from './records';

export function useBaseline(baselineId: string | undefined) {
  return useRecord('setupBaselines', baselineId);
}

export function useBaselinePages(instrumentId: string) {
  return useRecordPages('setupBaselines', { instrumentId });
}

export function useLatestMetrics(instrumentId: string) {
  return useDatabaseQuery(
    ['setupBaselines', 'latestMetrics', instrumentId],
    ({ sql }) => queryLatestMetrics(sql, instrumentId),
  );
}

export function useMetricSeries(instrumentId: string, metric: SetupMetric) {
  return useDatabaseQuery(
    ['setupBaselines', 'series', instrumentId, metric],
    ({ sql }) => queryMetricSeries(sql, instrumentId, metric),
  );
}

export function useSaveBaseline() {
  return useSaveRecord('setupBaselines');
}

interface PhotoBaselineInput extends BaselineForm {
  instrumentId: string;
  photoPath: FilePath;
}

export function useSavePhotoBaseline() {
  const { files } = useServices();
  return useDatabaseMutation(
    ['setupBaselines'],
    async (database, { photoPath, ...fields }: PhotoBaselineInput) => {
      const photoFileName = await importMediaFile(files, photoPath);
      await database.setupBaselines.save({
        ...fields,
        id: createId(),
        source: 'photo',
        photoFileName,
      });
    },
  );
}

export function useRemoveBaseline() {
  return useRemoveRecord('setupBaselines');
}
