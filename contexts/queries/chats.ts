import type { ChatKind } from '../../model/chatRequest';
import { listThreadOverviews } from '../../services/database/chatQueries';
import { usePagedQuery, useRecords, useRemoveRecord } from './records';

export function useThreadOverviews(kind: ChatKind) {
  return usePagedQuery(['chatThreads', 'overviews', kind], (database, page) =>
    listThreadOverviews(database, kind, page),
  );
}

export function useChatMessages(threadId: string) {
  return useRecords('chatMessages', { where: { threadId } });
}

export function useRemoveThread() {
  return useRemoveRecord('chatThreads');
}
