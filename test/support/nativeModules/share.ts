import { NativeModules } from 'react-native';

/** The native half of react-native-share. Import it before the adapter. */
export const nativeShare = { getConstants: () => ({}), open: jest.fn() };

NativeModules.RNShare = nativeShare;
