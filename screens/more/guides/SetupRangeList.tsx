import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../../contexts/settings';
import { Row } from '../../../controls/Row';
import { Text } from '../../../controls/Text';
import { formatLengthRange } from '../../../model/length';
import { METRIC_LABELS, SETUP_METRICS } from '../../../model/setupBaseline';
import {
  TYPICAL_RANGES,
  type InstrumentKind,
} from '../../../model/setupRanges';
import { spacing } from '../../../theme';

export function SetupRangeList({ kind }: { kind: InstrumentKind }) {
  const { lengthUnit } = useSettings();
  return (
    <View>
      {SETUP_METRICS.map(metric => (
        <Row key={metric} wrap accessible style={styles.row}>
          <Text color="dim">{METRIC_LABELS[metric]}</Text>
          <Text>
            {formatLengthRange(TYPICAL_RANGES[kind][metric], lengthUnit)}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0, padding: spacing.xs },
});
