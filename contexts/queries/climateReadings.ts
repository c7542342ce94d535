import type { ClimateFilter } from '../../model/climateFilter';
import {
  listClimateReadings,
  listPlaceSummaries,
  queryClimateTrend,
  queryHumiditySeries,
  saveClimateReading,
} from '../../services/database/climateQueries';
import {
  useDatabaseMutation,
  useDatabaseQuery,
  usePagedQuery,
  useRecord,
  useRemoveRecord,
} from './records';

export function usePlaceSummaries() {
  return useDatabaseQuery(['climateReadings', 'places'], listPlaceSummaries);
}

export function useClimateReadingPages(filter: ClimateFilter) {
  return usePagedQuery(
    ['climateReadings', 'timeline', filter],
    (database, page) => listClimateReadings(database, filter, page),
  );
}

export function useHumiditySeries(filter: ClimateFilter) {
  return useDatabaseQuery(['climateReadings', 'series', filter], database =>
    queryHumiditySeries(database, filter),
  );
}

export function useClimateTrend(place: string) {
  return useDatabaseQuery(['climateReadings', 'trend', place], database =>
    queryClimateTrend(database, place),
  );
}

export function useClimateReading(id: string | undefined) {
  return useRecord('climateReadings', id);
}

export function useSaveClimateReading() {
  return useDatabaseMutation(['climateReadings'], saveClimateReading);
}

export function useRemoveClimateReading() {
  return useRemoveRecord('climateReadings');
}
