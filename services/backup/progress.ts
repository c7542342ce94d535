import { RECORDS_PER_PAGE, type Manifest } from './format';

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export function countPages(recordCount = 0): number {
  return Math.ceil(recordCount / RECORDS_PER_PAGE);
}

/** Returns a function to call after each record page and each media file. */
export function createProgressCounter(
  { recordCounts, mediaFileNames }: Manifest,
  onProgress: ProgressListener,
): () => void {
  const pageCount = Object.values(recordCounts).reduce(
    (sum, recordCount) => sum + countPages(recordCount),
    0,
  );
  let completedCount = 0;
  return function advanceProgress() {
    completedCount++;
    onProgress(completedCount / (pageCount + mediaFileNames.length));
  };
}
