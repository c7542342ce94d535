import { NativeModules } from 'react-native';

/** The native half of @react-native-documents/picker. Import it before the adapter. */
export const nativeDocumentPicker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
};

NativeModules.RNDocumentPicker = nativeDocumentPicker;
