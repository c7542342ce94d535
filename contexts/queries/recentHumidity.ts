import { queryRecentHumidity } from '../../services/database/recentHumidity';
import { useDatabaseQuery } from './records';

/** One entry per place, in ascending order of humidity. */
export function useRecentHumidity() {
  return useDatabaseQuery(['climateReadings', 'recentHumidity'], ({ sql }) =>
    queryRecentHumidity(sql, Date.now()),
  );
}
