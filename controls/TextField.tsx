import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export function TextField({ hint, ...props }: TextInputProps & FieldProps) {
  return (
    <Field label={props.label} hint={hint} error={props.error}>
      <TextInput {...props} />
    </Field>
  );
}
