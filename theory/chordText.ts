import { Interval, Note } from 'tonal';
import { getChordIntervals, getChordKey, type DictionaryChord } from './chords';
import { parseChordSymbols, type ChordSymbol } from './chordSymbols';
import { formatAccidentals, type Accidentals } from './notes';
import { toPitchClass } from './pitch';
import { spellRoot } from './spelling';

export interface NamedChord {
  symbol: string;
  chord: DictionaryChord;
}

/** The distinct chords in `text`, in order of first appearance. */
export function findChordsInText(text: string): NamedChord[] {
  const chordsByKey = new Map<string, NamedChord>();
  for (const { symbol, chord } of parseChordSymbols(text)) {
    const key = getChordKey(chord);
    if (!chordsByKey.has(key)) {
      chordsByKey.set(key, { symbol, chord });
    }
  }
  return Array.from(chordsByKey.values());
}

function spellRelativeTo(referenceName: string, pitchClass: number): string {
  const semitones = toPitchClass(pitchClass - Note.chroma(referenceName));
  return Note.simplify(
    Note.transpose(referenceName, Interval.fromSemitones(semitones)),
  );
}

function transposeSymbol(
  { symbol, suffix, chord }: ChordSymbol,
  semitones: number,
  tonicName: string,
  hasUnicodeAccidentals: boolean,
): string {
  const formatName = (name: string) => {
    const styled = hasUnicodeAccidentals ? formatAccidentals(name) : name;
    return /^[a-g]/.test(symbol) ? styled.toLowerCase() : styled;
  };
  const rootName = spellRelativeTo(tonicName, chord.root + semitones);
  const slashBass =
    chord.bass === undefined
      ? ''
      : `/${formatName(spellRelativeTo(rootName, chord.bass + semitones))}`;
  return formatName(rootName) + suffix + slashBass;
}

/**
 * Rewrites the root and bass of each chord symbol and nothing else. The first
 * chord is taken as the key, so that the whole progression is spelled alike.
 */
export function transposeChordText(
  text: string,
  semitones: number,
  accidentals: Accidentals,
): string {
  const symbols = parseChordSymbols(text);
  if (symbols.length === 0 || toPitchClass(semitones) === 0) {
    return text;
  }
  const { root, type } = symbols[0].chord;
  const tonic = toPitchClass(root + semitones);
  const tonicName = spellRoot(tonic, getChordIntervals(type), accidentals);
  const hasUnicodeAccidentals = /[♯♭]/.test(text);
  let result = '';
  let copiedLength = 0;
  for (const match of symbols) {
    result += text.slice(copiedLength, match.offset);
    result += transposeSymbol(
      match,
      semitones,
      tonicName,
      hasUnicodeAccidentals,
    );
    copiedLength = match.offset + match.symbol.length;
  }
  return result + text.slice(copiedLength);
}
