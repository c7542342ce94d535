/**
 * A path relative to one of the app's two storage roots. Absolute paths are
 * never stored, because the iOS container path changes between app updates.
 * Names must not contain `:`, which Android's file module parses as a URI scheme.
 */
export type FilePath = `${'documents' | 'cache'}/${string}`;

/** Methods that write create missing parent directories. */
export interface FileStore {
  /** Resolves with the size in bytes, or null if the file does not exist. */
  getSize(path: FilePath): Promise<number | null>;
  /** Resolves with a URI for images and audio, or null if the file does not exist. */
  getUri(path: FilePath): Promise<string | null>;
  /** Resolves with the names of the files in `directory`; none if it does not exist. */
  listFiles(directory: FilePath): Promise<string[]>;
  /** Reads the whole file, or up to `range.length` bytes from `range.offset`. */
  read(
    path: FilePath,
    range?: { offset: number; length: number },
  ): Promise<Uint8Array>;
  write(path: FilePath, bytes: Uint8Array): Promise<void>;
  append(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** `destination` must not exist. */
  copy(source: FilePath, destination: FilePath): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: FilePath): Promise<void>;
}
