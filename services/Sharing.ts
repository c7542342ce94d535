import type { FilePath } from './FileStore';

/** Both methods resolve when the share sheet closes, also if it was cancelled. */
export interface Sharing {
  shareText(title: string, text: string): Promise<void>;
  /**
   * `path` must be under `cache/`, the only root that Android's file provider exposes.
   * Keep the file afterwards: on Android this resolves before the receiving app reads it.
   */
  shareFile(path: FilePath, mimeType: string): Promise<void>;
}
