import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../../contexts/settings';
import { Button } from '../../../controls/Button';
import { Row } from '../../../controls/Row';
import { Text } from '../../../controls/Text';
import type { CoachState } from '../../../model/intonationCoach';
import { getCoachPrompt } from '../../../model/intonationText';
import { spacing } from '../../../theme';

interface CoachStepProps {
  state: CoachState;
  onSkip(): void;
}

export function CoachStep({ state, onSkip }: CoachStepProps) {
  const { accidentals } = useSettings();
  const { title, detail } = getCoachPrompt(state, accidentals);
  return (
    <Row style={styles.step}>
      <View aria-live="polite" style={styles.texts}>
        <Text variant="title">{title}</Text>
        <Text color={state.rejection ? 'caution' : 'dim'}>{detail}</Text>
      </View>
      {state.pendingIndexes.length > 0 && (
        <Button
          label="Skip"
          aria-label="Skip string"
          style={styles.button}
          onPress={onSkip}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Tall enough for the longest prompt, so that the list below does not jump.
  step: { minHeight: 116, gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  button: { paddingHorizontal: spacing.md },
});
