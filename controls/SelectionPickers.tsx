import { useNavigation } from '@react-navigation/native';
import { useSelection } from '../contexts/useSelection';
import { PickerTrigger } from './PickerTrigger';
import { createTuningOptions } from './tuningOptions';

const NO_INSTRUMENT = { value: 'none', label: 'No instrument' };
const ADD_INSTRUMENT = { value: 'add', label: 'Add an instrument…' };

export function InstrumentPicker() {
  const navigation = useNavigation();
  const { instrument, instruments, selectInstrument } = useSelection();
  const options = instrument
    ? instruments.map(({ id, name }) => ({ value: id, label: name }))
    : [NO_INSTRUMENT];

  function selectOption(value: string) {
    if (value === ADD_INSTRUMENT.value) {
      navigation.navigate('InstrumentEditor', {});
    } else {
      selectInstrument(value);
    }
  }

  return (
    <PickerTrigger
      icon="guitar-electric"
      label="Instrument"
      options={[...options, ADD_INSTRUMENT]}
      value={instrument?.id ?? NO_INSTRUMENT.value}
      displayText={instrument?.name ?? 'Instrument'}
      onChange={selectOption}
    />
  );
}

export function TuningPicker() {
  const { tuning, compatibleTunings, selectTuning } = useSelection();
  return (
    <PickerTrigger
      icon="music-accidental-sharp"
      label="Tuning"
      options={createTuningOptions(compatibleTunings)}
      value={tuning.id}
      displayText={tuning.name}
      onChange={selectTuning}
    />
  );
}
