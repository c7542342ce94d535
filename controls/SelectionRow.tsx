import { PickerRow } from './PickerRow';
import { InstrumentPicker, TuningPicker } from './SelectionPickers';

export function SelectionRow() {
  return (
    <PickerRow>
      <InstrumentPicker />
      <TuningPicker />
    </PickerRow>
  );
}
