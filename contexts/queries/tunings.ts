import {
  listTunings,
  removeCustomTuning,
  saveCustomTuning,
} from '../../services/database/tuningRules';
import { useDatabaseMutation, useDatabaseQuery } from './records';

export function useTunings() {
  return useDatabaseQuery(['customTunings', 'withBuiltIn'], listTunings);
}

export function useSaveTuning() {
  return useDatabaseMutation(['customTunings'], saveCustomTuning);
}

export function useRemoveTuning() {
  return useDatabaseMutation(['customTunings'], removeCustomTuning);
}
