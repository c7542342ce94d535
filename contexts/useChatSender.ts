import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import type { ChatMessage, ChatThread } from '../model/chat';
import type { AiMessage } from '../services/AiClient';
import { sendStoredMessage } from '../services/chat/sendStoredMessage';
import { appendUserMessage } from '../services/database/chatQueries';
import { useDatabase } from './database';
import { useServices } from './services';
import { useSettings } from './settings';
import { showWriteErrorToast } from './toast';

/**
 * Sends one message of `thread` at a time. The request lives in the mutation
 * cache, so it finishes after the screen closes and is visible when it reopens.
 */
export function useChatSender(thread: Omit<ChatThread, 'createdAt'>) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { aiClient } = useServices();
  const { installId } = useSettings();
  const threadKey = ['chat', thread.id];
  const requestKey = [...threadKey, 'request'];

  function invalidateChats() {
    return Promise.all([
      queryClient.invalidateQueries({ queryKey: ['chatThreads'] }),
      queryClient.invalidateQueries({ queryKey: ['chatMessages'] }),
    ]);
  }

  // Reads the cache instead of React state, which a double tap can outrun.
  function isIdle(): boolean {
    return queryClient.isMutating({ mutationKey: threadKey }) === 0;
  }

  const request = useMutation({
    mutationKey: requestKey,
    mutationFn: (message: ChatMessage) =>
      sendStoredMessage(
        { aiClient, database, installId, kind: thread.kind },
        message,
      ),
    onSuccess: () =>
      AccessibilityInfo.announceForAccessibility('Reply received'),
    onError: () => AccessibilityInfo.announceForAccessibility('Message failed'),
    onSettled: invalidateChats,
  });

  const insertion = useMutation({
    mutationKey: threadKey,
    mutationFn: (content: AiMessage) =>
      appendUserMessage(database, thread, content),
    onSuccess(message) {
      request.mutate(message);
      return invalidateChats();
    },
    onError: showWriteErrorToast,
  });

  const pendingIds = useMutationState({
    filters: { mutationKey: requestKey, status: 'pending' },
    select: ({ state }) => (state.variables as ChatMessage).id,
  });

  return {
    isBusy: insertion.isPending || pendingIds.length > 0,
    isPending: (message: ChatMessage) => pendingIds.includes(message.id),
    /** Null unless `message` was the last to fail since the screen opened. */
    getError: (message: ChatMessage) =>
      request.variables?.id === message.id ? request.error : null,
    sendMessage(content: AiMessage, onStored: () => void) {
      if (isIdle()) {
        insertion.mutate(content, { onSuccess: onStored });
      }
    },
    retryMessage(message: ChatMessage) {
      if (isIdle()) {
        request.mutate(message);
      }
    },
  };
}

export type ChatSender = ReturnType<typeof useChatSender>;
