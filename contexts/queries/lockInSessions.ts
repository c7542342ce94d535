import type { Subdivision } from '../../audio/rhythm/subdivision';
import { useRecordPages, useRemoveRecord, useSaveRecord } from './records';

/** Newest first. A null `subdivision` selects every session. */
export function useLockInSessions(subdivision: Subdivision | null) {
  return useRecordPages(
    'lockInSessions',
    subdivision ? { subdivision } : undefined,
  );
}

export function useSaveLockInSession() {
  return useSaveRecord('lockInSessions');
}

export function useRemoveLockInSession() {
  return useRemoveRecord('lockInSessions');
}
