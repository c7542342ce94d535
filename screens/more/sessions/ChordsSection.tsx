import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSettings } from '../../../contexts/settings';
import { Button } from '../../../controls/Button';
import { ChordDiagramGrid } from '../../../controls/ChordDiagramGrid';
import { Columns } from '../../../controls/Columns';
import { Section } from '../../../controls/Section';
import { TextInput } from '../../../controls/TextInput';
import { transposeSession } from '../../../model/session';
import { findChordsInText } from '../../../theory/chordText';
import type { SessionSectionProps } from './useSessionAutosave';
import { useSessionTuning } from './useSessionTuning';

// The editor renders on every keystroke, and most keystrokes change no chord.
const MemoizedDiagramGrid = memo(ChordDiagramGrid);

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
          <MemoizedDiagramGrid chords={namedChords} tuning={tuning} />
          <Columns>
            <Button
              label="Transpose down"
              onPress={() => transposeChords(-1)}
            />
            <Button label="Transpose up" onPress={() => transposeChords(1)} />
          </Columns>
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 110 },
});
