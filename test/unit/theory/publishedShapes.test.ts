// The reference is David Rubert's chords-db (MIT).
import guitarTable from '@tombatossals/chords-db/lib/guitar.json';
import ukuleleTable from '@tombatossals/chords-db/lib/ukulele.json';
import { Note } from 'tonal';
import { findChordShapes } from '../../../theory/chordShapes';
import { getBuiltInTuning } from '../../support/tunings';

const COMPARED_TYPES = ['major', 'minor', '7', 'm7', 'maj7'];

interface PublishedChord {
  key: string;
  suffix: string;
  positions: { frets: number[]; baseFret: number }[];
}

function getFirstPublishedFrets({
  positions: [{ frets, baseFret }],
}: PublishedChord) {
  return frets.map(fret => (fret < 0 ? null : fret && fret + baseFret - 1));
}

test.each<[string, Record<string, PublishedChord[]>]>([
  ['Guitar', guitarTable.chords],
  ['Ukulele', ukuleleTable.chords],
])(
  '%s: the first chords-db shape ranks in the top three for at least 54 of 60 chords',
  (family, table) => {
    const tuning = getBuiltInTuning(family);
    const chords = Object.values(table)
      .flat()
      .filter(chord => COMPARED_TYPES.includes(chord.suffix));
    const matches = chords.filter(chord =>
      findChordShapes(
        { root: Note.chroma(chord.key), type: chord.suffix },
        tuning,
      )
        .slice(0, 3)
        .some(
          shape => shape.frets.join() === getFirstPublishedFrets(chord).join(),
        ),
    );
    expect(chords).toHaveLength(60);
    expect(matches.length).toBeGreaterThanOrEqual(54);
  },
);
