import * as fs from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { strFromU8 } from 'fflate';
import { createId } from '../../model/createId';
import type { FilePath, FileStore } from '../FileStore';
import { getTempPath } from '../media';
import {
  getParentDirectory,
  parseFileUri,
  resolveAbsolutePath,
  resolveFileUri,
} from './filePaths';

// A Hermes built-in that React Native's types omit.
declare function btoa(latin1Text: string): string;

/** Encoding in JavaScript would block the thread for seconds on a long clip. */
function encodeBase64(bytes: Uint8Array): string {
  return btoa(strFromU8(bytes, true));
}

function checkExists(path: FilePath): Promise<boolean> {
  return fs.exists(resolveAbsolutePath(path));
}

/** Creates the parent directories of `path` and resolves with its absolute path. */
async function prepareDestination(path: FilePath): Promise<string> {
  const absolutePath = resolveAbsolutePath(path);
  await fs.mkdir(getParentDirectory(absolutePath));
  return absolutePath;
}

async function readRange(
  absolutePath: string,
  offset: number,
  maxLength: number,
): Promise<Uint8Array> {
  const { size } = await fs.stat(absolutePath);
  const length = Math.min(maxLength, size - offset);
  // Android rejects a read at end of file, and iOS treats length 0 as unlimited.
  if (length <= 0) {
    return new Uint8Array();
  }
  return toByteArray(await fs.read(absolutePath, length, offset, 'base64'));
}

export const deviceFileStore: FileStore = {
  async getSize(path) {
    if (!(await checkExists(path))) {
      return null;
    }
    const { size } = await fs.stat(resolveAbsolutePath(path));
    return size;
  },

  async getUri(path) {
    return (await checkExists(path)) ? resolveFileUri(path) : null;
  },

  async listFiles(directory) {
    if (!(await checkExists(directory))) {
      return [];
    }
    const entries = await fs.readDir(resolveAbsolutePath(directory));
    return entries.filter(entry => entry.isFile()).map(entry => entry.name);
  },

  async read(path, range) {
    const absolutePath = resolveAbsolutePath(path);
    if (range) {
      return readRange(absolutePath, range.offset, range.length);
    }
    return toByteArray(await fs.readFile(absolutePath, 'base64'));
  },

  async write(path, bytes) {
    const absolutePath = await prepareDestination(path);
    await fs.writeFile(absolutePath, encodeBase64(bytes), 'base64');
  },

  async append(path, bytes) {
    const absolutePath = await prepareDestination(path);
    await fs.appendFile(absolutePath, encodeBase64(bytes), 'base64');
  },

  async copy(source, destination) {
    const absoluteDestination = await prepareDestination(destination);
    await fs.copyFile(resolveAbsolutePath(source), absoluteDestination);
  },

  async remove(path) {
    if (await checkExists(path)) {
      await fs.unlink(resolveAbsolutePath(path));
    }
  },
};

/** Moves a file that a native library created to a unique path under `cache/temp/`. */
export async function moveToTempDirectory(
  fileUri: string,
  extension: string,
): Promise<FilePath> {
  const path = getTempPath(`${createId()}.${extension}`);
  await fs.moveFile(parseFileUri(fileUri), await prepareDestination(path));
  return path;
}
