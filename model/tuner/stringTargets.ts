import { findSeparableStrings } from '../../audio/tuner/separability';
import { formatStringNames } from '../../text/stringNames';
import { formatNote, noteToMidi } from '../../theory/notes';
import { midiToFrequency } from '../../theory/pitch';
import type { TuningLayout } from '../../theory/tuning';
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
  { notes, shortString }: Pick<TuningLayout, 'notes' | 'shortString'>,
  {
    a4Hz,
    capoFret,
    accidentals,
  }: Pick<Settings, 'a4Hz' | 'capoFret' | 'accidentals'>,
): StringTarget[] {
  const midis = notes.map((note, stringIndex) => {
    // A capo does not touch a short string that starts further up the neck.
    const nutFret =
      shortString?.stringIndex === stringIndex ? shortString.startFret : 0;
    return noteToMidi(note) + Math.max(0, capoFret - nutFret);
  });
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
