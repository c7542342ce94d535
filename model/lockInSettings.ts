import { z } from 'zod';
import {
  listScorableSubdivisions,
  TAKE_BAR_COUNTS,
} from '../audio/lockIn/takePlan';
import { SUBDIVISIONS } from '../audio/rhythm/subdivision';
import { bpmSchema } from './tempo';

export const lockInSettingsSchema = z.object({
  bpm: bpmSchema,
  subdivision: z.enum(SUBDIVISIONS),
  barCount: z.literal(TAKE_BAR_COUNTS),
});

export type LockInSettings = z.infer<typeof lockInSettingsSchema>;

export const DEFAULT_LOCK_IN_SETTINGS: LockInSettings = {
  bpm: 90,
  subdivision: 'quarter',
  barCount: 8,
};

/** Falls back to quarters while the chosen subdivision is too dense for the tempo. */
export function resolveScorableSettings(
  settings: LockInSettings,
): LockInSettings {
  return listScorableSubdivisions(settings.bpm).includes(settings.subdivision)
    ? settings
    : { ...settings, subdivision: 'quarter' };
}
