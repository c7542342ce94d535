import { StyleSheet } from 'react-native';
import { usePalette } from '../../../contexts/theme';
import { Icon } from '../../../controls/Icon';
import {
  formatOffsetLabel,
  getOffsetColor,
  getOffsetIcon,
} from '../../../controls/offsetAppearance';
import { Text } from '../../../controls/Text';
import { Touchable } from '../../../controls/Touchable';
import { getMeterCents } from '../../../model/tuner/tunerSelectors';
import { sizes, spacing } from '../../../theme';
import type { StringCellProps } from './StringGrid';
import { useTuner, useTunerValue } from './tunerContext';

const ICON_SIZE = 12;

/** Shows a string's state in Single, and locks the tuner to it. */
export function StringButton({ target, stringIndex }: StringCellProps) {
  const palette = usePalette();
  const tuner = useTuner();
  const cents = useTunerValue(state => getMeterCents(state, stringIndex));
  const isLocked = useTunerValue(state => state.lockedIndex === stringIndex);
  const isCurrent = useTunerValue(
    state => state.pitch?.stringIndex === stringIndex,
  );
  const color = cents === null ? 'line' : getOffsetColor(cents);
  return (
    <Touchable
      role="switch"
      aria-checked={isLocked}
      aria-label={formatOffsetLabel(target.note, cents)}
      accessibilityHint="Locks the tuner to this string"
      style={[
        styles.button,
        { borderColor: palette[color] },
        isCurrent && { backgroundColor: palette.panel },
        isLocked && {
          backgroundColor: palette.accent,
          borderColor: palette.accent,
        },
      ]}
      onPress={() => tuner.toggleLock(stringIndex)}
    >
      <Text
        variant="meter"
        color={isLocked ? 'ground' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {target.note}
      </Text>
      {isLocked && <Icon name="lock" color="ground" size={ICON_SIZE} />}
      {!isLocked && cents !== null && (
        <Icon name={getOffsetIcon(cents)} color={color} size={ICON_SIZE} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.xs / 2,
    borderWidth: sizes.borderWidth,
    borderRadius: sizes.borderRadius,
  },
});
