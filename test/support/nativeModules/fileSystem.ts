import { posix } from 'node:path';
import { NativeModules } from 'react-native';

// The space exposes missing percent-encoding or decoding in file URIs.
const DOCUMENTS_DIRECTORY = '/App Data/Documents';
export const CACHES_DIRECTORY = '/App Data/Caches';

const DIRECTORY = 'directory';
const entries = new Map<string, Buffer | typeof DIRECTORY>();

function getEntry(path: string) {
  const entry = entries.get(path);
  if (!entry) {
    throw new Error(`ENOENT: ${path}`);
  }
  return entry;
}

function getFile(path: string): Buffer {
  const entry = getEntry(path);
  if (entry === DIRECTORY) {
    throw new Error(`EISDIR: ${path}`);
  }
  return entry;
}

function setFile(path: string, contents: Buffer) {
  getEntry(posix.dirname(path));
  entries.set(path, contents);
}

function copyFile(source: string, destination: string) {
  if (entries.has(destination)) {
    throw new Error(`EEXIST: ${destination}`);
  }
  setFile(destination, getFile(source));
}

function createDirectory(path: string) {
  for (let current = path; current !== '/'; current = posix.dirname(current)) {
    entries.set(current, DIRECTORY);
  }
}

function getMetadata(path: string) {
  const entry = getEntry(path);
  const name = posix.basename(path);
  return entry === DIRECTORY
    ? { name, type: DIRECTORY, size: 0 }
    : { name, type: 'file', size: entry.length };
}

export function listDescendants(directory: string): string[] {
  return [...entries.keys()].filter(path => path.startsWith(`${directory}/`));
}

/** Creates a file as another native library would, and returns its URI. */
export function createNativeFile(path: string, bytes: Uint8Array): string {
  createDirectory(posix.dirname(path));
  setFile(path, Buffer.from(bytes));
  return `file://${encodeURI(path)}`;
}

export function resetFileSystem() {
  entries.clear();
  createDirectory(DOCUMENTS_DIRECTORY);
  createDirectory(CACHES_DIRECTORY);
}

// The native half of react-native-fs. It rejects whatever either platform rejects.
// Import this file before the adapter, because the library binds the module on load.
NativeModules.ReactNativeFs = {
  getConstants: () => ({
    CachesDirectoryPath: CACHES_DIRECTORY,
    DocumentDirectoryPath: DOCUMENTS_DIRECTORY,
    FileTypeDirectory: DIRECTORY,
    FileTypeRegular: 'file',
  }),
  exists: async (path: string) => entries.has(path),
  stat: async (path: string) => getMetadata(path),
  mkdir: async (path: string) => createDirectory(path),
  readFile: async (path: string) => getFile(path).toString('base64'),

  async readDir(directory: string) {
    getEntry(directory);
    return listDescendants(directory)
      .filter(path => posix.dirname(path) === directory)
      .map(getMetadata);
  },

  async read(path: string, length: number, position: number) {
    const contents = getFile(path);
    if (length === 0 || position >= contents.length) {
      throw new Error(`Non-portable read of ${length} bytes at ${position}`);
    }
    return contents.subarray(position, position + length).toString('base64');
  },

  async writeFile(path: string, base64: string) {
    setFile(path, Buffer.from(base64, 'base64'));
  },

  async appendFile(path: string, base64: string) {
    const existing = entries.has(path) ? getFile(path) : Buffer.alloc(0);
    setFile(path, Buffer.concat([existing, Buffer.from(base64, 'base64')]));
  },

  async copyFile(source: string, destination: string) {
    copyFile(source, destination);
  },

  async moveFile(source: string, destination: string) {
    copyFile(source, destination);
    entries.delete(source);
  },

  async unlink(path: string) {
    getEntry(path);
    [path, ...listDescendants(path)].forEach(entry => entries.delete(entry));
  },
};
