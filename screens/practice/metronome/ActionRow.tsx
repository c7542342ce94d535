import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../../contexts/theme';
import { ListRow, type ListRowProps } from '../../../controls/ListRow';
import { Row } from '../../../controls/Row';

/** A pressable ListRow with a second control beside it, because buttons must not nest. */
export function ActionRow({
  action,
  ...rowProps
}: ListRowProps & { action: ReactNode }) {
  const palette = usePalette();
  return (
    <Row style={[styles.row, { borderColor: palette.line }]}>
      <ListRow {...rowProps} trailing={false} style={styles.content} />
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  content: { flex: 1, borderBottomWidth: 0 },
});
