import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Row } from './Row';

// Leaves room for the gaps, which percentage widths do not include.
const SHARED_WIDTH_PERCENT = 88;

interface ColumnsProps extends ViewProps {
  children: ReactNode;
}

/** Lays out children in equal columns, and wraps them when their content does not fit. */
export function Columns({ children, ...props }: ColumnsProps) {
  const minWidth =
    `${SHARED_WIDTH_PERCENT / Children.toArray(children).length}%` as const;
  return (
    <Row wrap {...props}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.column, { minWidth }]}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, maxWidth: '100%' },
});
