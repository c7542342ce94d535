import { findSeparableStrings } from '../../audio/tuner/separability';
import { formatStringNames } from '../../text/stringNames';
import { formatNote, noteToMidi } from '../../theory/notes';
import { midiToFrequency } from '../../theory/pitch';
import { getStartFret, type TuningLayout } from '../../theory/tuning';
import type { Settings } from '../settings';

export interface StringTarget {
  midi: number;
  frequencyHz: number;
  /** Such as "E2". */
  note: string;
  /** Such as "low E". */
  name: string;
  /** False if a strum cannot distinguish this string from another. */
  isSeparable: boolean;
}

export function createStringTargets(
  tuning: Pick<TuningLayout, 'notes' | 'shortString'>,
  {
    a4Hz,
    capoFret,
    accidentals,
  }: Pick<Settings, 'a4Hz' | 'capoFret' | 'accidentals'>,
): StringTarget[] {
  // A capo does not touch a short string that starts further up the neck.
  const midis = tuning.notes.map(
    (note, stringIndex) =>
      noteToMidi(note) +
      Math.max(0, capoFret - getStartFret(tuning, stringIndex)),
  );
  const frequenciesHz = midis.map(midi => midiToFrequency(midi, a4Hz));
  const names = formatStringNames(midis, accidentals);
  return findSeparableStrings(frequenciesHz).map((isSeparable, index) => ({
    midi: midis[index],
    frequencyHz: frequenciesHz[index],
    note: formatNote(midis[index], accidentals),
    name: names[index],
    isSeparable,
  }));
}
