import { z } from 'zod';
import { defineUnit, type NumberSpec } from '../text/units';
import {
  createInputSchema,
  createNumberSchema,
  idSchema,
  nameSchema,
} from './fields';

export const CURRENT_SPEC: NumberSpec = {
  min: 0,
  max: 10_000,
  decimals: 0,
  unit: defineUnit('mA', { aliases: ['milliamps'] }),
  otherUnits: [defineUnit('A', { aliases: ['amp', 'amps'], scale: 1000 })],
};

export const VOLTAGE_SPEC: NumberSpec = {
  min: 1,
  max: 48,
  decimals: 0,
  unit: defineUnit('V', { aliases: ['volts', 'vdc'] }),
};

const categorySchema = z.enum([
  'tuner',
  'filter',
  'compressor',
  'pitch',
  'drive',
  'modulation',
  'delay',
  'reverb',
  'looper',
  'other',
]);

export const PEDAL_CATEGORIES = categorySchema.options;

export const pedalSchema = z.object({
  id: idSchema,
  boardId: idSchema,
  position: z.int().min(0),
  name: nameSchema,
  category: categorySchema,
  currentMa: createNumberSchema(CURRENT_SPEC),
  voltage: createNumberSchema(VOLTAGE_SPEC),
  /** The origin of `currentMa`: the player, the category default or an assistant reply. */
  currentSource: z.enum(['entered', 'typical', 'assistant']),
});

export type Pedal = z.infer<typeof pedalSchema>;
export type PedalCategory = Pedal['category'];
/** A pedal without its identity and position. */
export type PedalDetails = Omit<Pedal, 'id' | 'boardId' | 'position'>;

export const CATEGORY_LABELS: Record<PedalCategory, string> = {
  tuner: 'Tuner',
  filter: 'Filter',
  compressor: 'Compressor',
  pitch: 'Pitch',
  drive: 'Drive',
  modulation: 'Modulation',
  delay: 'Delay',
  reverb: 'Reverb',
  looper: 'Looper',
  other: 'Other',
};

export const CURRENT_SOURCE_LABELS = {
  entered: null,
  typical: 'typical',
  assistant: 'estimate',
};

/** Rough figures for compact pedals, rounded up so that a supply is not undersized. */
const TYPICAL_CURRENTS_MA: Record<PedalCategory, number> = {
  tuner: 50,
  filter: 20,
  compressor: 20,
  pitch: 100,
  drive: 15,
  modulation: 50,
  delay: 100,
  reverb: 120,
  looper: 150,
  other: 50,
};

/** The pedal form. A blank name becomes the category's label. */
export const pedalDraftSchema = pedalSchema
  .pick({ category: true, currentSource: true })
  .extend({
    name: z
      .string()
      .transform(name => name.trim() || null)
      .pipe(nameSchema.nullable()),
    currentMa: createInputSchema(CURRENT_SPEC),
    voltage: createInputSchema(VOLTAGE_SPEC),
  })
  .transform((pedal): PedalDetails => ({
    ...pedal,
    name: pedal.name ?? CATEGORY_LABELS[pedal.category],
  }));

type PedalDraft = z.input<typeof pedalDraftSchema>;

const NEW_PEDAL: PedalDetails = {
  name: '',
  category: 'drive',
  currentMa: TYPICAL_CURRENTS_MA.drive,
  voltage: 9,
  currentSource: 'typical',
};

export function createPedalDraft(pedal: PedalDetails = NEW_PEDAL): PedalDraft {
  return {
    // A default name stays blank, so that it follows a change of category.
    name: pedal.name === CATEGORY_LABELS[pedal.category] ? '' : pedal.name,
    category: pedal.category,
    currentMa: String(pedal.currentMa),
    voltage: String(pedal.voltage),
    currentSource: pedal.currentSource,
  };
}

/** A typical current follows the category. Any other current is kept. */
export function changeCategory(
  draft: PedalDraft,
  category: PedalCategory,
): PedalDraft {
  return draft.currentSource === 'typical'
    ? { ...draft, category, currentMa: String(TYPICAL_CURRENTS_MA[category]) }
    : { ...draft, category };
}
