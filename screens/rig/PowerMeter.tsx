import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/theme';
import { Row } from '../../controls/Row';
import { Text } from '../../controls/Text';
import { formatHeadroom, isOverSupply } from '../../model/boardPower';
import { spacing } from '../../theme';

interface PowerMeterProps {
  totalMa: number;
  supplyMa: number | null;
}

export function PowerMeter({ totalMa, supplyMa }: PowerMeterProps) {
  const palette = usePalette();
  const isOver = isOverSupply(totalMa, supplyMa);
  return (
    <View style={styles.meter}>
      <Row wrap style={styles.figures}>
        <Text variant="figure" color={isOver ? 'bad' : 'text'}>
          {totalMa} mA
        </Text>
        <Text variant="caption" color="dim">
          {formatHeadroom(totalMa, supplyMa)}
        </Text>
      </Row>
      {supplyMa !== null && (
        <View style={styles.bar}>
          <View
            style={{
              flexGrow: Math.min(totalMa, supplyMa),
              backgroundColor: palette.accent,
            }}
          />
          <View
            style={{
              flexGrow: Math.abs(supplyMa - totalMa),
              backgroundColor: isOver ? palette.bad : palette.line,
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs, paddingBottom: spacing.sm },
  figures: {
    alignItems: 'baseline',
    justifyContent: 'space-between',
    rowGap: 0,
  },
  bar: {
    flexDirection: 'row',
    height: 10,
    gap: 2,
    borderRadius: 2,
    overflow: 'hidden',
  },
});
