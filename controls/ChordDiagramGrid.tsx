import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../contexts/settings';
import { spacing } from '../theme';
import { createBestShapeLookup } from '../theory/chordShapes';
import type { NamedChord } from '../theory/chordText';
import { getCourses } from '../theory/courses';
import { REACH_FRETS } from '../theory/fingering';
import type { TuningLayout } from '../theory/tuning';
import { computeBoxHeight, drawBox, fitFretRange } from './neck/drawBox';
import { DrawingView } from './neck/DrawingView';
import {
  createChordContent,
  describeNeck,
  type NeckContent,
} from './neck/neckContent';
import { Text } from './Text';
import { useLayoutSize } from './useLayoutSize';

const BOX_STYLE = {
  fretSpacing: 25,
  hasCaptions: false,
  labelMode: 'finger',
} as const;
const TITLE_HEIGHT = 26;
const CELL_HEIGHT =
  TITLE_HEIGHT +
  computeBoxHeight({ ...BOX_STYLE, firstFret: 1, lastFret: REACH_FRETS }) +
  spacing.md;
const MIN_COURSE_SPACING = 19;
/** Keeps each canvas within a GPU's texture size without needing one per chord. */
const ROWS_PER_CANVAS = 6;

interface Cell {
  symbol: string;
  /** Undefined when no shape is playable. */
  content: NeckContent | undefined;
}

interface GridSectionProps {
  cells: Cell[];
  columnCount: number;
  cellWidth: number;
}

function GridCell({ symbol, content, width }: Cell & { width: number }) {
  const label = content
    ? describeNeck(`${symbol} shape`, content, BOX_STYLE.labelMode)
    : `${symbol}: no playable shape in this tuning`;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.cell, { width }]}
    >
      <Text
        variant="label"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {symbol}
      </Text>
      {!content && (
        <Text
          variant="annotation"
          color="dim"
          align="center"
          style={styles.message}
        >
          No playable shape in this tuning
        </Text>
      )}
    </View>
  );
}

function GridSection({ cells, columnCount, cellWidth }: GridSectionProps) {
  const { accidentals, isLeftHanded } = useSettings();
  const drawings = cells.flatMap(({ content }, index) => {
    const origin = {
      x: (index % columnCount) * cellWidth,
      y: Math.floor(index / columnCount) * CELL_HEIGHT + TITLE_HEIGHT,
    };
    return content
      ? drawBox(content, {
          ...BOX_STYLE,
          ...fitFretRange(content),
          origin,
          width: cellWidth - spacing.sm,
          accidentals,
          isLeftHanded,
        })
      : [];
  });
  return (
    <View style={styles.section}>
      {cells.map(cell => (
        <GridCell key={cell.symbol} {...cell} width={cellWidth} />
      ))}
      {cellWidth > 0 && <DrawingView drawings={drawings} />}
    </View>
  );
}

interface ChordDiagramGridProps {
  chords: NamedChord[];
  tuning: TuningLayout;
}

/** A small titled box for the best shape of each chord. */
export function ChordDiagramGrid({ chords, tuning }: ChordDiagramGridProps) {
  const { accidentals } = useSettings();
  const { width, onLayout } = useLayoutSize();
  const findBestShape = useMemo(() => createBestShapeLookup(tuning), [tuning]);
  const cells = chords.map(({ symbol, chord }) => {
    const shape = findBestShape(chord);
    return {
      symbol,
      content: shape && createChordContent(chord, shape, tuning, accidentals),
    };
  });
  // The extra course and a half is room for the fret numbers.
  const minCellWidth = (getCourses(tuning).length + 1.5) * MIN_COURSE_SPACING;
  const columnCount = Math.max(1, Math.floor(width / minCellWidth));
  const sectionSize = columnCount * ROWS_PER_CANVAS;
  return (
    <View onLayout={onLayout}>
      {Array.from(
        { length: Math.ceil(cells.length / sectionSize) },
        (_, index) => (
          <GridSection
            key={index}
            cells={cells.slice(index * sectionSize, (index + 1) * sectionSize)}
            columnCount={columnCount}
            cellWidth={Math.floor(width / columnCount)}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { height: CELL_HEIGHT },
  message: { padding: spacing.lg },
});
