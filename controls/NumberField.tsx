import { Platform, type KeyboardTypeOptions } from 'react-native';
import { formatQuantity, formatRange } from '../text/formatNumber';
import { parseNumber } from '../text/parseNumber';
import type { NumberSpec } from '../text/units';
import { Field } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

// Neither decimal pad has a minus sign or a slash. Android's `numeric` adds only the minus sign.
function selectKeyboardType(spec: NumberSpec): KeyboardTypeOptions {
  if (spec.min >= 0 && !spec.fractionUnit) {
    return 'decimal-pad';
  }
  if (Platform.OS === 'ios') {
    return 'numbers-and-punctuation';
  }
  return spec.fractionUnit ? 'default' : 'numeric';
}

/** The value is the typed text. Parse it with `createInputSchema` and the same `spec`. */
export function NumberField({
  spec,
  ...props
}: TextInputProps & { spec: NumberSpec }) {
  const parsed = parseNumber(props.value, spec);
  return (
    <Field label={props.label} hint={formatRange(spec)} error={props.error}>
      <TextInput
        keyboardType={selectKeyboardType(spec)}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={32}
        {...props}
      />
      {parsed.status === 'valid' && parsed.unit !== spec.unit && (
        <Text variant="caption" color="dim">
          = {formatQuantity(parsed.value, spec.unit)}
        </Text>
      )}
    </Field>
  );
}
