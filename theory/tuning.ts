export interface TuningLayout {
  /** Open-string notes in physical order from the bass side, such as "E2". */
  notes: string[];
  /** Adjacent strings are fretted in pairs; with an odd count the first is single. */
  hasPairedCourses: boolean;
  /** A string whose nut is at `startFret`, such as a banjo's fifth. */
  shortString: { stringIndex: number; startFret: number } | null;
  isFretless: boolean;
}

/** The fret at which a string starts: 0, except on a short string. */
export function getStartFret(
  { shortString }: Pick<TuningLayout, 'shortString'>,
  stringIndex: number,
): number {
  return shortString?.stringIndex === stringIndex ? shortString.startFret : 0;
}
