import type { z } from 'zod';
import { createId } from './createId';
import { instrumentSchema, type Instrument } from './instrument';
import type { Tuning } from './tuning';

export const instrumentFormSchema = instrumentSchema
  .omit({ id: true, createdAt: true })
  .transform(form => ({
    ...form,
    guitarKind: form.type === 'guitar' ? (form.guitarKind ?? 'electric') : null,
  }));

export type InstrumentForm = z.input<typeof instrumentFormSchema>;

function inferInstrumentType({ family, builtIn }: Tuning): Instrument['type'] {
  if (!builtIn || /guitar/i.test(family)) {
    return 'guitar';
  }
  return /bass/i.test(family) ? 'bass' : 'other';
}

/** The two form values that must change together. */
export function getTuningValues(tuning: Tuning) {
  return { tuningId: tuning.id, stringCount: tuning.notes.length };
}

export function createInstrumentForm(tuning: Tuning): InstrumentForm {
  return {
    name: '',
    type: inferInstrumentType(tuning),
    guitarKind: 'electric',
    ...getTuningValues(tuning),
  };
}

export function buildInstrument(form: InstrumentForm): Instrument {
  return { ...form, id: createId(), createdAt: Date.now() };
}

/** Returns the first tuning for `type`. `stringCount`, if given, takes priority over `type`. */
export function suggestTuning(
  tunings: Tuning[],
  type: Instrument['type'],
  stringCount?: number,
): Tuning {
  const candidates = tunings.filter(
    ({ notes }) => stringCount === undefined || notes.length === stringCount,
  );
  return (
    candidates.find(tuning => inferInstrumentType(tuning) === type) ??
    candidates[0]
  );
}
