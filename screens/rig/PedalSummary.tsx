import { StyleSheet, View } from 'react-native';
import { Row } from '../../controls/Row';
import { Text } from '../../controls/Text';
import {
  CATEGORY_LABELS,
  CURRENT_SOURCE_LABELS,
  type PedalDetails,
} from '../../model/pedal';
import { spacing } from '../../theme';
import { PedalIcon } from './PedalIcon';

export function PedalSummary({ pedal }: { pedal: PedalDetails }) {
  const sourceLabel = CURRENT_SOURCE_LABELS[pedal.currentSource];
  return (
    <Row style={styles.summary}>
      <PedalIcon category={pedal.category} />
      <View style={styles.texts}>
        <View style={styles.identity}>
          <Text variant="label">{pedal.name}</Text>
          <Text variant="caption" color="dim">
            {CATEGORY_LABELS[pedal.category]} · {pedal.voltage} V
          </Text>
        </View>
        <View style={styles.current}>
          <Text>{pedal.currentMa} mA</Text>
          {sourceLabel ? (
            <Text variant="caption" color="dim">
              {sourceLabel}
            </Text>
          ) : null}
        </View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // The current wraps to its own line only at large text sizes.
  identity: { flexGrow: 1, flexBasis: '60%' },
  current: { marginLeft: 'auto', alignItems: 'flex-end' },
});
