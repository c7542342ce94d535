import { spellChord, type DictionaryChord } from '../../theory/chords';
import { getShapeNotes, type ChordShape } from '../../theory/chordShapes';
import { getCourses, type NeckNote } from '../../theory/courses';
import { isBarre, type FingerPlacement } from '../../theory/fingering';
import { formatPitchClass, type Accidentals } from '../../theory/notes';
import { findTone, type Tone } from '../../theory/spelling';
import type { TuningLayout } from '../../theory/tuning';

export type DotLabelMode = 'finger' | 'note' | 'interval';

export type Marker = NeckNote & Omit<Tone, 'pitchClass'>;

/** What a diagram shows, independent of its size and orientation. */
export interface NeckContent {
  kind: 'chord' | 'scale';
  tuning: TuningLayout;
  markers: Marker[];
  barres: FingerPlacement[];
}

export function createMarkers(
  notes: NeckNote[],
  tones: Tone[],
  accidentals: Accidentals,
): Marker[] {
  return notes.map(note => {
    // The added bass of a slash chord such as C/D is not among `tones`.
    const name = formatPitchClass(note.midi, accidentals);
    const tone = findTone(tones, note.midi) ?? {
      name,
      degree: name,
      isRoot: false,
    };
    return { ...note, ...tone };
  });
}

export function createChordContent(
  chord: DictionaryChord,
  shape: ChordShape,
  tuning: TuningLayout,
  accidentals: Accidentals,
): NeckContent {
  const tones = spellChord(chord, accidentals);
  return {
    kind: 'chord',
    tuning,
    markers: createMarkers(getShapeNotes(shape, tuning), tones, accidentals),
    barres: shape.placements.filter(isBarre),
  };
}

export function getMarkerText(marker: Marker, mode: DotLabelMode): string {
  if (mode === 'finger') {
    return marker.finger ? String(marker.finger) : '';
  }
  return mode === 'note' ? marker.name : marker.degree;
}

function describeMarker(marker: Marker, mode: DotLabelMode): string {
  const location = marker.fret === 0 ? 'open' : `fret ${marker.fret}`;
  const text = getMarkerText(marker, mode);
  if (text === '') {
    return location;
  }
  return `${location} ${mode === 'note' ? text : `${mode} ${text}`}`;
}

/** The screen-reader text, from the bass side, with strings numbered as players do. */
export function describeNeck(
  title: string,
  { tuning, markers, barres }: NeckContent,
  mode: DotLabelMode,
): string {
  const courses = getCourses(tuning);
  const noun = tuning.hasPairedCourses ? 'Course' : 'String';
  const courseTexts = courses.map((_, courseIndex) => {
    const text = markers
      .filter(marker => marker.courseIndex === courseIndex)
      .map(marker => describeMarker(marker, mode))
      .join(', ');
    return `${noun} ${courses.length - courseIndex}: ${text || 'not played'}`;
  });
  const barreTexts = barres.map(({ fret }) => `Barre at fret ${fret}`);
  return [title, ...barreTexts, ...courseTexts].join('. ');
}
