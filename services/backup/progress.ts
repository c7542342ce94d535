import type { Manifest } from './format';

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

// The weight of one record is 1.
const MEDIA_FILE_WEIGHT = 200;

export function createProgressCounter(
  { recordCounts, mediaFileNames }: Manifest,
  onProgress: ProgressListener,
) {
  const totalWeight = Object.values(recordCounts).reduce(
    (sum, recordCount) => sum + recordCount,
    mediaFileNames.length * MEDIA_FILE_WEIGHT,
  );
  let completedWeight = 0;

  function addWeight(weight: number) {
    completedWeight += weight;
    onProgress(completedWeight / totalWeight);
  }

  return {
    addRecords: addWeight,
    addMediaFile: () => addWeight(MEDIA_FILE_WEIGHT),
  };
}
