import { getNameKey, type ChordReading } from '../audio/chord/chordReading';
import type { ChordUpdate } from '../audio/chord/chordTracker';

export type RecentChord = Extract<ChordReading, { kind: 'chord' }>;

export const MAX_RECENT_CHORD_COUNT = 8;

/**
 * Appends a stable chord, oldest first. A chord that rings on or is strummed
 * again replaces its own entry, whichever bass string the strum catches.
 */
export function updateRecentChords(
  recentChords: RecentChord[],
  { reading, isStable }: ChordUpdate,
): RecentChord[] {
  if (!isStable || reading.kind !== 'chord') {
    return recentChords;
  }
  const last = recentChords.at(-1);
  const isRepeat = last && getNameKey(last) === getNameKey(reading);
  const earlier = isRepeat ? recentChords.slice(0, -1) : recentChords;
  return [...earlier, reading].slice(-MAX_RECENT_CHORD_COUNT);
}
