import { useMemo } from 'react';
import type { ChartPoint } from '../../../controls/chart/chartOption';
import { TimeSeriesChart } from '../../../controls/chart/TimeSeriesChart';
import { Text } from '../../../controls/Text';
import {
  computePocketPercent,
  type LockInSession,
} from '../../../model/lockInSession';
import { formatCount } from '../../../text/formatNumber';
import { getScoreColor, GOOD_POCKET_PERCENT } from './takeAppearance';

const MAX_POINT_COUNT = 50;
const GOOD_BAND = { min: GOOD_POCKET_PERCENT, max: 100 };

/**
 * Takes come in bursts that would overlap on a time axis, so the points are
 * spaced evenly between the first and last dates, which are the only ones labeled.
 */
function createPoints(oldestFirst: readonly LockInSession[]): ChartPoint[] {
  const lastIndex = oldestFirst.length - 1;
  const firstTimestamp = oldestFirst[0].startedAt;
  const stepMs =
    (oldestFirst[lastIndex].startedAt - firstTimestamp) /
    Math.max(1, lastIndex);
  return oldestFirst.map(computePocketPercent).map((value, index) => ({
    timestamp: firstTimestamp + index * stepMs,
    value,
    color: getScoreColor(value),
  }));
}

/** `sessions` must be newest first and not empty. */
export function ProgressChart({
  sessions,
}: {
  sessions: readonly LockInSession[];
}) {
  const points = useMemo(
    () => createPoints(sessions.slice(0, MAX_POINT_COUNT).reverse()),
    [sessions],
  );
  const takeCountText = formatCount(points.length, 'take');
  const firstPercent = points[0].value;
  const latestPercent = points[points.length - 1].value;
  return (
    <>
      <Text
        variant="caption"
        color="dim"
        align="center"
      >{`% in the pocket, last ${takeCountText}`}</Text>
      <TimeSeriesChart
        label={`Progress over ${takeCountText}: from ${firstPercent}% to ${latestPercent}% in the pocket`}
        points={points}
        band={GOOD_BAND}
      />
    </>
  );
}
