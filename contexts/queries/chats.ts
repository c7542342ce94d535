import type { ChatKind } from '../../model/chatRequest';
import {
  listNewestMessages,
  listThreadOverviews,
} from '../../services/database/chatQueries';
import { usePagedQuery, useRemoveRecord } from './records';

export function useThreadOverviews(kind: ChatKind) {
  return usePagedQuery(['chatThreads', 'overviews', kind], (database, page) =>
    listThreadOverviews(database, kind, page),
  );
}

/** Newest first. */
export function useChatMessages(threadId: string) {
  return usePagedQuery(['chatMessages', 'pages', threadId], (database, page) =>
    listNewestMessages(database, threadId, page),
  );
}

export function useRemoveThread() {
  return useRemoveRecord('chatThreads');
}
