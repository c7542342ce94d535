import { strFromU8 } from 'fflate';
import { z } from 'zod';
import { parseJson } from '../../text/parseJson';
import type { StoredRecord } from '../database/Table';
import { TABLE_NAMES, TABLES, type TableName } from '../database/tables';
import type { FilePath, FileStore } from '../FileStore';
import {
  BackupError,
  FORMAT_VERSION,
  getMediaEntryName,
  getPageEntryName,
  MANIFEST_ENTRY_NAME,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
} from './format';
import { openZipReader, type ZipReader } from './zipReader';

type ReadEntry = ZipReader['readEntry'];
type PageListener = (
  tableName: TableName,
  records: StoredRecord[],
) => Promise<void>;

export interface Backup {
  manifest: Manifest;
  /** Passes each validated page to `onPage`, parent tables first. */
  scanRecords(onPage: PageListener): Promise<void>;
  readMedia(fileName: string): Promise<Uint8Array>;
}

const ABSOLUTE_PATH = /^([/\\]|[a-z]:)/i;

function isUnsafePath(entryName: string): boolean {
  return (
    ABSOLUTE_PATH.test(entryName) || entryName.split(/[/\\]/).includes('..')
  );
}

/** A backup that was extracted and compressed again has one enclosing directory. */
function findRootPrefix(entryNames: string[]): string {
  const manifestName = entryNames.find(
    name => name.split('/').at(-1) === MANIFEST_ENTRY_NAME,
  );
  if (manifestName === undefined) {
    throw new BackupError('foreign');
  }
  return manifestName.slice(0, -MANIFEST_ENTRY_NAME.length);
}

function parseManifest(bytes: Uint8Array): Manifest {
  const json = parseJson(strFromU8(bytes));
  const header = manifestHeaderSchema.safeParse(json);
  if (!header.success) {
    throw new BackupError('foreign');
  }
  if (header.data.formatVersion > FORMAT_VERSION) {
    throw new BackupError('newer');
  }
  return validateJson(manifestSchema, json);
}

function validateJson<Output>(
  schema: z.ZodType<Output>,
  json: unknown,
): Output {
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new BackupError('corrupt');
  }
  return result.data;
}

async function scanRecords(
  readEntry: ReadEntry,
  manifest: Manifest,
  onPage?: PageListener,
) {
  for (const tableName of TABLE_NAMES) {
    const pageSchema = z.array(TABLES[tableName].schema);
    let remainingCount = manifest.recordCounts[tableName] ?? 0;
    for (let pageIndex = 0; remainingCount > 0; pageIndex++) {
      const bytes = await readEntry(getPageEntryName(tableName, pageIndex));
      const records = validateJson(pageSchema, parseJson(strFromU8(bytes)));
      await onPage?.(tableName, records);
      remainingCount -= records.length;
    }
  }
}

/** Validates the archive, its manifest and every record. Rejects with a BackupError. */
export async function openBackup(
  files: FileStore,
  path: FilePath,
): Promise<Backup> {
  const zip = await openZipReader(files, path);
  if (zip.entryNames.some(isUnsafePath)) {
    throw new BackupError('unsafePath');
  }
  const rootPrefix = findRootPrefix(zip.entryNames);
  const readEntry: ReadEntry = name => zip.readEntry(rootPrefix + name);
  const manifest = parseManifest(await readEntry(MANIFEST_ENTRY_NAME));
  await scanRecords(readEntry, manifest);
  return {
    manifest,
    scanRecords: onPage => scanRecords(readEntry, manifest, onPage),
    readMedia: fileName => readEntry(getMediaEntryName(fileName)),
  };
}
