import NativeDatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../DatePicker';

export function DeviceDatePicker({
  value,
  colorScheme,
  ...pickerProps
}: DatePickerProps) {
  return (
    <NativeDatePicker
      modal
      open
      date={value}
      theme={colorScheme}
      {...pickerProps}
    />
  );
}
