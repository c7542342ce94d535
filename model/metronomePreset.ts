import type { z } from 'zod';
import { idSchema, nameSchema } from './fields';
import { metronomeSettingsSchema } from './metronomeSettings';

export const metronomePresetSchema = metronomeSettingsSchema.safeExtend({
  id: idSchema,
  name: nameSchema,
});

export type MetronomePreset = z.infer<typeof metronomePresetSchema>;
