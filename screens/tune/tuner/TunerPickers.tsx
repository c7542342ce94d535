import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../../../controls/Row';
import {
  InstrumentPicker,
  TuningPicker,
} from '../../../controls/SelectionPickers';
import { spacing } from '../../../theme';

const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

/** Truncates long names instead of wrapping, because a second row takes height from the meters. */
export function TunerPickers() {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap={fontScale > MAX_SINGLE_ROW_FONT_SCALE} style={styles.row}>
      <View style={styles.picker}>
        <InstrumentPicker />
      </View>
      <View style={styles.picker}>
        <TuningPicker />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Each picker's arrow icon has its own padding.
  row: { gap: 0, marginRight: -spacing.sm },
  picker: { flexGrow: 1, flexShrink: 1, minWidth: '42%' },
});
