import { z } from 'zod';
import { transposeChordText } from '../theory/chordText';
import { getCourses, getLowestMidi } from '../theory/courses';
import {
  formatKey,
  getKeyAccidentals,
  KEYS,
  transposeKey,
} from '../theory/keys';
import { formatPitchClass, type Accidentals } from '../theory/notes';
import type { TuningLayout } from '../theory/tuning';
import { idSchema, timestampSchema } from './fields';
import { bpmSchema } from './tempo';

const MAX_TITLE_LENGTH = 500;
const MAX_CHORDS_LENGTH = 20_000;
const MAX_TAB_LENGTH = 100_000;
const EMPTY_BAR = `${'-'.repeat(16)}|`;

function createTextSchema(subject: string, maxLength: number) {
  return z
    .string()
    .max(
      maxLength,
      `Shorten the ${subject} to ${maxLength} characters or fewer.`,
    );
}

export const sessionSchema = z.object({
  id: idSchema,
  title: createTextSchema('title', MAX_TITLE_LENGTH),
  key: z.enum(KEYS).nullable(),
  tempo: bpmSchema.nullable(),
  chords: createTextSchema('chords', MAX_CHORDS_LENGTH),
  tab: createTextSchema('tab', MAX_TAB_LENGTH),
  instrumentId: idSchema.nullable(),
  updatedAt: timestampSchema,
});

export type Session = z.infer<typeof sessionSchema>;
export type SessionChanges = Partial<Omit<Session, 'id' | 'updatedAt'>>;

export function createEmptySession(id: string): Session {
  return {
    id,
    title: '',
    key: null,
    tempo: null,
    chords: '',
    tab: '',
    instrumentId: null,
    updatedAt: Date.now(),
  };
}

export function formatSessionTitle({ title }: Session): string {
  return title.trim() || 'Untitled session';
}

/** Returns parts such as ["A minor", "92 BPM"]. */
export function listSessionDetails({ key, tempo }: Session): string[] {
  return [key && formatKey(key), tempo && `${tempo} BPM`].filter(
    part => typeof part === 'string',
  );
}

export function formatSessionText(session: Session): string {
  const blocks = [
    formatSessionTitle(session),
    listSessionDetails(session).join(' · '),
    session.chords,
    session.tab,
  ];
  return blocks.filter(block => block.trim() !== '').join('\n\n');
}

function appendParagraph(text: string, paragraph: string): string {
  return text.trim() === '' ? paragraph : `${text.trimEnd()}\n\n${paragraph}`;
}

export function appendChords(
  { chords }: Session,
  chordNames: string[],
): SessionChanges {
  return { chords: appendParagraph(chords, chordNames.join('  ')) };
}

/** Appends two empty bars with one line per course, treble side first. */
export function appendStaff(
  tab: string,
  tuning: TuningLayout,
  accidentals: Accidentals,
): string {
  // ASCII accidentals keep the lines aligned: monospace fonts often lack ♯ and ♭.
  const names = getCourses(tuning).map(course =>
    formatPitchClass(getLowestMidi(course, 0), accidentals)
      .replace('♯', '#')
      .replace('♭', 'b'),
  );
  const nameWidth = Math.max(...names.map(name => name.length));
  const lines = names
    .reverse()
    .map(name => `${name.padEnd(nameWidth)}|${EMPTY_BAR.repeat(2)}`);
  return appendParagraph(tab, lines.join('\n'));
}

/** Transposes the chords and the key. The new key, if there is one, decides the spelling. */
export function transposeSession(
  session: Session,
  semitones: number,
  defaultAccidentals: Accidentals,
): SessionChanges {
  const key = session.key && transposeKey(session.key, semitones);
  const accidentals = key ? getKeyAccidentals(key) : defaultAccidentals;
  return {
    key,
    chords: transposeChordText(session.chords, semitones, accidentals),
  };
}
