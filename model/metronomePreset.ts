import { z } from 'zod';
import { idSchema, nameSchema } from './fields';
import {
  metronomeSettingsSchema,
  type MetronomeSettings,
} from './metronomeSettings';

export const metronomePresetSchema = metronomeSettingsSchema.safeExtend({
  id: idSchema,
  name: nameSchema,
});

export type MetronomePreset = z.infer<typeof metronomePresetSchema>;

export const presetInputSchema = z.object({ name: nameSchema });

export function findPresetByName(
  presets: MetronomePreset[],
  name: string,
): MetronomePreset | undefined {
  const normalizedName = name.trim().toLowerCase();
  return presets.find(preset => preset.name.toLowerCase() === normalizedName);
}

export function extractPresetSettings(
  preset: MetronomePreset,
): MetronomeSettings {
  const { bpm, meter, subdivision, emphases, ramp } = preset;
  return { bpm, meter, subdivision, emphases, ramp };
}
