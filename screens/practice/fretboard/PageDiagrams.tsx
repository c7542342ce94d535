import { StyleSheet, View } from 'react-native';
import type { DotLabelMode } from '../../../controls/neck/neckContent';
import { NeckDiagram } from '../../../controls/NeckDiagram';
import { NeckOverview } from '../../../controls/NeckOverview';
import { Text } from '../../../controls/Text';
import { spacing } from '../../../theme';
import { MAX_FRET } from '../../../theory/courses';
import type { FretboardPage } from './fretboardPages';

const WHOLE_NECK = { firstFret: 1, lastFret: MAX_FRET };

interface PageDiagramsProps {
  page: FretboardPage;
  labelMode: DotLabelMode;
}

export function PageDiagrams({ page, labelMode }: PageDiagramsProps) {
  const { title, label, content, isWholeNeck } = page;
  return (
    <View style={styles.diagrams}>
      <NeckDiagram
        title={`${title}, ${label}`}
        content={content}
        labelMode={labelMode}
        fretRange={isWholeNeck ? WHOLE_NECK : undefined}
      />
      {!isWholeNeck && <NeckOverview content={content} />}
      {content.tuning.isFretless && (
        <Text variant="caption" color="dim" align="center">
          No frets here: stop each note on the dashed line just past its dot.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  diagrams: { gap: spacing.md },
});
