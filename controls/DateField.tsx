import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useServices } from '../contexts/services';
import { useAppColorScheme } from '../contexts/theme';
import type { FieldBinding } from '../contexts/useDraft';
import type { DatePickerProps } from '../services/DatePicker';
import { formatDate, formatDateTime } from '../text/formatDate';
import { Field, useInputBoxStyle } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { WheelDialog } from './WheelDialog';

interface DateFieldProps extends FieldBinding<number> {
  label: string;
  mode: DatePickerProps['mode'];
}

/** Selects a past date or time. The value is in epoch milliseconds. */
export function DateField({
  label,
  mode,
  value,
  onChange,
  error,
}: DateFieldProps) {
  const { DatePicker } = useServices();
  const colorScheme = useAppColorScheme();
  const boxStyle = useInputBoxStyle(error);
  const [isOpen, setIsOpen] = useState(false);
  const text = mode === 'date' ? formatDate(value) : formatDateTime(value);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date: Date) {
    setIsOpen(false);
    onChange(date.getTime());
  }

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        style={[boxStyle, styles.box]}
        onPress={openPicker}
      >
        <Text variant="button">{text}</Text>
        <Icon name="calendar" color="dim" />
      </Touchable>
      {isOpen && (
        <DatePicker
          title={label}
          mode={mode}
          value={new Date(value)}
          maximumDate={new Date()}
          colorScheme={colorScheme}
          WheelDialog={WheelDialog}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
