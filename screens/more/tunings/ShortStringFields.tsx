import type { FieldBinding } from '../../../contexts/useDraft';
import { createIntegerOptions } from '../../../controls/Option';
import { PickerField } from '../../../controls/PickerField';
import { MAX_START_FRET, type TuningForm } from '../../../model/tuning';

const BANJO_START_FRET = 5;
const START_FRET_OPTIONS = createIntegerOptions(1, MAX_START_FRET);

interface ShortStringFieldsProps extends FieldBinding<
  TuningForm['shortString']
> {
  stringCount: number;
}

export function ShortStringFields({
  stringCount,
  value,
  onChange,
}: ShortStringFieldsProps) {
  const stringOptions = createIntegerOptions(
    0,
    stringCount - 1,
    index => `String ${stringCount - index}`,
  );

  function selectString(stringIndex: number | null) {
    const startFret = value?.startFret ?? BANJO_START_FRET;
    onChange(stringIndex === null ? null : { stringIndex, startFret });
  }

  return (
    <>
      <PickerField
        label="Short string"
        hint="Like a banjo’s fifth"
        options={[{ value: null, label: 'None' }, ...stringOptions]}
        value={value?.stringIndex ?? null}
        onChange={selectString}
      />
      {value && (
        <PickerField
          label="Starts at fret"
          options={START_FRET_OPTIONS}
          value={value.startFret}
          onChange={startFret => onChange({ ...value, startFret })}
        />
      )}
    </>
  );
}
