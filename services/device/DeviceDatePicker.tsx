import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { min as getEarliestDate } from 'date-fns/min';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DatePickerProps } from '../DatePicker';

function IosDatePicker({
  title,
  mode,
  value,
  maximumDate,
  colorScheme,
  WheelDialog,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [wheelDate, setWheelDate] = useState(value);
  return (
    <WheelDialog
      title={title}
      onConfirm={() => onConfirm(wheelDate)}
      onCancel={onCancel}
    >
      <DateTimePicker
        testID="date-wheel"
        display="spinner"
        mode={mode}
        value={wheelDate}
        maximumDate={maximumDate}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => setWheelDate(date)}
        style={styles.wheel}
      />
    </WheelDialog>
  );
}

/** Android has no combined dialog, so `datetime` opens one for each part. */
function AndroidDatePicker({
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  function openDialog(dialogMode: 'date' | 'time', initialDate: Date) {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: initialDate,
      maximumDate,
      onValueChange(_event, date) {
        if (mode === 'datetime' && dialogMode === 'date') {
          openDialog('time', date);
        } else {
          // The time dialog ignores `maximumDate`.
          onConfirm(getEarliestDate([date, maximumDate]));
        }
      },
      onDismiss: onCancel,
      onError: onCancel,
    });
  }

  const openDateDialog = useEffectEvent(() => openDialog('date', value));
  useEffect(() => openDateDialog(), []);
  return null;
}

export function DeviceDatePicker(props: DatePickerProps) {
  return Platform.OS === 'ios' ? (
    <IosDatePicker {...props} />
  ) : (
    <AndroidDatePicker {...props} />
  );
}

const styles = StyleSheet.create({
  // The native view sets its own width.
  wheel: { alignSelf: 'center' },
});
