import { StyleSheet } from 'react-native';
import type { FieldBinding } from '../../../contexts/useDraft';
import { Field } from '../../../controls/Field';
import { IconButton } from '../../../controls/IconButton';
import { Row } from '../../../controls/Row';
import { Slider } from '../../../controls/Slider';
import { Text } from '../../../controls/Text';
import { A4_SPEC } from '../../../model/settings';
import { formatQuantity, formatRange } from '../../../text/formatNumber';

export function ReferencePitchField({ value, onChange }: FieldBinding<number>) {
  return (
    <Field label="A4 reference" hint={formatRange(A4_SPEC)}>
      <Row style={styles.stepper}>
        <IconButton
          icon="minus"
          label="Lower A4 by 1 Hz"
          disabled={value <= A4_SPEC.min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="figure">{formatQuantity(value, A4_SPEC.unit)}</Text>
        <IconButton
          icon="plus"
          label="Raise A4 by 1 Hz"
          disabled={value >= A4_SPEC.max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
      <Slider
        label="A4 reference"
        spec={A4_SPEC}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: { justifyContent: 'center' },
});
