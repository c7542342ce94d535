import { z } from 'zod';
import {
  BEAT_EMPHASES,
  createDefaultEmphases,
} from '../audio/rhythm/beatEmphasis';
import { getBeatsPerBar, METERS, type Meter } from '../audio/rhythm/meter';
import {
  isSubdivisionAvailable,
  SUBDIVISIONS,
} from '../audio/rhythm/subdivision';
import { rampSchema } from './ramp';
import { bpmSchema } from './tempo';

export const metronomeSettingsSchema = z
  .object({
    bpm: bpmSchema,
    meter: z.enum(METERS),
    subdivision: z.enum(SUBDIVISIONS),
    emphases: z.array(z.enum(BEAT_EMPHASES)),
    ramp: rampSchema.nullable(),
  })
  .refine(
    ({ meter, emphases }) => emphases.length === getBeatsPerBar(meter),
    'emphases must have one entry per beat of meter',
  )
  .refine(
    ({ meter, subdivision }) => isSubdivisionAvailable(subdivision, meter),
    'subdivision must be available in meter',
  );

export type MetronomeSettings = z.infer<typeof metronomeSettingsSchema>;

export const DEFAULT_METRONOME_SETTINGS: MetronomeSettings = {
  bpm: 100,
  meter: '4/4',
  subdivision: 'quarter',
  emphases: createDefaultEmphases('4/4'),
  ramp: null,
};

/** Resets the emphases, and the subdivision if it does not fit `meter`. */
export function changeMeter(
  settings: MetronomeSettings,
  meter: Meter,
): MetronomeSettings {
  return {
    ...settings,
    meter,
    subdivision: isSubdivisionAvailable(settings.subdivision, meter)
      ? settings.subdivision
      : 'quarter',
    emphases: createDefaultEmphases(meter),
  };
}

/** A ramp would override `bpm`, so it is removed. */
export function changeTempo(
  settings: MetronomeSettings,
  bpm: number,
): MetronomeSettings {
  return { ...settings, bpm, ramp: null };
}
