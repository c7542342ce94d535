import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { FilePath, FileStore } from '../../services/FileStore';
import { assertDiskNotFull } from '../simulation';

const store = createStore('strumwright-files', 'files');

function findBlob(path: FilePath) {
  return get<Blob>(path, store);
}

async function readBlob(path: FilePath): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) {
    throw new Error(`ENOENT: no file at ${path}`);
  }
  return blob;
}

export async function writeBlob(path: FilePath, blob: Blob): Promise<void> {
  assertDiskNotFull();
  await set(path, blob, store);
}

async function listDescendants(directory: FilePath): Promise<string[]> {
  const paths = await keys<string>(store);
  return paths.filter(path => path.startsWith(`${directory}/`));
}

export const browserFileStore: FileStore = {
  async getSize(path) {
    return (await findBlob(path))?.size ?? null;
  },
  async getUri(path) {
    const blob = await findBlob(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async listFiles(directory) {
    const paths = await listDescendants(directory);
    return paths
      .map(path => path.slice(directory.length + 1))
      .filter(name => !name.includes('/'));
  },
  async read(path, range) {
    const blob = await readBlob(path);
    const part = range
      ? blob.slice(range.offset, range.offset + range.length)
      : blob;
    return new Uint8Array(await part.arrayBuffer());
  },
  write(path, bytes) {
    return writeBlob(path, new Blob([bytes.slice()]));
  },
  async append(path, bytes) {
    await writeBlob(
      path,
      new Blob([(await findBlob(path)) ?? '', bytes.slice()]),
    );
  },
  async copy(source, destination) {
    await writeBlob(destination, await readBlob(source));
  },
  async remove(path) {
    await delMany([path, ...(await listDescendants(path))], store);
  },
};
