import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../../contexts/settings';
import type { FieldBinding } from '../../../contexts/useDraft';
import { Columns } from '../../../controls/Columns';
import { Field, useInputBoxStyle } from '../../../controls/Field';
import { createIntegerOptions } from '../../../controls/Option';
import { PickerTrigger } from '../../../controls/PickerTrigger';
import { Row } from '../../../controls/Row';
import { Text } from '../../../controls/Text';
import {
  formatPitchClass,
  midiToNote,
  noteToMidi,
} from '../../../theory/notes';
import { SEMITONES_PER_OCTAVE, toPitchClass } from '../../../theory/pitch';

const OCTAVE_OPTIONS = createIntegerOptions(0, 6);
const C0_MIDI = 12;

function buildNote(pitchClass: number, octave: number): string {
  return midiToNote(C0_MIDI + octave * SEMITONES_PER_OCTAVE + pitchClass);
}

function StringNoteRow({
  stringNumber,
  value,
  onChange,
}: FieldBinding<string> & { stringNumber: number }) {
  const { accidentals } = useSettings();
  const boxStyle = useInputBoxStyle(undefined);
  const midi = noteToMidi(value);
  const pitchClass = toPitchClass(midi);
  const octave = Math.floor((midi - C0_MIDI) / SEMITONES_PER_OCTAVE);
  return (
    <Row>
      <Text aria-hidden color="dim" align="center" style={styles.number}>
        {stringNumber}
      </Text>
      <View style={styles.pickers}>
        <Columns>
          <PickerTrigger
            label={`String ${stringNumber} note`}
            options={createIntegerOptions(0, SEMITONES_PER_OCTAVE - 1, option =>
              formatPitchClass(option, accidentals),
            )}
            value={pitchClass}
            onChange={option => onChange(buildNote(option, octave))}
            style={boxStyle}
          />
          <PickerTrigger
            label={`String ${stringNumber} octave`}
            options={OCTAVE_OPTIONS}
            value={octave}
            onChange={option => onChange(buildNote(pitchClass, option))}
            style={boxStyle}
          />
        </Columns>
      </View>
    </Row>
  );
}

/** Players number strings from the treble side, so the first row has the highest number. */
export function StringNotesField({
  value: notes,
  onChange,
  error,
}: FieldBinding<string[]>) {
  function replaceNote(stringIndex: number, replacement: string) {
    onChange(
      notes.map((note, index) => (index === stringIndex ? replacement : note)),
    );
  }

  return (
    <Field label="Note and octave" hint="Bass side first" error={error}>
      {notes.map((note, index) => (
        <StringNoteRow
          key={index}
          stringNumber={notes.length - index}
          value={note}
          onChange={replacement => replaceNote(index, replacement)}
        />
      ))}
    </Field>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 40 },
  pickers: { flex: 1 },
});
