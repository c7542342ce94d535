import {
  formatTuningLabel,
  MAX_STRING_COUNT,
  MIN_STRING_COUNT,
  type Tuning,
} from '../model/tuning';
import { createIntegerOptions, type Option } from './Option';

export const STRING_COUNT_OPTIONS = createIntegerOptions(
  MIN_STRING_COUNT,
  MAX_STRING_COUNT,
);

export function createTuningOptions(tunings: Tuning[]): Option<string>[] {
  return tunings.map(tuning => ({
    value: tuning.id,
    label: formatTuningLabel(tuning),
  }));
}
