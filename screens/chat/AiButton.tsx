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
  /** Splits each text over two lines, so that three buttons fit in one row. */
  isNarrow?: boolean;
  onPress(): void;
}

const LAST_SPACE_PATTERN = / (?=\S+$)/;

/** A button for an AI action. While the AI is unavailable, it says why and never calls `onPress`. */
export function AiButton({ label, isNarrow, ...props }: AiButtonProps) {
  const palette = usePalette();
  const unavailability = useAiUnavailability();

  function wrapText(text: string): string {
    return isNarrow ? text.replace(LAST_SPACE_PATTERN, '\n') : text;
  }

  if (!unavailability) {
    return <Button label={wrapText(label)} aria-label={label} {...props} />;
  }
  const { title, cause, advice } = unavailability;
  return (
    <Touchable
      aria-label={[label, title, cause].filter(Boolean).join(', ')}
      style={[styles.unavailable, { borderColor: palette.line }]}
      onPress={() => showToast('error', advice)}
    >
      <Text variant="button" color="dim" align="center">
        {wrapText(label)}
      </Text>
      <Text variant="caption" color="caution" align="center">
        {wrapText(title)}
      </Text>
      {cause ? (
        <Text variant="caption" color="dim" align="center">
          {wrapText(cause)}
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
