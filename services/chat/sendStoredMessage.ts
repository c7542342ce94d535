import type { ChatMessage } from '../../model/chat';
import type { ChatKind } from '../../model/chatRequest';
import type { AiClient } from '../AiClient';
import { saveReply } from '../database/chatQueries';
import type { Database } from '../database/Database';

interface SendContext {
  aiClient: AiClient;
  database: Database;
  installId: string;
  kind: ChatKind;
}

/** Sends `message` once, with the answered turns before it, and stores the reply. */
export async function sendStoredMessage(
  { aiClient, database, installId, kind }: SendContext,
  message: ChatMessage,
): Promise<void> {
  const sentMessages = await database.chatMessages.list({
    where: { threadId: message.threadId, status: 'sent' },
  });
  const history = sentMessages
    .filter(({ turnIndex }) => turnIndex < message.turnIndex)
    .map(({ role, text }) => ({ role, text }));
  const reply = await aiClient.send(
    { installId, kind, history },
    { text: message.text, attachment: message.attachment },
  );
  await saveReply(database, message.id, reply);
}
