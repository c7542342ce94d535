import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '../contexts/theme';
import { sizes, spacing } from '../theme';
import { Row } from './Row';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Short text beside the label, such as the allowed range. */
  hint?: string;
  error?: string;
}

/** Places a label and hint above an input, and its error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Row wrap style={styles.labels}>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="caption" color="dim">
            {hint}
          </Text>
        ) : null}
      </Row>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="bad">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

export function useInputBoxStyle(error: string | undefined) {
  const palette = usePalette();
  return {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: sizes.borderRadius,
    borderColor: error ? palette.bad : palette.line,
    backgroundColor: palette.panel,
  } satisfies ViewStyle;
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labels: {
    justifyContent: 'space-between',
    alignItems: 'baseline',
    rowGap: 0,
  },
});
