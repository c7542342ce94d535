import { useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSettings } from '../../../contexts/settings';
import { IconButton } from '../../../controls/IconButton';
import { Row } from '../../../controls/Row';
import { Section } from '../../../controls/Section';
import { Text } from '../../../controls/Text';
import { TextInput } from '../../../controls/TextInput';
import { transposeSession } from '../../../model/session';
import { findChordsInText } from '../../../theory/chordText';
import { ChordShapes } from './ChordShapes';
import type { SessionSectionProps } from './useSessionAutosave';
import { useSessionTuning } from './useSessionTuning';

export function ChordsSection({ session, onChange }: SessionSectionProps) {
  const { accidentals } = useSettings();
  const tuning = useSessionTuning(session.instrumentId);
  const deferredText = useDeferredValue(session.chords);
  const namedChords = useMemo(
    () => findChordsInText(deferredText),
    [deferredText],
  );

  function transposeChords(semitones: number) {
    onChange(transposeSession(session, semitones, accidentals));
  }

  return (
    <Section title="Chords">
      <TextInput
        multiline
        label="Chords"
        placeholder="Am  F  C  G"
        autoCorrect={false}
        scrollEnabled={false}
        value={session.chords}
        onChange={chords => onChange({ chords })}
        style={styles.input}
      />
      {namedChords.length > 0 && (
        <>
          <Row style={styles.stepper}>
            <IconButton
              icon="minus"
              label="Transpose down"
              onPress={() => transposeChords(-1)}
            />
            <Text>Transpose</Text>
            <IconButton
              icon="plus"
              label="Transpose up"
              onPress={() => transposeChords(1)}
            />
          </Row>
          <ChordShapes chords={namedChords} tuning={tuning} />
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 110 },
  stepper: { justifyContent: 'center' },
});
