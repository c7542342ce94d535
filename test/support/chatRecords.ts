import type { ChatMessage, ChatThread } from '../../model/chat';

export const RIG_THREAD: ChatThread = {
  id: 'thread',
  kind: 'rig',
  contextId: null,
  createdAt: 1,
};

/** A message of RIG_THREAD. An even `index` is a user message and an odd one its reply. */
export function buildChatMessage(index: number, text: string): ChatMessage {
  return {
    id: `message-${index}`,
    threadId: RIG_THREAD.id,
    turnIndex: Math.floor(index / 2),
    role: index % 2 === 0 ? 'user' : 'assistant',
    text,
    attachment: null,
    sentAt: 1,
    status: 'sent',
  };
}
