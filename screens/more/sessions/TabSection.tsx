import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSettings } from '../../../contexts/settings';
import { Button } from '../../../controls/Button';
import { Section } from '../../../controls/Section';
import { Text } from '../../../controls/Text';
import { TextInput } from '../../../controls/TextInput';
import { appendStaff } from '../../../model/session';
import { spacing } from '../../../theme';
import type { SessionSectionProps } from './useSessionAutosave';
import { useSessionTuning } from './useSessionTuning';

// The default iOS keyboard replaces "--" with a dash.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'ascii-capable' : 'default';

export function TabSection({ session, onChange }: SessionSectionProps) {
  const { accidentals } = useSettings();
  const tuning = useSessionTuning(session.instrumentId);
  return (
    <Section title="Tab">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fill}
      >
        <View style={styles.fill}>
          {/* An input always wraps, so this hidden copy makes it wider than its longest line. */}
          <Text aria-hidden variant="mono" style={styles.sizingText}>
            {session.tab}
          </Text>
          <TextInput
            multiline
            label="Tab"
            placeholder="E|--0--3--5--|"
            variant="mono"
            keyboardType={KEYBOARD_TYPE}
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            scrollEnabled={false}
            value={session.tab}
            onChange={tab => onChange({ tab })}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </ScrollView>
      <Button
        icon="plus"
        label="Add empty staff"
        onPress={() =>
          onChange({ tab: appendStaff(session.tab, tuning, accidentals) })
        }
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  sizingText: { minHeight: 110, padding: spacing.xl, opacity: 0 },
});
