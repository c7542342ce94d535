import { resetFileSystem } from '../support/nativeModules/fileSystem';
import { deviceFileStore as files } from '../../services/device/deviceFileStore';

const PATH = 'documents/clips/take.wav';
const BYTES = Uint8Array.of(0, 1, 127, 128, 255);

beforeEach(async () => {
  resetFileSystem();
  await files.write(PATH, BYTES);
});

test('read returns the written bytes', async () => {
  expect(await files.read(PATH)).toEqual(BYTES);
});

test('read rejects for a missing file', async () => {
  await expect(files.read('cache/clips/take.wav')).rejects.toThrow('ENOENT');
});

test.each([
  ['inside the file', { offset: 1, length: 2 }, [1, 127]],
  ['that crosses end of file', { offset: 3, length: 10 }, [128, 255]],
  ['that starts at end of file', { offset: 5, length: 10 }, []],
  ['of length 0', { offset: 1, length: 0 }, []],
])('read returns a range %s', async (_title, range, expected) => {
  expect(await files.read(PATH, range)).toEqual(Uint8Array.from(expected));
});

test('write replaces the contents with only the bytes of a subarray', async () => {
  await files.write(PATH, BYTES.subarray(1, 3));
  expect(await files.read(PATH)).toEqual(Uint8Array.of(1, 127));
});

test('append creates a missing file and then extends it', async () => {
  await files.append('cache/export/backup.zip', Uint8Array.of(1));
  await files.append('cache/export/backup.zip', Uint8Array.of(2, 3));
  expect(await files.read('cache/export/backup.zip')).toEqual(
    Uint8Array.of(1, 2, 3),
  );
});

test('copy creates the destination directory', async () => {
  await files.copy(PATH, 'cache/export/take.wav');
  expect(await files.read('cache/export/take.wav')).toEqual(BYTES);
});

test('getSize returns the byte count', async () => {
  expect(await files.getSize(PATH)).toBe(5);
});

test('getUri returns a percent-encoded file URI', async () => {
  expect(await files.getUri(PATH)).toBe(
    'file:///App%20Data/Documents/clips/take.wav',
  );
});

test.each(['getSize', 'getUri'] as const)(
  '%s returns null for a missing file',
  async method => {
    expect(await files[method]('documents/missing.wav')).toBeNull();
  },
);

test('listFiles omits subdirectories', async () => {
  await files.write('documents/clips/old/first.wav', BYTES);
  expect(await files.listFiles('documents/clips')).toEqual(['take.wav']);
});

test('listFiles returns no names for a missing directory', async () => {
  expect(await files.listFiles('documents/missing')).toEqual([]);
});

test('remove deletes a directory tree', async () => {
  await files.remove('documents/clips');
  expect(await files.getSize(PATH)).toBeNull();
});

test('remove accepts a missing path', async () => {
  await expect(files.remove('documents/missing')).resolves.toBeUndefined();
});
