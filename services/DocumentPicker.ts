import type { FilePath } from './FileStore';

export interface DocumentPicker {
  /** Resolves with a copy of the chosen file under `cache/temp/`, or null if cancelled. */
  pickDocument(): Promise<FilePath | null>;
}
