// fflate's streaming Unzip is not used: it verifies no checksum, and it finds the end
// of a streamed entry by searching for a signature that audio data can also contain.
// Field offsets are those of the ZIP specification, sections 4.3.7, 4.3.12 and 4.3.16.
import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';
import type { FilePath, FileStore } from '../FileStore';
import { BackupError, MAX_ARCHIVE_BYTES, MAX_ENTRY_BYTES } from './format';

const LOCAL_HEADER = { signature: 'PK\x03\x04', size: 30 };
const DIRECTORY_HEADER_SIZE = 46;
const END_RECORD = { signature: 'PK\x05\x06', size: 22 };
const MAX_COMMENT_SIZE = 0xffff;
const METHOD_DEFLATE = 8;

interface ZipEntry {
  name: string;
  isDeflated: boolean;
  crc: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

export interface ZipReader {
  entryNames: string[];
  /** Rejects if the entry is missing or fails its checksum. */
  readEntry(name: string): Promise<Uint8Array>;
}

type ReadRange = (offset: number, length: number) => Promise<Uint8Array>;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function decodeLatin1(bytes: Uint8Array): string {
  return strFromU8(bytes, true);
}

function computeCrc(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc;
}

async function readDirectory(
  readRange: ReadRange,
  fileSize: number,
): Promise<Uint8Array> {
  if (
    decodeLatin1(await readRange(0, LOCAL_HEADER.signature.length)) !==
    LOCAL_HEADER.signature
  ) {
    throw new BackupError('foreign');
  }
  const tailSize = Math.min(fileSize, END_RECORD.size + MAX_COMMENT_SIZE);
  const tail = await readRange(fileSize - tailSize, tailSize);
  const endOffset = decodeLatin1(tail).lastIndexOf(
    END_RECORD.signature,
    tailSize - END_RECORD.size,
  );
  if (endOffset < 0) {
    throw new BackupError('truncated');
  }
  const endRecord = createView(tail.subarray(endOffset));
  const directorySize = endRecord.getUint32(12, true);
  const directoryOffset = endRecord.getUint32(16, true);
  if (
    directorySize > MAX_ENTRY_BYTES ||
    directoryOffset + directorySize > fileSize
  ) {
    throw new BackupError('corrupt');
  }
  return readRange(directoryOffset, directorySize);
}

function parseDirectory(directory: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset + DIRECTORY_HEADER_SIZE <= directory.length) {
    const header = createView(directory.subarray(offset));
    const nameStart = offset + DIRECTORY_HEADER_SIZE;
    const nameEnd = nameStart + header.getUint16(28, true);
    entries.push({
      name: decodeLatin1(directory.subarray(nameStart, nameEnd)),
      isDeflated: header.getUint16(10, true) === METHOD_DEFLATE,
      crc: header.getInt32(16, true),
      compressedSize: header.getUint32(20, true),
      size: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    });
    const extraSize = header.getUint16(30, true);
    const commentSize = header.getUint16(32, true);
    offset = nameEnd + extraSize + commentSize;
  }
  return entries;
}

function assertWithinLimits(entries: ZipEntry[]): void {
  const totalSize = entries.reduce((sum, { size }) => sum + size, 0);
  const hasOversizedEntry = entries.some(
    ({ size, compressedSize }) =>
      Math.max(size, compressedSize) > MAX_ENTRY_BYTES,
  );
  if (totalSize > MAX_ARCHIVE_BYTES || hasOversizedEntry) {
    throw new BackupError('overLimit');
  }
}

async function extractEntry(
  readRange: ReadRange,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const header = createView(
    await readRange(entry.headerOffset, LOCAL_HEADER.size),
  );
  const nameSize = header.getUint16(26, true);
  const extraSize = header.getUint16(28, true);
  const dataOffset =
    entry.headerOffset + LOCAL_HEADER.size + nameSize + extraSize;
  const data = await readRange(dataOffset, entry.compressedSize);
  // A fixed output buffer bounds memory if the declared size is false.
  return entry.isDeflated
    ? inflateSync(data, { out: new Uint8Array(entry.size) })
    : data;
}

/** Reads the central directory. Entries are then read one at a time, on demand. */
export async function openZipReader(
  files: FileStore,
  path: FilePath,
): Promise<ZipReader> {
  const fileSize = (await files.getSize(path)) ?? 0;
  if (fileSize > MAX_ARCHIVE_BYTES) {
    throw new BackupError('overLimit');
  }
  const readRange: ReadRange = (offset, length) =>
    files.read(path, { offset, length });
  const entries = parseDirectory(await readDirectory(readRange, fileSize));
  assertWithinLimits(entries);
  const entriesByName = new Map(entries.map(entry => [entry.name, entry]));
  return {
    entryNames: [...entriesByName.keys()],
    async readEntry(name) {
      const entry = entriesByName.get(name);
      const bytes =
        entry && (await extractEntry(readRange, entry).catch(() => null));
      if (!bytes || computeCrc(bytes) !== entry.crc) {
        throw new BackupError('corrupt');
      }
      return bytes;
    },
  };
}
