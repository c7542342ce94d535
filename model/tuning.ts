import { z } from 'zod';
import {
  formatNote,
  isValidNote,
  noteToMidi,
  type Accidentals,
} from '../theory/notes';
import { idSchema, nameSchema } from './fields';

export const MIN_STRING_COUNT = 4;
export const MAX_STRING_COUNT = 12;
export const MAX_START_FRET = 12;
export const CUSTOM_FAMILY = 'Custom';

/** Open-string notes such as "E2", in physical order from the bass side. */
export const notesSchema = z
  .array(z.string().refine(isValidNote, { abort: true }))
  .min(MIN_STRING_COUNT)
  .max(MAX_STRING_COUNT);

function isWithinTunerRange(note: string): boolean {
  const midi = noteToMidi(note);
  return midi >= noteToMidi('A0') && midi <= noteToMidi('F6');
}

export const tuningFormSchema = z.object({
  name: nameSchema,
  notes: notesSchema.refine(
    notes => notes.every(isWithinTunerRange),
    'Keep every string between A0 and F6, the tuner’s range.',
  ),
  hasPairedCourses: z.boolean(),
  shortString: z
    .object({
      stringIndex: z.int().min(0),
      startFret: z.int().min(1).max(MAX_START_FRET),
    })
    .nullable(),
  isFretless: z.boolean(),
});

export type TuningForm = z.infer<typeof tuningFormSchema>;

function hasValidShortString({ notes, shortString }: TuningForm): boolean {
  return shortString === null || shortString.stringIndex < notes.length;
}

/** Only custom tunings are stored. Built-in tunings ship with the app. */
export const customTuningSchema = tuningFormSchema
  .extend({ id: idSchema })
  .refine(hasValidShortString);

export type CustomTuning = z.infer<typeof customTuningSchema>;

export interface Tuning extends CustomTuning {
  family: string;
  builtIn: boolean;
}

export function createTuningForm(template: Tuning, name: string): TuningForm {
  const { notes, hasPairedCourses, shortString, isFretless } = template;
  return { name, notes, hasPairedCourses, shortString, isFretless };
}

/** Removes strings from the treble side, or adds copies of the last string. */
export function resizeTuning(
  form: TuningForm,
  stringCount: number,
): TuningForm {
  const notes = Array.from(
    { length: stringCount },
    (_, index) => form.notes[Math.min(index, form.notes.length - 1)],
  );
  const resized = { ...form, notes };
  return hasValidShortString(resized)
    ? resized
    : { ...resized, shortString: null };
}

/** Formats as "Drop D · Guitar". Names alone repeat across families. */
export function formatTuningLabel({ name, family }: Tuning): string {
  return `${name} · ${family}`;
}

export function formatTuningNotes(
  notes: string[],
  accidentals: Accidentals,
): string {
  return notes.map(note => formatNote(noteToMidi(note), accidentals)).join(' ');
}
