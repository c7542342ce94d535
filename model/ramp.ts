import { z } from 'zod';
import type { Ramp } from '../audio/rhythm/ramp';
import { MAX_BPM } from '../audio/rhythm/tempo';
import { defineUnit, type NumberSpec } from '../text/units';
import { createInputSchema, createNumberSchema } from './fields';
import { BPM_SPEC, bpmSchema } from './tempo';

export const RAMP_STEP_SPEC: NumberSpec = { ...BPM_SPEC, min: 1, max: 100 };

export const RAMP_BARS_SPEC: NumberSpec = {
  min: 1,
  max: 64,
  decimals: 0,
  unit: defineUnit('bars', { aliases: ['bar'] }),
};

const SUGGESTED_INCREASE_BPM = 20;

export const rampSchema = z.object({
  startBpm: bpmSchema,
  endBpm: bpmSchema,
  stepBpm: createNumberSchema(RAMP_STEP_SPEC),
  barsPerStep: createNumberSchema(RAMP_BARS_SPEC),
});

export const rampInputSchema = z
  .object({
    startBpm: createInputSchema(BPM_SPEC),
    endBpm: createInputSchema(BPM_SPEC),
    stepBpm: createInputSchema(RAMP_STEP_SPEC),
    barsPerStep: createInputSchema(RAMP_BARS_SPEC),
  })
  .refine(({ startBpm, endBpm }) => startBpm !== endBpm, {
    path: ['endBpm'],
    message: 'End faster or slower than you start.',
  });

export function suggestRamp(bpm: number): Ramp {
  const startBpm = Math.min(bpm, MAX_BPM - SUGGESTED_INCREASE_BPM);
  const endBpm = startBpm + SUGGESTED_INCREASE_BPM;
  return { startBpm, endBpm, stepBpm: 5, barsPerStep: 4 };
}

export function createRampInput(ramp: Ramp): z.input<typeof rampInputSchema> {
  return {
    startBpm: String(ramp.startBpm),
    endBpm: String(ramp.endBpm),
    stepBpm: String(ramp.stepBpm),
    barsPerStep: String(ramp.barsPerStep),
  };
}
