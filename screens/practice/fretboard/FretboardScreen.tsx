import { useState } from 'react';
import { View } from 'react-native';
import { useSelection } from '../../../contexts/useSelection';
import { EmptyState } from '../../../controls/EmptyState';
import type { DotLabelMode } from '../../../controls/neck/neckContent';
import { Screen } from '../../../controls/Screen';
import { SegmentedControl } from '../../../controls/SegmentedControl';
import { SelectionRow } from '../../../controls/SelectionRow';
import { useIsCompactHeight } from '../../../controls/useIsCompactHeight';
import type { ScreenProps } from '../../../routes';
import { FretboardFooter } from './FretboardFooter';
import { FretboardHeading } from './FretboardHeading';
import { FretboardPickers } from './FretboardPickers';
import { PageDiagrams } from './PageDiagrams';
import { PageSelector } from './PageSelector';
import { useFretboard } from './useFretboard';

const HELP =
  'Shapes and positions are worked out for your tuning, easiest shape first. Squares are roots, hollow marks are open strings, × is a string to leave out and a bar is a barre. Fingers run from 1 (index) to 4 (little finger).';

const KIND_OPTIONS = [
  { value: 'chord', label: 'Chords' },
  { value: 'scale', label: 'Scales' },
] as const;

export default function FretboardScreen({ route }: ScreenProps<'Fretboard'>) {
  const { tuning } = useSelection();
  const { query, updateQuery, title, tones, pages, page, selectPage } =
    useFretboard(route.params, tuning);
  const [preferredLabelMode, setPreferredLabelMode] =
    useState<DotLabelMode>('finger');
  // Fingers exist only within a position.
  const labelMode =
    page?.isWholeNeck && preferredLabelMode === 'finger'
      ? 'note'
      : preferredLabelMode;
  // On a short screen, the heading and the tuning follow the diagram, so that it needs no scrolling.
  const isCompact = useIsCompactHeight();
  const heading = (
    <FretboardHeading title={page?.title ?? title} tones={tones} />
  );
  return (
    <Screen
      title="Fretboard"
      help={HELP}
      panel={
        <>
          {!isCompact && <SelectionRow />}
          <FretboardPickers
            query={query}
            rootName={tones[0].name}
            onChange={updateQuery}
          />
        </>
      }
      footer={
        page && (
          <FretboardFooter
            page={page}
            labelMode={labelMode}
            onLabelModeChange={setPreferredLabelMode}
          />
        )
      }
    >
      <SegmentedControl
        label="Show"
        options={KIND_OPTIONS}
        value={query.kind}
        onChange={kind => updateQuery({ kind })}
      />
      {page ? (
        <View>
          {!isCompact && heading}
          <PageSelector pages={pages} page={page} onSelect={selectPage} />
          <PageDiagrams page={page} labelMode={labelMode} />
        </View>
      ) : (
        <EmptyState
          icon="hand-back-left-off-outline"
          title="No playable shape"
          message={`One hand can’t reach ${title} in this tuning. Try another type or tuning.`}
        />
      )}
      {isCompact && (
        <>
          {heading}
          <SelectionRow />
        </>
      )}
    </Screen>
  );
}
