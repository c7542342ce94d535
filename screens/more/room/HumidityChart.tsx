import { useMemo } from 'react';
import { useHumiditySeries } from '../../../contexts/queries/climateReadings';
import { TimeSeriesChart } from '../../../controls/chart/TimeSeriesChart';
import { QueryView } from '../../../controls/QueryView';
import type { ClimateFilter } from '../../../model/climateFilter';
import {
  classifyHumidity,
  HUMIDITY_SPEC,
  STABLE_HUMIDITY_PCT,
} from '../../../model/climateReading';
import type { TimePoint } from '../../../services/database/timeSeries';
import { formatQuantity } from '../../../text/formatNumber';
import { FLAG_APPEARANCES } from './flagAppearance';

function describeSeries(series: TimePoint[]): string {
  const values = series.map(point => point.value);
  const lowest = formatQuantity(Math.min(...values), HUMIDITY_SPEC.unit);
  const highest = formatQuantity(Math.max(...values), HUMIDITY_SPEC.unit);
  return `Humidity chart: lowest ${lowest}, highest ${highest}`;
}

function FlaggedChart({ series }: { series: TimePoint[] }) {
  const points = useMemo(
    () =>
      series.map(point => ({
        ...point,
        color: FLAG_APPEARANCES[classifyHumidity(point.value)].color,
      })),
    [series],
  );
  return (
    <TimeSeriesChart
      label={describeSeries(series)}
      points={points}
      band={STABLE_HUMIDITY_PCT}
    />
  );
}

export function HumidityChart({ filter }: { filter: ClimateFilter }) {
  const seriesQuery = useHumiditySeries(filter);
  return (
    <QueryView query={seriesQuery}>
      {series => series.length > 0 && <FlaggedChart series={series} />}
    </QueryView>
  );
}
