import { useSettings } from '../contexts/settings';
import { formatChord, type Chord } from '../theory/chords';
import type { ChordShape } from '../theory/chordShapes';
import type { TuningLayout } from '../theory/tuning';
import { createChordContent } from './neck/neckContent';
import { NeckDiagram } from './NeckDiagram';

interface ChordDiagramProps {
  chord: Chord;
  shape: ChordShape;
  tuning: TuningLayout;
}

export function ChordDiagram({ chord, shape, tuning }: ChordDiagramProps) {
  const { accidentals } = useSettings();
  return (
    <NeckDiagram
      title={`${formatChord(chord, accidentals)} shape`}
      content={createChordContent(chord, shape, tuning, accidentals)}
      labelMode="note"
    />
  );
}
