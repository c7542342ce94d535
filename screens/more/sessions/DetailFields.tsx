import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../controls/Button';
import { NumberField } from '../../../controls/NumberField';
import { PickerField } from '../../../controls/PickerField';
import { Row } from '../../../controls/Row';
import { TextField } from '../../../controls/TextField';
import { BPM_SPEC } from '../../../model/tempo';
import { formatNumberInput } from '../../../text/formatNumber';
import { parseNumber } from '../../../text/parseNumber';
import { formatKey, KEYS } from '../../../theory/keys';
import type { SessionSectionProps } from './useSessionAutosave';

const KEY_OPTIONS = [
  { value: null, label: 'None' },
  ...KEYS.map(key => ({ value: key, label: formatKey(key) })),
];

function TempoField({ session, onChange }: SessionSectionProps) {
  const [text, setText] = useState(
    formatNumberInput(session.tempo, BPM_SPEC.unit),
  );
  // "1" on the way to "120" is not an error yet.
  const [isFocused, setIsFocused] = useState(false);
  const parsed = parseNumber(text, BPM_SPEC);

  function changeText(newText: string) {
    setText(newText);
    const result = parseNumber(newText, BPM_SPEC);
    if (result.status !== 'invalid') {
      onChange({ tempo: result.status === 'valid' ? result.value : null });
    }
  }

  return (
    <NumberField
      label="Tempo"
      spec={BPM_SPEC}
      value={text}
      error={
        parsed.status === 'invalid' && !isFocused ? parsed.message : undefined
      }
      onChange={changeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}

export function DetailFields({ session, onChange }: SessionSectionProps) {
  const navigation = useNavigation();
  const { tempo } = session;
  return (
    <>
      <TextField
        label="Title"
        value={session.title}
        onChange={title => onChange({ title })}
      />
      <Row wrap>
        <View style={styles.key}>
          <PickerField
            label="Key"
            options={KEY_OPTIONS}
            value={session.key}
            onChange={key => onChange({ key })}
          />
        </View>
        <View style={styles.tempo}>
          <TempoField session={session} onChange={onChange} />
        </View>
      </Row>
      {tempo !== null && (
        <Button
          icon="metronome"
          label={`Play click at ${tempo} BPM`}
          onPress={() => navigation.navigate('Metronome', { bpm: tempo })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  key: { flexGrow: 1, minWidth: 128 },
  tempo: { flexGrow: 1, maxWidth: '100%' },
});
