import {
  createNativeFile,
  listDescendants,
  resetFileSystem,
} from '../support/nativeModules/fileSystem';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { deviceFileStore } from '../../services/device/deviceFileStore';
import { devicePhotoPicker } from '../../services/device/devicePhotoPicker';

// The library never rejects: it reports cancellation and errors in the response.
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PICKER_DIRECTORY = '/App Data/tmp';
const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);

async function pickLibraryAsset(overrides: Asset = {}) {
  const uri = createNativeFile(`${PICKER_DIRECTORY}/picked`, PHOTO_BYTES);
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({
    assets: [
      { uri, type: 'image/jpeg', width: 400, height: 300, ...overrides },
    ],
  });
  const result = await devicePhotoPicker.pickPhoto('library');
  if (result.status !== 'picked') {
    throw new Error(`Expected status picked, received ${result.status}`);
  }
  return result.photo;
}

function pickWithCameraResponse(response: ImagePickerResponse) {
  jest.mocked(launchCamera).mockResolvedValueOnce(response);
  return devicePhotoPicker.pickPhoto('camera');
}

beforeEach(resetFileSystem);

test('returns a path under cache/temp and the pixel dimensions', async () => {
  expect(await pickLibraryAsset()).toEqual({
    path: expect.stringMatching(/^cache\/temp\/[\w-]+\.jpg$/),
    width: 400,
    height: 300,
  });
});

test("moves the photo out of the picker's directory", async () => {
  const { path } = await pickLibraryAsset();
  expect(await deviceFileStore.read(path)).toEqual(PHOTO_BYTES);
  expect(listDescendants(PICKER_DIRECTORY)).toEqual([]);
});

test('gives each photo a unique path', async () => {
  const first = await pickLibraryAsset();
  const second = await pickLibraryAsset();
  expect(second.path).not.toBe(first.path);
});

test('keeps the PNG extension', async () => {
  const { path } = await pickLibraryAsset({ type: 'image/png' });
  expect(path).toMatch(/\.png$/);
});

test.each<[string, Asset]>([
  ['a GIF', { type: 'image/gif' }],
  ['an undecodable image', { width: -1, height: -1 }],
])('rejects and deletes %s', async (_title, asset) => {
  await expect(pickLibraryAsset(asset)).rejects.toThrow('Unsupported image');
  expect(listDescendants(PICKER_DIRECTORY)).toEqual([]);
});

test.each<[ImagePickerResponse, string]>([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
])('maps response %j to status %s', async (response, status) => {
  expect(await pickWithCameraResponse(response)).toEqual({ status });
});

test('rejects with the native message for any other error', async () => {
  await expect(
    pickWithCameraResponse({
      errorCode: 'others',
      errorMessage: 'Activity error',
    }),
  ).rejects.toThrow('Activity error');
});

test('rejects a response without assets', async () => {
  await expect(pickWithCameraResponse({ assets: [] })).rejects.toThrow(
    'no asset URI',
  );
});
