import { StyleSheet } from 'react-native';
import { usePalette } from '../../contexts/theme';
import { showToast } from '../../contexts/toast';
import { useAiUnavailability } from '../../contexts/useAiUnavailability';
import { Button } from '../../controls/Button';
import type { IconName } from '../../controls/Icon';
import { Text } from '../../controls/Text';
import { Touchable } from '../../controls/Touchable';
import { sizes, spacing } from '../../theme';

interface AiButtonProps {
  label: string;
  icon?: IconName;
  disabled?: boolean;
  onPress(): void;
}

/** A button for an AI action. While the AI is unavailable, it says why and never calls `onPress`. */
export function AiButton(props: AiButtonProps) {
  const palette = usePalette();
  const unavailability = useAiUnavailability();
  if (!unavailability) {
    return <Button {...props} />;
  }
  const { title, cause, advice } = unavailability;
  const singleLineLabel = props.label.replace('\n', ' ');
  return (
    <Touchable
      aria-label={[singleLineLabel, title, cause].filter(Boolean).join(', ')}
      style={[styles.unavailable, { borderColor: palette.line }]}
      onPress={() => showToast('error', advice)}
    >
      <Text variant="button" color="dim" align="center">
        {singleLineLabel}
      </Text>
      <Text variant="caption" color="caution" align="center">
        {title}
      </Text>
      {cause ? (
        <Text variant="caption" color="dim" align="center">
          {cause}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  unavailable: {
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: sizes.borderWidth,
    borderRadius: sizes.borderRadius,
  },
});
