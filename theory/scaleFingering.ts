import type { NeckNote } from './courses';
import { distributeFingers, REACH_FRETS } from './fingering';

// The preferred finger at each fret offset from the index finger.
const ONE_PER_FRET_FINGERS = [1, 2, 3, 4];
const STRETCHED_FINGERS = [1, 2, 2, 3, 4];
const COMPACT_FINGERS = [1, 1, 2, 2, 3, 3, 4];

/** In a five-fret position the hand rests over the four frets with more notes. */
function chooseIndexFret(frets: number[], isCompact: boolean): number {
  const firstFret = Math.max(Math.min(...frets), 1);
  const countNotesAt = (fret: number) =>
    frets.filter(other => other === fret).length;
  const isShifted =
    !isCompact &&
    countNotesAt(firstFret + REACH_FRETS) > countNotesAt(firstFret);
  return isShifted ? firstFret + 1 : firstFret;
}

/** The hand shifts by a fret on a course whose notes lie outside its reach. */
function listPreferredFingers(frets: number[], indexFret: number): number[] {
  const lastFret = frets[frets.length - 1];
  const shiftedFret = Math.min(
    frets[0],
    Math.max(indexFret, lastFret - REACH_FRETS + 1),
  );
  const fingers =
    lastFret - shiftedFret < REACH_FRETS
      ? ONE_PER_FRET_FINGERS
      : STRETCHED_FINGERS;
  return frets.map(fret => fingers[fret - shiftedFret]);
}

/**
 * `rows` holds one position's notes, a row per course in ascending order.
 * `isCompact` selects mandolin and violin fingering, two frets to a finger.
 */
export function assignScaleFingers(
  rows: NeckNote[][],
  isCompact: boolean,
): NeckNote[] {
  const indexFret = chooseIndexFret(
    rows.flat().map(note => note.fret),
    isCompact,
  );
  return rows.flatMap(row => {
    const frets = row.map(note => note.fret).filter(fret => fret > 0);
    const fingers = distributeFingers(
      isCompact
        ? frets.map(fret => COMPACT_FINGERS[fret - indexFret])
        : listPreferredFingers(frets, indexFret),
    );
    return row.map(note => ({
      ...note,
      finger: note.fret === 0 ? 0 : fingers[frets.indexOf(note.fret)],
    }));
  });
}
