import { useMemo, useState } from 'react';
import { useSettings } from '../../../contexts/settings';
import type { RouteParams } from '../../../routes';
import type { ChordType } from '../../../theory/chords';
import { findScalesForChord, type ScaleType } from '../../../theory/scales';
import type { TuningLayout } from '../../../theory/tuning';
import {
  createChordPages,
  createScalePages,
  type FretboardPage,
} from './fretboardPages';

/** Both types are kept, so that switching `kind` returns to the previous one. */
export interface FretboardQuery {
  kind: 'chord' | 'scale';
  root: number;
  chordType: ChordType;
  scaleType: ScaleType;
  /** Set only by route parameters, and cleared by any change. */
  bass?: number;
}

const DEFAULT_QUERY: FretboardQuery = {
  kind: 'chord',
  root: 0,
  chordType: 'major',
  scaleType: 'major',
};

/** Keeps `scaleType` if it fits the chord, and otherwise selects the best fit. */
function fitScaleToChord(query: FretboardQuery): FretboardQuery {
  const scales = findScalesForChord({
    root: query.root,
    type: query.chordType,
  });
  return scales.some(scale => scale.type === query.scaleType)
    ? query
    : { ...query, scaleType: scales[0].type };
}

function applyChanges(
  query: FretboardQuery,
  changes: Partial<FretboardQuery>,
): FretboardQuery {
  const nextQuery = { ...query, bass: undefined, ...changes };
  return changes.chordType ? fitScaleToChord(nextQuery) : nextQuery;
}

function createQuery(params: RouteParams['Fretboard']): FretboardQuery {
  if (!params) {
    return DEFAULT_QUERY;
  }
  if ('scale' in params) {
    const { root, type } = params.scale;
    return { ...DEFAULT_QUERY, kind: 'scale', root, scaleType: type };
  }
  const { root, type, bass } = params.chord;
  return fitScaleToChord({ ...DEFAULT_QUERY, root, chordType: type, bass });
}

export function useFretboard(
  params: RouteParams['Fretboard'],
  tuning: TuningLayout,
) {
  const { accidentals } = useSettings();
  const initialQuery = useMemo(() => createQuery(params), [params]);
  const [edit, setEdit] = useState({ initialQuery, query: initialQuery });
  // New route parameters replace whatever the player had chosen.
  const query = edit.initialQuery === initialQuery ? edit.query : initialQuery;
  const { title, tones, pages } = useMemo(() => {
    const { kind, root, chordType, scaleType, bass } = query;
    return kind === 'chord'
      ? createChordPages({ root, type: chordType, bass }, tuning, accidentals)
      : createScalePages({ root, type: scaleType }, tuning, accidentals);
  }, [query, tuning, accidentals]);
  const [selectedPage, selectPage] = useState<FretboardPage>();
  return {
    query,
    updateQuery: (changes: Partial<FretboardQuery>) =>
      setEdit({ initialQuery, query: applyChanges(query, changes) }),
    title,
    tones,
    pages,
    page: pages.find(page => page === selectedPage) ?? pages.at(0),
    selectPage,
  };
}
