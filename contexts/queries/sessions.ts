import { searchSessions } from '../../services/database/sessions';
import { updateSession } from '../../services/sessionWrites';
import {
  useDatabaseMutation,
  usePagedQuery,
  useRecord,
  useRemoveRecord,
} from './records';

export function useSessionSearch(query: string) {
  return usePagedQuery(
    ['sessions', 'search', query],
    ({ sql }, page) => searchSessions(sql, query, page),
    { keepsPreviousData: true },
  );
}

export function useSession(sessionId: string) {
  return useRecord('sessions', sessionId);
}

export function useUpdateSession() {
  return useDatabaseMutation(['sessions'], updateSession);
}

export function useRemoveSession() {
  return useRemoveRecord('sessions');
}
