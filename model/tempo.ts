import { z } from 'zod';
import { MAX_BPM, MIN_BPM } from '../audio/rhythm/tempo';
import { defineUnit, type NumberSpec } from '../text/units';
import { createInputSchema, createNumberSchema } from './fields';

export const BPM_SPEC: NumberSpec = {
  min: MIN_BPM,
  max: MAX_BPM,
  decimals: 0,
  unit: defineUnit('BPM'),
};

export const bpmSchema = createNumberSchema(BPM_SPEC);

export const tempoInputSchema = z.object({ bpm: createInputSchema(BPM_SPEC) });
