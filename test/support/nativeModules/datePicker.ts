import { NativeModules } from 'react-native';

type OpenPickerArguments = [
  props: object,
  onConfirm: (result: { timestamp: number }) => void,
  onCancel: () => void,
];

/** The iOS half of react-native-date-picker. Import it before the adapter. */
export const nativeDatePicker = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  openPicker: jest.fn<void, OpenPickerArguments>(),
};

NativeModules.RNDatePicker = nativeDatePicker;
