import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelection } from '../../../contexts/useSelection';
import { EmptyState } from '../../../controls/EmptyState';
import type { DotLabelMode } from '../../../controls/neck/neckContent';
import { Row } from '../../../controls/Row';
import { Screen } from '../../../controls/Screen';
import { SegmentedControl } from '../../../controls/SegmentedControl';
import { Text } from '../../../controls/Text';
import type { ScreenProps } from '../../../routes';
import { spacing } from '../../../theme';
import { FretboardFooter } from './FretboardFooter';
import { FretboardPickers } from './FretboardPickers';
import { PageDiagrams } from './PageDiagrams';
import { PageSelector } from './PageSelector';
import { useFretboard } from './useFretboard';

const HELP =
  'Shapes and positions are worked out for the tuning above, easiest shape first. Squares are roots, hollow marks are open strings, × is a string to leave out and a bar is a barre. Fingers run from 1 (index) to 4 (little finger).';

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
  return (
    <Screen
      title="Fretboard"
      help={HELP}
      panel={
        <FretboardPickers
          query={query}
          rootName={tones[0].name}
          onChange={updateQuery}
        />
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
      <View>
        <Row wrap style={styles.title}>
          <Text role="heading" variant="figure" align="center">
            {page?.title ?? title}
          </Text>
          <Text color="dim" align="center">
            {tones.map(tone => tone.name).join(' ')}
          </Text>
        </Row>
        {page && (
          <PageSelector pages={pages} page={page} onSelect={selectPage} />
        )}
      </View>
      {page ? (
        <PageDiagrams page={page} labelMode={labelMode} />
      ) : (
        <EmptyState
          icon="hand-back-left-off-outline"
          title="No playable shape"
          message={`One hand can’t reach ${title} in this tuning. Try another type or tuning.`}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: {
    justifyContent: 'center',
    alignItems: 'baseline',
    columnGap: spacing.lg,
    rowGap: 0,
  },
});
