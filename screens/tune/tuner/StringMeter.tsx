import { StyleSheet } from 'react-native';
import {
  formatOffsetLabel,
  getOffsetColor,
} from '../../../controls/offsetAppearance';
import { Text } from '../../../controls/Text';
import { Touchable } from '../../../controls/Touchable';
import { getMeterCents } from '../../../model/tuner/tunerSelectors';
import { formatSigned, NO_VALUE } from '../../../text/formatNumber';
import { spacing } from '../../../theme';
import { MeterGauge } from './MeterGauge';
import type { StringCellProps } from './StringGrid';
import { useTuner, useTunerValue } from './tunerContext';

export function StringMeter({ target, stringIndex }: StringCellProps) {
  const tuner = useTuner();
  const cents = useTunerValue(state => getMeterCents(state, stringIndex));
  return (
    <Touchable
      aria-label={formatOffsetLabel(target.note, cents)}
      accessibilityHint="Tunes this string alone in Single"
      style={styles.meter}
      onPress={() => tuner.toggleLock(stringIndex)}
    >
      <MeterGauge cents={cents} />
      <Text variant="meter" align="center" style={styles.note}>
        {target.note}
      </Text>
      <Text
        variant="meter"
        align="center"
        color={getOffsetColor(cents)}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {cents === null
          ? NO_VALUE
          : formatSigned(cents, Number.isInteger(cents) ? 0 : 1)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1 },
  note: { marginTop: spacing.sm },
});
