import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';
import { Row } from './Row';

const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

/**
 * Two pickers side by side in a header. Long values are truncated, because a
 * second row takes height from the content. It wraps only at large text sizes.
 */
export function PickerRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap={fontScale > MAX_SINGLE_ROW_FONT_SCALE} style={styles.row}>
      {Children.map(
        children,
        picker => picker && <View style={styles.picker}>{picker}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The arrow icon has its own padding, which the negative margin cancels.
  row: { rowGap: 0, columnGap: spacing.md, marginRight: -spacing.sm },
  picker: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
