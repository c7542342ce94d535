import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme';

interface RowProps extends ViewProps {
  /** Moves children that do not fit to the next line. */
  wrap?: boolean;
}

export function Row({ wrap = false, style, ...props }: RowProps) {
  return <View style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrap: { flexWrap: 'wrap', alignItems: 'stretch' },
});
