import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../text/formatDate';
import { createLazyComponent } from '../createLazyComponent';
import { Row } from '../Row';
import { Text } from '../Text';
import { useLayoutSize } from '../useLayoutSize';
import { AXIS_WIDTH, type ChartData } from './chartOption';

const ChartPlot = createLazyComponent(() => import('./ChartPlot'));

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
  const firstDate = formatDate(points[0].timestamp);
  const lastDate = formatDate(points[points.length - 1].timestamp);
  const isSingleDay = firstDate === lastDate;
  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout}>
      <View style={styles.plot}>
        {width > 0 && (
          <ChartPlot
            points={points}
            band={band}
            width={width}
            height={PLOT_HEIGHT}
          />
        )}
      </View>
      <Row style={[styles.dates, isSingleDay && styles.singleDate]}>
        <Text variant="annotation" color="dim">
          {firstDate}
        </Text>
        {!isSingleDay && (
          <Text variant="annotation" color="dim">
            {lastDate}
          </Text>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  dates: { justifyContent: 'space-between', paddingLeft: AXIS_WIDTH },
  singleDate: { justifyContent: 'center' },
});
