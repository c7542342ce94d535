import { Interval, Midi, Note } from 'tonal';
import { formatAccidentals, type Accidentals } from './notes';
import { toPitchClass } from './pitch';

/** One note of a chord or scale, spelled for display. */
export interface Tone {
  pitchClass: number;
  /** Such as "B♭". */
  name: string;
  /** Such as "♭7", or "R" for the root. */
  degree: string;
  isRoot: boolean;
}

export function intervalToSemitones(interval: string): number {
  return Interval.get(interval).chroma;
}

function formatDegree(interval: string): string {
  const { num, alt } = Interval.get(interval);
  const prefix = (alt < 0 ? '♭' : '♯').repeat(Math.abs(alt));
  return num === 1 ? 'R' : `${prefix}${num}`;
}

/** Squaring makes one double accidental cost more than two single ones. */
function computeAccidentalCost(rootName: string, intervals: string[]): number {
  return intervals
    .map(interval => Note.get(Note.transpose(rootName, interval)).alt ** 2)
    .reduce((total, cost) => total + cost, 0);
}

/**
 * Returns the ASCII name of `root` under which `intervals` need the fewest
 * accidentals. `accidentals` only breaks ties, such as F♯ against G♭ major.
 */
export function spellRoot(
  root: number,
  intervals: string[],
  accidentals: Accidentals,
): string {
  const sharps = accidentals === 'sharps';
  const preferred = Midi.midiToNoteName(root, { pitchClass: true, sharps });
  const enharmonic = Note.enharmonic(preferred);
  return computeAccidentalCost(enharmonic, intervals) <
    computeAccidentalCost(preferred, intervals)
    ? enharmonic
    : preferred;
}

/** Double accidentals are simplified, because they do not fit on a diagram's dot. */
export function spellTones(
  root: number,
  intervals: string[],
  accidentals: Accidentals,
): Tone[] {
  const rootName = spellRoot(root, intervals, accidentals);
  return intervals.map(interval => {
    const note = Note.get(Note.transpose(rootName, interval));
    const name = Math.abs(note.alt) > 1 ? Note.simplify(note.name) : note.name;
    const pitchClass = toPitchClass(root + intervalToSemitones(interval));
    return {
      pitchClass,
      name: formatAccidentals(name),
      degree: formatDegree(interval),
      isRoot: pitchClass === root,
    };
  });
}

export function findTone(tones: Tone[], midi: number): Tone | undefined {
  return tones.find(tone => tone.pitchClass === toPitchClass(midi));
}
