import { StyleSheet } from 'react-native';
import type { DelaySource } from '../../../audio/lockIn/take';
import { Button } from '../../../controls/Button';
import { Notice } from '../../../controls/Notice';
import { Text } from '../../../controls/Text';
import {
  computePocketPercent,
  type LockInSession,
} from '../../../model/lockInSession';
import { DELAY_SOURCE_LABELS } from '../../../text/lockIn';
import { spacing } from '../../../theme';
import { getScoreColor } from './takeAppearance';
import { TakeStatistics } from './TakeStatistics';

const HISTOGRAM_HEIGHT = 160;

interface TakeSummaryProps {
  session: LockInSession;
  delaySource: DelaySource;
  hasSaveFailed: boolean;
  onRetrySave(): void;
}

export function TakeSummary({
  session,
  delaySource,
  hasSaveFailed,
  onRetrySave,
}: TakeSummaryProps) {
  const pocketPercent = computePocketPercent(session);
  return (
    <>
      {hasSaveFailed && (
        <Notice type="error" title="This take isn’t saved yet">
          <Button label="Save again" onPress={onRetrySave} />
        </Notice>
      )}
      <Text
        variant="display"
        color={getScoreColor(pocketPercent)}
        align="center"
        style={styles.score}
      >
        {`${pocketPercent}%`}
      </Text>
      <TakeStatistics session={session} histogramHeight={HISTOGRAM_HEIGHT} />
      <Text variant="caption" color="dim" align="center">
        {DELAY_SOURCE_LABELS[delaySource]}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  score: { marginBottom: -spacing.lg },
});
