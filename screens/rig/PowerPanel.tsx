import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/theme';
import { Row } from '../../controls/Row';
import { Text } from '../../controls/Text';
import { TextInput } from '../../controls/TextInput';
import {
  computeTotalMa,
  formatHeadroom,
  isOverSupply,
} from '../../model/boardPower';
import type { BoardWithPedals } from '../../services/database/boardQueries';
import { NO_VALUE } from '../../text/formatNumber';
import { spacing } from '../../theme';
import { PowerBar } from './PowerBar';
import { useSupplyField } from './useSupplyField';

/** The total draw, the supply capacity field and the difference between them. */
export function PowerPanel({ board, pedals }: BoardWithPedals) {
  const { supplyMa, isSupplyEstimated } = board;
  const palette = usePalette();
  const supplyField = useSupplyField(board);
  const totalMa = computeTotalMa(pedals);
  return (
    <View style={styles.panel}>
      <Row style={styles.figures}>
        <View style={styles.total}>
          <Text
            variant="figure"
            color={isOverSupply(totalMa, supplyMa) ? 'bad' : 'text'}
          >
            {totalMa} mA
          </Text>
          <Text variant="annotation" color="dim">
            {formatHeadroom(totalMa, supplyMa)}
            {isSupplyEstimated && ' (estimate)'}
          </Text>
        </View>
        <View style={styles.supply}>
          <Text variant="annotation" color="dim">
            Supply (mA)
          </Text>
          <TextInput
            label="Supply capacity in mA"
            placeholder={NO_VALUE}
            variant="meter"
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            style={{ backgroundColor: palette.ground }}
            {...supplyField}
          />
        </View>
      </Row>
      {supplyField.error ? (
        <Text role="alert" variant="annotation" color="bad" align="right">
          {supplyField.error}
        </Text>
      ) : null}
      {supplyMa !== null && <PowerBar totalMa={totalMa} supplyMa={supplyMa} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingBottom: spacing.sm },
  figures: { alignItems: 'flex-end' },
  total: { flex: 1 },
  supply: { width: 96, gap: 2 },
});
