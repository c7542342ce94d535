import { unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../DocumentPicker';
import type { FilePath } from '../FileStore';
import { moveToTempDirectory } from './deviceFileStore';
import { getParentDirectory, parseFileUri } from './filePaths';

async function importDocument(uri: string): Promise<FilePath> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Failed to copy the picked document: ${copy.copyError}`);
  }
  try {
    return await moveToTempDirectory(copy.localUri, 'tmp');
  } finally {
    // keepLocalCopy creates one directory per call and never removes it.
    await unlink(getParentDirectory(parseFileUri(copy.localUri)));
  }
}

function isCancellationError(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No type filter: document providers report different MIME types for a zip.
      const [document] = await pick({ mode: 'import' });
      return await importDocument(document.uri);
    } catch (error) {
      if (isCancellationError(error)) {
        return null;
      }
      throw error;
    }
  },
};
