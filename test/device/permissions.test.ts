import { Platform } from 'react-native';
import * as nativePermissions from 'react-native-permissions';
import { devicePermissions } from '../../services/device/devicePermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const library = jest.mocked(nativePermissions);

beforeEach(() => {
  jest.clearAllMocks();
});

describe.each(['check', 'request'] as const)('%s', method => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ] as const)('maps native status %s to %s', async (nativeStatus, expected) => {
    library[method].mockResolvedValueOnce(nativeStatus);
    expect(await devicePermissions[method]('microphone')).toBe(expected);
  });

  test.each([
    ['microphone', 'ios', 'ios.permission.MICROPHONE'],
    ['camera', 'ios', 'ios.permission.CAMERA'],
    ['microphone', 'android', 'android.permission.RECORD_AUDIO'],
    ['camera', 'android', 'android.permission.CAMERA'],
  ] as const)('identifies %s on %s as %s', async (kind, platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await devicePermissions[method](kind);
    expect(library[method]).toHaveBeenCalledWith(expected);
  });
});

test('check does not prompt for a requestable permission', async () => {
  library.check.mockResolvedValueOnce('denied');
  await devicePermissions.check('camera');
  expect(library.request).not.toHaveBeenCalled();
});

test("openSettings opens the application's settings page", async () => {
  await devicePermissions.openSettings();
  expect(library.openSettings).toHaveBeenCalledWith('application');
});
