import { memo, useMemo, useState } from 'react';
import { Button } from '../../../controls/Button';
import { ChordDiagramGrid } from '../../../controls/ChordDiagramGrid';
import type { Tuning } from '../../../model/tuning';
import type { NamedChord } from '../../../theory/chordText';

// Each shape needs a fingering search, which delays the editor's first render.
const INITIAL_SHAPE_COUNT = 8;

interface ChordShapesProps {
  chords: NamedChord[];
  tuning: Tuning;
}

function ExpandableShapeGrid({ chords, tuning }: ChordShapesProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChords = useMemo(
    () => (isExpanded ? chords : chords.slice(0, INITIAL_SHAPE_COUNT)),
    [chords, isExpanded],
  );
  return (
    <>
      <ChordDiagramGrid chords={visibleChords} tuning={tuning} />
      {visibleChords.length < chords.length && (
        <Button
          label={`Show all ${chords.length} shapes`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

// The editor renders on every keystroke, and most keystrokes change no chord.
export const ChordShapes = memo(ExpandableShapeGrid);
