import tunings from '../assets/tunings.json';
import type { TuningLayout } from './tuning';

interface BuiltInTuning extends TuningLayout {
  id: string;
  name: string;
  family: string;
}

export const BUILT_IN_TUNINGS: BuiltInTuning[] = tunings.map(tuning => ({
  ...tuning,
  notes: tuning.notes.split(' '),
  hasPairedCourses: tuning.hasPairedCourses ?? false,
  shortString: tuning.shortString ?? null,
  isFretless: tuning.isFretless ?? false,
}));

/** Six-string guitar in E standard, the first row of the table. */
export const STANDARD_TUNING = BUILT_IN_TUNINGS[0];
