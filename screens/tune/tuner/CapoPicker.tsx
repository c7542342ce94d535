import { StyleSheet } from 'react-native';
import { useSettings, useUpdateSettings } from '../../../contexts/settings';
import { createIntegerOptions } from '../../../controls/Option';
import { PickerTrigger } from '../../../controls/PickerTrigger';
import { MAX_CAPO_FRET } from '../../../model/settings';

const CAPO_OPTIONS = createIntegerOptions(0, MAX_CAPO_FRET, fret =>
  fret === 0 ? 'No capo' : `Capo ${fret}`,
);

export function CapoPicker() {
  const { capoFret } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <PickerTrigger
      label="Capo"
      options={CAPO_OPTIONS}
      value={capoFret}
      displayText={capoFret === 0 ? 'Capo' : undefined}
      style={styles.picker}
      onChange={fret => updateSettings({ capoFret: fret })}
    />
  );
}

const styles = StyleSheet.create({
  picker: { maxWidth: 124 },
});
