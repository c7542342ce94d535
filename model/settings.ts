import { z } from 'zod';
import { defineUnit, type NumberSpec } from '../text/units';
import { createId } from './createId';
import { createNumberSchema, idSchema } from './fields';
import {
  DEFAULT_LOCK_IN_SETTINGS,
  lockInSettingsSchema,
} from './lockInSettings';
import {
  DEFAULT_METRONOME_SETTINGS,
  metronomeSettingsSchema,
} from './metronomeSettings';

export const A4_SPEC: NumberSpec = {
  min: 415,
  max: 466,
  decimals: 0,
  unit: defineUnit('Hz'),
};

export const MAX_CAPO_FRET = 12;

export const capoFretSchema = z.int().min(0).max(MAX_CAPO_FRET);

/** A missing or invalid value falls back to its default without affecting the others. */
export const settingsSchema = z.object({
  a4Hz: createNumberSchema(A4_SPEC).catch(440),
  tempUnit: z.enum(['celsius', 'fahrenheit']).catch('celsius'),
  lengthUnit: z.enum(['mm', 'inch']).catch('mm'),
  accidentals: z.enum(['sharps', 'flats']).catch('sharps'),
  isLeftHanded: z.boolean().catch(false),
  theme: z.enum(['dark', 'light', 'system']).catch('dark'),
  aiEnabled: z.boolean().catch(true),
  installId: z.uuid().catch(createId),
  selectedInstrumentId: idSchema.nullable().catch(null),
  /** Null selects the instrument's default tuning. */
  selectedTuningId: idSchema.nullable().catch(null),
  capoFret: capoFretSchema.catch(0),
  lockIn: lockInSettingsSchema.catch(DEFAULT_LOCK_IN_SETTINGS),
  metronome: metronomeSettingsSchema.catch(DEFAULT_METRONOME_SETTINGS),
});

export type Settings = z.infer<typeof settingsSchema>;
