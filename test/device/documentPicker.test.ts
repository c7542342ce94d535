import { nativeDocumentPicker } from '../support/nativeModules/documentPicker';
import {
  CACHES_DIRECTORY,
  createNativeFile,
  listDescendants,
  resetFileSystem,
} from '../support/nativeModules/fileSystem';
import { deviceDocumentPicker } from '../../services/device/deviceDocumentPicker';
import { deviceFileStore } from '../../services/device/deviceFileStore';

const CONTENT_URI = 'content://documents/42';
const COPY_DIRECTORY = `${CACHES_DIRECTORY}/local-copy`;
const DOCUMENT_BYTES = Uint8Array.of(0x50, 0x4b);

async function copyDocument({ files }: { files: { uri: string }[] }) {
  if (files[0].uri !== CONTENT_URI) {
    return [{ status: 'error', copyError: 'No such document' }];
  }
  const localUri = createNativeFile(`${COPY_DIRECTORY}/copy`, DOCUMENT_BYTES);
  return [{ status: 'success', localUri }];
}

function rejectPickWithCode(code: string) {
  nativeDocumentPicker.pick.mockRejectedValue(
    Object.assign(new Error(code), { code }),
  );
}

beforeEach(() => {
  resetFileSystem();
  nativeDocumentPicker.pick.mockResolvedValue([{ uri: CONTENT_URI }]);
  nativeDocumentPicker.keepLocalCopy.mockImplementation(copyDocument);
});

test('copies the chosen document to cache/temp', async () => {
  const path = await deviceDocumentPicker.pickDocument();
  expect(path).toMatch(/^cache\/temp\//);
  expect(await deviceFileStore.read(path!)).toEqual(DOCUMENT_BYTES);
});

test('removes the directory that keepLocalCopy created', async () => {
  await deviceDocumentPicker.pickDocument();
  expect(listDescendants(CACHES_DIRECTORY)).not.toContain(COPY_DIRECTORY);
});

test('resolves with null on cancellation', async () => {
  rejectPickWithCode('OPERATION_CANCELED');
  expect(await deviceDocumentPicker.pickDocument()).toBeNull();
});

test('rethrows any other picker error', async () => {
  rejectPickWithCode('ASYNC_OP_IN_PROGRESS');
  await expect(deviceDocumentPicker.pickDocument()).rejects.toThrow(
    'ASYNC_OP_IN_PROGRESS',
  );
});

test('rejects when keepLocalCopy resolves with an error status', async () => {
  nativeDocumentPicker.pick.mockResolvedValue([{ uri: 'content://deleted' }]);
  await expect(deviceDocumentPicker.pickDocument()).rejects.toThrow(
    'No such document',
  );
});
