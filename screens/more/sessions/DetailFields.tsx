import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../controls/Button';
import { Columns } from '../../../controls/Columns';
import { PickerField } from '../../../controls/PickerField';
import { TextField } from '../../../controls/TextField';
import { formatKey, KEYS } from '../../../theory/keys';
import { TempoField } from './TempoField';
import type { SessionSectionProps } from './useSessionAutosave';

const KEY_OPTIONS = [
  { value: null, label: 'None' },
  ...KEYS.map(key => ({ value: key, label: formatKey(key) })),
];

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
      <Columns>
        <PickerField
          label="Key"
          options={KEY_OPTIONS}
          value={session.key}
          onChange={key => onChange({ key })}
        />
        <TempoField value={tempo} onChange={bpm => onChange({ tempo: bpm })} />
      </Columns>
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
