import { renderRun, renderStrum } from '../../../audio/pluckedPhrase';
import {
  createChordContent,
  createMarkers,
  type NeckContent,
} from '../../../controls/neck/neckContent';
import type { Sound } from '../../../services/AudioOutput';
import { formatChord, spellChord, type Chord } from '../../../theory/chords';
import { findChordShapes, getShapeMidis } from '../../../theory/chordShapes';
import type { NeckNote } from '../../../theory/courses';
import type { Accidentals } from '../../../theory/notes';
import {
  findScaleNotes,
  findScalePositions,
  getScaleRunMidis,
} from '../../../theory/scalePositions';
import { formatScale, spellScale, type Scale } from '../../../theory/scales';
import type { Tone } from '../../../theory/spelling';
import type { TuningLayout } from '../../../theory/tuning';

/** One chord shape, one scale position, or a scale's whole neck. */
export interface FretboardPage {
  label: string;
  content: NeckContent;
  isWholeNeck: boolean;
  renderSound(a4Hz: number): Sound;
}

export interface FretboardPages {
  title: string;
  tones: Tone[];
  pages: FretboardPage[];
}

function describeInversion({ markers }: NeckContent): string {
  const bass = markers.reduce((lowest, marker) =>
    marker.midi < lowest.midi ? marker : lowest,
  );
  return bass.isRoot ? '' : ` · ${bass.name} bass`;
}

export function createChordPages(
  chord: Chord,
  tuning: TuningLayout,
  accidentals: Accidentals,
): FretboardPages {
  return {
    title: formatChord(chord, accidentals),
    tones: spellChord(chord, accidentals),
    pages: findChordShapes(chord, tuning).map((shape, index, shapes) => {
      const content = createChordContent(chord, shape, tuning, accidentals);
      return {
        label: `Shape ${index + 1} of ${shapes.length}${describeInversion(content)}`,
        content,
        isWholeNeck: false,
        renderSound: a4Hz => renderStrum(getShapeMidis(shape, tuning), a4Hz),
      };
    }),
  };
}

export function createScalePages(
  scale: Scale,
  tuning: TuningLayout,
  accidentals: Accidentals,
): FretboardPages {
  const tones = spellScale(scale, accidentals);
  const createPage = (
    label: string,
    notes: NeckNote[],
    isWholeNeck: boolean,
  ): FretboardPage => ({
    label,
    content: {
      kind: 'scale',
      tuning,
      markers: createMarkers(notes, tones, accidentals),
      barres: [],
    },
    isWholeNeck,
    renderSound: a4Hz => renderRun(getScaleRunMidis(notes, scale.root), a4Hz),
  });
  const pages = [
    createPage('Whole neck', findScaleNotes(scale, tuning), true),
    ...findScalePositions(scale, tuning).map(({ firstFret, lastFret, notes }) =>
      createPage(
        firstFret === 0 ? 'Open position' : `Frets ${firstFret}–${lastFret}`,
        notes,
        false,
      ),
    ),
  ];
  return {
    title: formatScale(scale, accidentals),
    tones,
    pages: pages.filter(page => page.content.markers.length > 0),
  };
}
