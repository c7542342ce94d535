import { lazy, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../text/formatDate';
import { Row } from '../Row';
import { Text } from '../Text';
import { useLayoutSize } from '../useLayoutSize';
import { AXIS_WIDTH, type ChartData } from './chartOption';

const ChartPlot = lazy(() => import('./ChartPlot'));

const PLOT_HEIGHT = 180;

interface TimeSeriesChartProps extends ChartData {
  /** Summarizes the chart for screen readers. */
  label: string;
}

export function TimeSeriesChart({ label, points, band }: TimeSeriesChartProps) {
  const { width, onLayout } = useLayoutSize();
  if (points.length === 0) {
    return null;
  }
  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout}>
      <View style={styles.plot}>
        <Suspense>
          {width > 0 && (
            <ChartPlot
              points={points}
              band={band}
              width={width}
              height={PLOT_HEIGHT}
            />
          )}
        </Suspense>
      </View>
      <Row style={styles.dates}>
        <Text variant="annotation" color="dim">
          {formatDate(points[0].timestamp)}
        </Text>
        <Text variant="annotation" color="dim">
          {formatDate(points[points.length - 1].timestamp)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  dates: { justifyContent: 'space-between', paddingLeft: AXIS_WIDTH },
});
