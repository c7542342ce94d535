import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../../contexts/theme';
import { Icon } from '../../../controls/Icon';
import { Touchable } from '../../../controls/Touchable';
import { sizes } from '../../../theme';

const REPEAT_INTERVAL_MS = 90;

interface TempoStepperProps {
  icon: 'minus' | 'plus';
  label: string;
  onStep(): void;
}

/** Steps once per press, and repeatedly while held. */
export function TempoStepper({ icon, label, onStep }: TempoStepperProps) {
  const palette = usePalette();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (isHeld) {
      const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isHeld]);

  return (
    <Touchable
      aria-label={label}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, { borderColor: palette.accent }]}
    >
      <Icon name={icon} size={30} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.borderWidth,
    borderRadius: sizes.borderRadius,
  },
});
