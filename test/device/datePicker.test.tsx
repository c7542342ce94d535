import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform, View } from 'react-native';
import type {
  DatePickerProps,
  WheelDialogProps,
} from '../../services/DatePicker';
import { DeviceDatePicker } from '../../services/device/DeviceDatePicker';

const CHOSEN_DATE = new Date('2026-02-14T12:00:00Z');
const MAXIMUM_DATE = new Date('2026-04-01T12:00:00Z');

function FakeWheelDialog({ onConfirm, onCancel, children }: WheelDialogProps) {
  return (
    <View>
      {children}
      <Button title="Cancel" onPress={onCancel} />
      <Button title="Choose" onPress={onConfirm} />
    </View>
  );
}

function renderPicker(mode: DatePickerProps['mode'] = 'date') {
  const props: DatePickerProps = {
    title: 'Measured on',
    mode,
    value: new Date('2026-03-01T12:00:00Z'),
    maximumDate: MAXIMUM_DATE,
    colorScheme: 'dark',
    WheelDialog: FakeWheelDialog,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<DeviceDatePicker {...props} />);
  return props;
}

describe('on iOS', () => {
  function setWheelDate(date: Date) {
    fireEvent(screen.getByTestId('date-wheel'), 'change', {
      nativeEvent: { timestamp: date.getTime(), utcOffset: 0 },
    });
  }

  test('the wheel is limited to maximumDate', () => {
    renderPicker();
    expect(screen.getByTestId('date-wheel')).toHaveProp(
      'maximumDate',
      MAXIMUM_DATE.getTime(),
    );
  });

  test('confirming reports the wheel date', () => {
    const { onConfirm } = renderPicker();
    setWheelDate(CHOSEN_DATE);
    fireEvent.press(screen.getByText('Choose'));
    expect(onConfirm).toHaveBeenCalledWith(CHOSEN_DATE);
  });

  test('canceling discards the wheel date', () => {
    const { onConfirm, onCancel } = renderPicker();
    setWheelDate(CHOSEN_DATE);
    fireEvent.press(screen.getByText('Cancel'));
    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const openDialog = jest.fn();

  beforeEach(() => {
    openDialog.mockClear();
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(openDialog);
  });

  afterEach(() => jest.restoreAllMocks());

  function getDialogOptions() {
    return openDialog.mock.lastCall[0];
  }

  function confirmDialog(date: Date) {
    const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
    getDialogOptions().onValueChange({ nativeEvent }, date);
  }

  test('date mode confirms after one dialog', () => {
    const { onConfirm } = renderPicker();
    confirmDialog(CHOSEN_DATE);
    expect(onConfirm).toHaveBeenCalledWith(CHOSEN_DATE);
  });

  test('datetime mode opens the time dialog on the chosen date', () => {
    renderPicker('datetime');
    confirmDialog(CHOSEN_DATE);
    expect(getDialogOptions()).toMatchObject({
      mode: 'time',
      value: CHOSEN_DATE,
    });
  });

  test('a time after maximumDate is clamped', () => {
    const { onConfirm } = renderPicker('datetime');
    confirmDialog(MAXIMUM_DATE);
    confirmDialog(new Date('2026-04-01T15:00:00Z'));
    expect(onConfirm).toHaveBeenCalledWith(MAXIMUM_DATE);
  });

  test.each(['onDismiss', 'onError'])('%s cancels', callbackName => {
    const { onCancel } = renderPicker();
    getDialogOptions()[callbackName]();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('a re-render does not reopen the dialog', () => {
    const props = renderPicker();
    screen.rerender(<DeviceDatePicker {...props} onCancel={jest.fn()} />);
    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});
