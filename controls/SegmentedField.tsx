import { Field } from './Field';
import type { SelectProps } from './Option';
import { SegmentedControl } from './SegmentedControl';

export function SegmentedField<Value>(props: SelectProps<Value>) {
  return (
    <Field label={props.label}>
      <SegmentedControl {...props} />
    </Field>
  );
}
