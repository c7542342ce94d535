import type { ChatMessage, ChatThread } from '../../model/chat';
import type { ChatKind } from '../../model/chatRequest';
import { createId } from '../../model/createId';
import type { AiMessage } from '../AiClient';
import { chatMessagesTable, chatThreadsTable } from './chats';
import type { DataAccess, Database } from './Database';
import { decodeRow } from './Table';

interface ThreadOverview extends ChatThread {
  firstText: string;
  /** The name of the board or instrument, or null if it was deleted. */
  contextName: string | null;
  hasFailedMessage: boolean;
}

export async function listThreadOverviews(
  { sql }: DataAccess,
  kind: ChatKind,
  page: { limit: number; offset: number },
): Promise<ThreadOverview[]> {
  const contextTable = kind === 'rig' ? 'boards' : 'instruments';
  const rows = await sql.execute(
    `SELECT *,
      (SELECT text FROM chatMessages WHERE threadId = chatThreads.id
        AND role = 'user' ORDER BY turnIndex LIMIT 1) AS firstText,
      (SELECT name FROM ${contextTable} WHERE id = contextId) AS contextName,
      EXISTS (SELECT 1 FROM chatMessages WHERE threadId = chatThreads.id
        AND status = 'failed') AS hasFailedMessage
    FROM chatThreads WHERE kind = ?
    ORDER BY ${chatThreadsTable.orderBy} LIMIT ? OFFSET ?`,
    [kind, page.limit, page.offset],
  );
  return rows.map(row => ({
    ...decodeRow(chatThreadsTable, row),
    firstText: String(row.firstText ?? ''),
    contextName: row.contextName === null ? null : String(row.contextName),
    hasFailedMessage: row.hasFailedMessage === 1,
  }));
}

export async function listNewestMessages(
  { sql }: DataAccess,
  threadId: string,
  page: { limit: number; offset: number },
): Promise<ChatMessage[]> {
  // Ascending role puts 'assistant' before 'user'.
  const rows = await sql.execute(
    `SELECT * FROM chatMessages WHERE threadId = ?
    ORDER BY turnIndex DESC, role LIMIT ? OFFSET ?`,
    [threadId, page.limit, page.offset],
  );
  return rows.map(row => decodeRow(chatMessagesTable, row));
}

/** Stores a user message as `failed`, and creates its thread if it is the first. */
export function appendUserMessage(
  database: Database,
  thread: Omit<ChatThread, 'createdAt'>,
  content: AiMessage,
): Promise<ChatMessage> {
  return database.runTransaction(async transaction => {
    const sentAt = Date.now();
    const turnIndex = await transaction.chatMessages.count({
      threadId: thread.id,
      role: 'user',
    });
    if (turnIndex === 0) {
      await transaction.chatThreads.save({ ...thread, createdAt: sentAt });
    }
    const message: ChatMessage = {
      ...content,
      id: createId(),
      threadId: thread.id,
      turnIndex,
      role: 'user',
      sentAt,
      status: 'failed',
    };
    await transaction.chatMessages.save(message);
    return message;
  });
}

/** Stores the reply and marks its message `sent`, unless that was deleted or answered meanwhile. */
export function saveReply(
  database: Database,
  messageId: string,
  text: string,
): Promise<void> {
  return database.runTransaction(async ({ chatMessages }) => {
    const message = await chatMessages.get(messageId);
    if (message?.status !== 'failed') {
      return;
    }
    const sentMessage: ChatMessage = { ...message, status: 'sent' };
    await chatMessages.save(sentMessage);
    await chatMessages.save({
      ...sentMessage,
      id: createId(),
      role: 'assistant',
      text,
      attachment: null,
      sentAt: Date.now(),
    });
  });
}
