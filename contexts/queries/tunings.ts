import type { Tuning } from '../../model/tuning';
import { BUILT_IN_TUNINGS } from '../../theory/builtInTunings';
import { useDatabaseQuery } from './records';

/** Lists the built-in tunings followed by the custom ones. */
export function useTunings() {
  return useDatabaseQuery(
    ['customTunings', 'withBuiltIn'],
    async (database): Promise<Tuning[]> => {
      const customTunings = await database.customTunings.list();
      return [
        ...BUILT_IN_TUNINGS.map(tuning => ({ ...tuning, builtIn: true })),
        ...customTunings.map(tuning => ({
          ...tuning,
          family: 'Custom',
          builtIn: false,
        })),
      ];
    },
  );
}
