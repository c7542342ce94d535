import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeanOffsets } from '../../../contexts/queries/tuningReadings';
import { TimeSeriesChart } from '../../../controls/chart/TimeSeriesChart';
import { getOffsetColor } from '../../../controls/offsetAppearance';
import { QueryView } from '../../../controls/QueryView';
import { Text } from '../../../controls/Text';
import { roundCents, TOLERANCE_CENTS } from '../../../model/cents';
import type { TimePoint } from '../../../services/database/timeSeries';
import type { HistoryRange } from '../../../services/database/tuningReadings';
import { formatCount, formatNumber } from '../../../text/formatNumber';

const IN_TUNE_BAND = { min: 0, max: TOLERANCE_CENTS };
const ANNOUNCED_POINT_COUNT = 5;

function formatChartLabel(points: TimePoint[]): string {
  const latestValues = points
    .slice(-ANNOUNCED_POINT_COUNT)
    .map(({ value }) => formatNumber(value, 1));
  return `Chart of ${formatCount(points.length, 'reading')}, ending with ${latestValues.join(', ')} cents`;
}

function OffsetChart({ series }: { series: TimePoint[] }) {
  const points = useMemo(
    () =>
      series.map(({ timestamp, value }) => ({
        timestamp,
        value: roundCents(value),
        color: getOffsetColor(value),
      })),
    [series],
  );
  return (
    <TimeSeriesChart
      label={formatChartLabel(points)}
      points={points}
      band={IN_TUNE_BAND}
    />
  );
}

export interface HistoryChartProps {
  instrumentId: string;
  range: HistoryRange;
}

export function HistoryChart({ instrumentId, range }: HistoryChartProps) {
  const query = useMeanOffsets(instrumentId, range);
  return (
    <View style={styles.chart}>
      <Text variant="caption" color="dim" align="center">
        Average cents out of tune, per reading
      </Text>
      <QueryView query={query}>
        {series => <OffsetChart series={series} />}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reserves the chart's height while it loads.
  chart: { minHeight: 216 },
});
