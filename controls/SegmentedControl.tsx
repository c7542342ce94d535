import { Button } from './Button';
import { Columns } from './Columns';
import type { SelectProps } from './Option';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SelectProps<Value>) {
  return (
    <Columns role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Button
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          type={option.value === value ? 'primary' : 'outline'}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Columns>
  );
}
