import { renderRun, renderStrum } from '../../../audio/pluckedPhrase';
import {
  createChordContent,
  createMarkers,
  type NeckContent,
} from '../../../controls/neck/neckContent';
import type { Sound } from '../../../services/AudioOutput';
import { formatChord, spellChord, type Chord } from '../../../theory/chords';
import { findChordShapes, getShapeMidis } from '../../../theory/chordShapes';
import {
  getCourses,
  hasBassCourse,
  type NeckNote,
} from '../../../theory/courses';
import type { Accidentals } from '../../../theory/notes';
import { toPitchClass } from '../../../theory/pitch';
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
  title: string;
  label: string;
  content: NeckContent;
  isWholeNeck: boolean;
  renderSound(a4Hz: number): Sound;
}

interface FretboardPages {
  title: string;
  tones: Tone[];
  pages: FretboardPage[];
}

export function createChordPages(
  chord: Chord,
  tuning: TuningLayout,
  accidentals: Accidentals,
): FretboardPages {
  const areInversionsNamed = hasBassCourse(getCourses(tuning));
  return {
    title: formatChord(chord, accidentals),
    tones: spellChord(chord, accidentals),
    pages: findChordShapes(chord, tuning).map((shape, index, shapes) => {
      const midis = getShapeMidis(shape, tuning);
      const bass = areInversionsNamed
        ? toPitchClass(Math.min(...midis))
        : chord.root;
      return {
        title: formatChord({ ...chord, bass }, accidentals),
        label: `Shape ${index + 1} of ${shapes.length}`,
        content: createChordContent(chord, shape, tuning, accidentals),
        isWholeNeck: false,
        renderSound: a4Hz => renderStrum(midis, a4Hz),
      };
    }),
  };
}

export function createScalePages(
  scale: Scale,
  tuning: TuningLayout,
  accidentals: Accidentals,
): FretboardPages {
  const title = formatScale(scale, accidentals);
  const tones = spellScale(scale, accidentals);
  const createPage = (
    label: string,
    notes: NeckNote[],
    isWholeNeck: boolean,
  ): FretboardPage => ({
    title,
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
    title,
    tones,
    pages: pages.filter(page => page.content.markers.length > 0),
  };
}
