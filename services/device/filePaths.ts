import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import type { FilePath } from '../FileStore';

export function resolveAbsolutePath(path: FilePath): string {
  const [root, ...segments] = path.split('/');
  const rootDirectory =
    root === 'documents' ? DocumentDirectoryPath : CachesDirectoryPath;
  return [rootDirectory, ...segments].join('/');
}

export function resolveFileUri(path: FilePath): string {
  const segments = resolveAbsolutePath(path).split('/');
  return `file://${segments.map(encodeURIComponent).join('/')}`;
}

/** Returns the absolute path of a percent-encoded `file://` URI. */
export function parseFileUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function getParentDirectory(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}
