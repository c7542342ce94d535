import { nativeDatePicker } from '../support/nativeModules/datePicker';
import { render } from '@testing-library/react-native';
import type { DatePickerProps } from '../../services/DatePicker';
import { DeviceDatePicker } from '../../services/device/DeviceDatePicker';

function renderPicker() {
  const props: DatePickerProps = {
    title: 'Measured on',
    mode: 'date',
    value: new Date('2026-03-01T12:00:00Z'),
    maximumDate: new Date('2026-04-01T12:00:00Z'),
    colorScheme: 'dark',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  nativeDatePicker.openPicker.mockClear();
  render(<DeviceDatePicker {...props} />);
  const [nativeProps, confirmDialog, cancelDialog] =
    nativeDatePicker.openPicker.mock.calls[0];
  return { props, nativeProps, confirmDialog, cancelDialog };
}

test('opens the native dialog on mount', () => {
  expect(renderPicker().nativeProps).toMatchObject({
    title: 'Measured on',
    mode: 'date',
    date: '2026-03-01T12:00:00.000Z',
    maximumDate: '2026-04-01T12:00:00.000Z',
    theme: 'dark',
  });
});

test('calls onConfirm with the chosen date', () => {
  const { props, confirmDialog } = renderPicker();
  const chosenDate = new Date('2026-02-14T12:00:00Z');
  confirmDialog({ timestamp: chosenDate.getTime() });
  expect(props.onConfirm).toHaveBeenCalledWith(chosenDate);
});

test('calls onCancel when the dialog is dismissed', () => {
  const { props, cancelDialog } = renderPicker();
  cancelDialog();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});
