import { Field, useInputBoxStyle, type FieldProps } from './Field';
import type { SelectProps } from './Option';
import { PickerTrigger } from './PickerTrigger';

export function PickerField<Value>({
  hint,
  error,
  ...props
}: SelectProps<Value> & FieldProps) {
  const boxStyle = useInputBoxStyle(error);
  return (
    <Field label={props.label} hint={hint} error={error}>
      <PickerTrigger {...props} style={boxStyle} />
    </Field>
  );
}
