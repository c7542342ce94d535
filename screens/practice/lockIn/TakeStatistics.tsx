import { computeStandardDeviation } from '../../../audio/statistics';
import { Columns } from '../../../controls/Columns';
import { StatTile } from '../../../controls/StatTile';
import { Text } from '../../../controls/Text';
import type { LockInSession } from '../../../model/lockInSession';
import {
  formatNumber,
  formatSigned,
  NO_VALUE,
} from '../../../text/formatNumber';
import {
  formatIgnoredCount,
  formatOffsetDirection,
  formatPocketCount,
} from '../../../text/lockIn';
import { OffsetHistogram } from './OffsetHistogram';

function formatSpread(offsetsMs: readonly number[]): string {
  return offsetsMs.length < 2
    ? NO_VALUE
    : `±${formatNumber(computeStandardDeviation(offsetsMs))} ms`;
}

interface TakeStatisticsProps {
  session: LockInSession;
  histogramHeight: number;
}

export function TakeStatistics({
  session,
  histogramHeight,
}: TakeStatisticsProps) {
  const { hits, inPocket, meanOffsetMs, offsetsMs, ignoredCount } = session;
  return (
    <>
      <Text color="dim" align="center">
        {formatPocketCount(inPocket, hits)}
      </Text>
      <OffsetHistogram offsetsMs={offsetsMs} height={histogramHeight} />
      <Columns>
        <StatTile
          value={`${formatSigned(meanOffsetMs, 1)} ms`}
          caption={formatOffsetDirection(meanOffsetMs)}
        />
        <StatTile value={formatSpread(offsetsMs)} caption="spread" />
      </Columns>
      <Text variant="caption" color="dim" align="center">
        {formatIgnoredCount(ignoredCount)}
      </Text>
    </>
  );
}
