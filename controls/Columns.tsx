import { Children } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Row } from './Row';
import { useLayoutSize } from './useLayoutSize';

// Below 1 to leave room for the gaps, and for one child that is slightly wider than its share.
const SHARED_WIDTH_RATIO = 0.84;

/** Lays out children in equal columns, and wraps them when their content does not fit. */
export function Columns({ children, ...props }: ViewProps) {
  const { width, onLayout } = useLayoutSize();
  const minWidth =
    (width * SHARED_WIDTH_RATIO) / Children.toArray(children).length;
  return (
    <Row wrap onLayout={onLayout} {...props}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={styles.column}>
              <View style={{ minWidth }}>{child}</View>
            </View>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, maxWidth: '100%' },
});
