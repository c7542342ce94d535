import { StyleSheet, View } from 'react-native';
import type { GuideStep } from '../../../assets/guides/Guide';
import { usePalette } from '../../../contexts/theme';
import { Row } from '../../../controls/Row';
import { Text } from '../../../controls/Text';
import type { InstrumentKind } from '../../../model/setupRanges';
import { sizes, spacing } from '../../../theme';
import { FIGURES } from './figures';
import { StepLinks } from './StepLinks';

interface StepViewProps {
  step: GuideStep;
  stepNumber: number;
  kind: InstrumentKind;
}

export function StepView({ step, stepNumber, kind }: StepViewProps) {
  const palette = usePalette();
  const Figure = step.figure && FIGURES[step.figure];
  return (
    <View style={styles.step}>
      <Row
        accessible
        role="heading"
        aria-label={`Step ${stepNumber}: ${step.title}`}
      >
        <View style={[styles.badge, { backgroundColor: palette.accent }]}>
          <Text variant="meter" color="ground">
            {stepNumber}
          </Text>
        </View>
        <Text variant="label">{step.title}</Text>
      </Row>
      <Text>{step.text}</Text>
      {Figure && (
        <View style={[styles.figure, { backgroundColor: palette.panel }]}>
          <Figure kind={kind} />
        </View>
      )}
      <StepLinks links={step.links} relatedGuide={step.relatedGuide} />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.sm, paddingVertical: spacing.sm },
  figure: { padding: spacing.sm, borderRadius: sizes.borderRadius },
  badge: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.borderRadius,
  },
});
