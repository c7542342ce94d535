import { StyleSheet } from 'react-native';
import type { DelaySource } from '../../../audio/lockIn/take';
import { Text } from '../../../controls/Text';
import { useIsCompactHeight } from '../../../controls/useIsCompactHeight';
import { WriteErrorNotice } from '../../../controls/WriteErrorNotice';
import {
  computePocketPercent,
  type LockInSession,
} from '../../../model/lockInSession';
import { DELAY_SOURCE_LABELS } from '../../../text/lockIn';
import { spacing } from '../../../theme';
import { getScoreColor } from './takeAppearance';
import { TakeStatistics } from './TakeStatistics';

const HISTOGRAM_HEIGHT = 144;
const COMPACT_HISTOGRAM_HEIGHT = 80;

interface TakeSummaryProps {
  session: LockInSession;
  delaySource: DelaySource;
  /** Null unless saving `session` failed. */
  saveError: unknown;
  onRetrySave(): void;
}

export function TakeSummary({
  session,
  delaySource,
  saveError,
  onRetrySave,
}: TakeSummaryProps) {
  const pocketPercent = computePocketPercent(session);
  const histogramHeight = useIsCompactHeight()
    ? COMPACT_HISTOGRAM_HEIGHT
    : HISTOGRAM_HEIGHT;
  return (
    <>
      {saveError !== null && (
        <WriteErrorNotice
          title="This take isn’t saved yet"
          error={saveError}
          onRetry={onRetrySave}
        />
      )}
      <Text
        variant="display"
        color={getScoreColor(pocketPercent)}
        align="center"
        style={styles.score}
      >
        {`${pocketPercent}%`}
      </Text>
      <TakeStatistics session={session} histogramHeight={histogramHeight} />
      <Text variant="caption" color="dim" align="center">
        {DELAY_SOURCE_LABELS[delaySource]}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  score: { marginBottom: -spacing.lg },
});
