import { StyleSheet } from 'react-native';
import { usePalette } from '../../contexts/theme';
import { Row } from '../../controls/Row';
import { Text } from '../../controls/Text';
import { Touchable } from '../../controls/Touchable';
import {
  computeTotalMa,
  formatHeadroom,
  isOverSupply,
} from '../../model/boardPower';
import type { BoardWithPedals } from '../../services/database/boardQueries';
import { formatCount } from '../../text/formatNumber';
import { spacing } from '../../theme';
import { PedalIcon } from './PedalIcon';

const MAX_ICON_COUNT = 8;

export function BoardRow({
  board,
  pedals,
  onPress,
}: BoardWithPedals & { onPress(): void }) {
  const palette = usePalette();
  const totalMa = computeTotalMa(pedals);
  const headroom = formatHeadroom(totalMa, board.supplyMa);
  return (
    <Touchable
      style={[styles.row, { borderColor: palette.line }]}
      onPress={onPress}
    >
      <Row wrap style={styles.heading}>
        <Text variant="label">{board.name}</Text>
        <Text
          variant="label"
          color={isOverSupply(totalMa, board.supplyMa) ? 'bad' : 'text'}
        >
          {totalMa} mA
        </Text>
      </Row>
      {pedals.length > 0 && (
        <Row wrap style={styles.icons}>
          {pedals.slice(0, MAX_ICON_COUNT).map(pedal => (
            <PedalIcon key={pedal.id} category={pedal.category} />
          ))}
          {pedals.length > MAX_ICON_COUNT && (
            <Text color="dim">+{pedals.length - MAX_ICON_COUNT}</Text>
          )}
        </Row>
      )}
      <Text variant="caption" color="dim">
        {formatCount(pedals.length, 'pedal')} · {headroom}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md, borderBottomWidth: 1 },
  heading: { justifyContent: 'space-between', rowGap: 0 },
  icons: { alignItems: 'center' },
});
