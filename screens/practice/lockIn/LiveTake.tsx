import { StyleSheet, View } from 'react-native';
import { Text } from '../../../controls/Text';
import { isInPocket } from '../../../model/lockInSession';
import type { RunningState } from '../../../services/audio/lockInState';
import { formatSigned, NO_VALUE } from '../../../text/formatNumber';
import { formatOffsetDirection, formatPocketCount } from '../../../text/lockIn';
import { spacing, type ColorName } from '../../../theme';
import { OffsetDots } from './OffsetDots';
import { getHitColor } from './takeAppearance';

interface Readout {
  title: string;
  figure: string;
  caption: string;
  color: ColorName;
}

function buildReadout(
  { isCalibration, beat, hits }: RunningState,
  barCount: number,
): Readout {
  const isCountIn = beat === null || beat.barIndex === 0;
  if (isCalibration || isCountIn) {
    return {
      title: isCalibration ? 'Calibrating' : 'Count-in',
      figure: beat && isCountIn ? String(beat.beatIndex + 1) : NO_VALUE,
      caption: isCalibration
        ? 'Hold the earpiece to the microphone'
        : 'Keep the strings quiet',
      color: 'text',
    };
  }
  const title = `Bar ${Math.min(beat.barIndex, barCount)} of ${barCount}`;
  if (hits.length === 0) {
    return {
      title,
      figure: NO_VALUE,
      caption: 'Play on the click',
      color: 'text',
    };
  }
  const { offsetMs } = hits[hits.length - 1];
  return {
    title,
    figure: formatSigned(offsetMs),
    caption: isInPocket(offsetMs)
      ? 'ms · in the pocket'
      : `ms ${formatOffsetDirection(offsetMs)}`,
    color: getHitColor(offsetMs),
  };
}

interface LiveTakeProps {
  state: RunningState;
  barCount: number;
}

export function LiveTake({ state, barCount }: LiveTakeProps) {
  const { title, figure, caption, color } = buildReadout(state, barCount);
  const offsetsMs = state.hits.map(hit => hit.offsetMs);
  return (
    <View style={styles.container}>
      <View>
        <Text variant="label" color="dim" align="center">
          {title}
        </Text>
        <Text variant="display" color={color} align="center">
          {figure}
        </Text>
        <Text variant="heading" color={color} align="center">
          {caption}
        </Text>
      </View>
      {!state.isCalibration && (
        <>
          <OffsetDots offsetsMs={offsetsMs} />
          <Text color="dim" align="center">
            {offsetsMs.length === 0
              ? 'Each note appears here as a dot'
              : formatPocketCount(
                  offsetsMs.filter(isInPocket).length,
                  offsetsMs.length,
                )}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
});
