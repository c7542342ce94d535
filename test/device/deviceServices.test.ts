import '../support/nativeModules/documentPicker';
import '../support/nativeModules/fileSystem';
import '../support/nativeModules/share';
import { createDeviceServices } from '../../services/device/deviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-audio-api', () =>
  require('react-native-audio-api/mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-device-info', () => ({ getVersion: () => '2.3.4' }));

// These have no functions, so calling one while the services are created throws.
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));

test('appVersion is the version of the native build', () => {
  expect(createDeviceServices(null).appVersion).toBe('2.3.4');
});

test.each([
  [null, false],
  ['http://127.0.0.1:8787', true],
])(
  'chatBackendUrl %s sets aiClient.isConfigured to %s',
  (chatBackendUrl, expected) => {
    expect(createDeviceServices(chatBackendUrl).aiClient.isConfigured).toBe(
      expected,
    );
  },
);

test('keyValueStore reads the values that an earlier instance wrote', async () => {
  await createDeviceServices(null).keyValueStore.setMany({ a4Hz: '442' });
  const { keyValueStore } = createDeviceServices(null);
  expect(await keyValueStore.getMany(['a4Hz', 'missing'])).toEqual({
    a4Hz: '442',
    missing: null,
  });
});
