import { Zip, ZipPassThrough } from 'fflate';
import type { FilePath, FileStore } from '../FileStore';
import {
  BackupError,
  MAX_ARCHIVE_BYTES,
  MAX_ENTRY_BYTES,
  MAX_ENTRY_COUNT,
} from './format';

/** Appends each entry to the file at `path` as it is added. Enforces the reader's limits. */
export function createZipWriter(files: FileStore, path: FilePath) {
  const pendingChunks: Uint8Array[] = [];
  let byteCount = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
    byteCount += chunk.length;
  });

  async function flushChunks() {
    if (byteCount > MAX_ARCHIVE_BYTES) {
      throw new BackupError('overLimit');
    }
    for (const chunk of pendingChunks.splice(0)) {
      await files.append(path, chunk);
    }
  }

  return {
    async addEntry(name: string, bytes: Uint8Array) {
      entryCount++;
      if (entryCount > MAX_ENTRY_COUNT || bytes.length > MAX_ENTRY_BYTES) {
        throw new BackupError('overLimit');
      }
      // Entries are stored: media dominates the size and barely compresses.
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
      await flushChunks();
    },
    async close() {
      zip.end();
      await flushChunks();
    },
  };
}
