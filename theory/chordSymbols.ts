import { ChordType as ChordDictionary, Note } from 'tonal';
import { CHORD_TYPES, type DictionaryChord } from './chords';

export interface ChordSymbol {
  /** The symbol as typed, and its offset in the text. */
  symbol: string;
  offset: number;
  /** The part of `symbol` between the root and the slash bass. */
  suffix: string;
  chord: DictionaryChord;
}

const NOTE = '[A-Ga-g][#b♯♭]?';
const WORD_CHARACTER = '[^\\s|,;:.!?()[\\]{}<>"“”/*~→–—-]';
/** Punctuation that belongs to a symbol, as in A-7, Am7(b5) and C6/9. */
const EXTENSION = '-[679](?:[b♭]5)?|\\((?:add|sus|maj|[b#♭♯])\\d+\\)|/9';
const WORD_PATTERN = new RegExp(
  `${WORD_CHARACTER}+(?:${EXTENSION})?(?:/${NOTE}(?!${WORD_CHARACTER}))?`,
  'g',
);
const SYMBOL_PATTERN = new RegExp(`^(${NOTE})(.*?)(?:/(${NOTE}))?$`);
const CLAUSE_PATTERN = /[^\n:.!?]+/g;
const REPEAT_COUNT_PATTERN = /[x×]\d+$|^\d+[x×]?$|^%$/;
/** tonal's "o" and "h" would make chords of "Go" and "Ah". */
const REJECTED_SUFFIX_PATTERN = /^[oh]$|^[b#]/;
const ENGLISH_WORDS = ['A', 'Am'];

function convertToAscii(text: string): string {
  return text.replace(/♯/g, '#').replace(/♭/g, 'b');
}

function parseChordType(suffix: string): string | null {
  const alias = convertToAscii(suffix).replace(/[()]/g, '');
  const entry = ChordDictionary.all().find(({ aliases }) =>
    aliases.includes(alias),
  );
  if (!entry || REJECTED_SUFFIX_PATTERN.test(alias)) {
    return null;
  }
  return (
    CHORD_TYPES.find(
      type => ChordDictionary.get(type).chroma === entry.chroma,
    ) ?? alias
  );
}

function parseChordSymbol(symbol: string, offset: number): ChordSymbol | null {
  const match = SYMBOL_PATTERN.exec(symbol);
  const type = match && parseChordType(match[2]);
  if (!match || type === null) {
    return null;
  }
  const [, rootName, suffix, bassName] = match;
  const chord: DictionaryChord = {
    root: Note.chroma(convertToAscii(rootName)),
    type,
  };
  if (bassName) {
    chord.bass = Note.chroma(convertToAscii(bassName));
  }
  return { symbol, offset, suffix, chord };
}

/**
 * Among other words, a symbol must be capitalized, and "A" and "Am" count only
 * when the clause has another chord or ends with them.
 */
function parseClause(clause: string, clauseOffset: number): ChordSymbol[] {
  const words = Array.from(clause.matchAll(WORD_PATTERN)).flatMap(match => {
    const word = match[0].replace(REPEAT_COUNT_PATTERN, '');
    return word ? [parseChordSymbol(word, clauseOffset + match.index)] : [];
  });
  const symbols = words.filter(word => word !== null);
  if (symbols.length === words.length) {
    return symbols;
  }
  const capitalized = symbols.filter(({ symbol }) => /^[A-G]/.test(symbol));
  const hasUnambiguousChord = capitalized.some(
    word =>
      !ENGLISH_WORDS.includes(word.symbol) || word === words[words.length - 1],
  );
  const isBracketed = ({ offset }: ChordSymbol) =>
    clause[offset - clauseOffset - 1] === '[';
  return hasUnambiguousChord ? capitalized : capitalized.filter(isBracketed);
}

/** A single letter before a colon names a section, as in "Part B:"; ":|" is a repeat sign. */
function isSectionLabel(
  { symbol, offset }: ChordSymbol,
  text: string,
): boolean {
  return (
    symbol.length === 1 && text[offset + 1] === ':' && text[offset + 2] !== '|'
  );
}

/** Every chord symbol in free text, in order. */
export function parseChordSymbols(text: string): ChordSymbol[] {
  return Array.from(text.matchAll(CLAUSE_PATTERN))
    .flatMap(clause => parseClause(clause[0], clause.index))
    .filter(symbol => !isSectionLabel(symbol, text));
}
