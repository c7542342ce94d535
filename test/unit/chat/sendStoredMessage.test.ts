import type { ChatMessage } from '../../../model/chat';
import { sendStoredMessage } from '../../../services/chat/sendStoredMessage';
import { appendUserMessage } from '../../../services/database/chatQueries';
import { createTestDatabase } from '../../support/testDatabase';

const THREAD = { id: 'thread', kind: 'rig', contextId: null } as const;

async function createChat() {
  const database = await createTestDatabase();
  const aiClient = {
    isConfigured: true,
    send: jest.fn(async (_thread, { text }) => `Re: ${text}`),
  };
  return {
    aiClient,
    database,
    storeMessage: (text: string, id: string = THREAD.id) =>
      appendUserMessage(
        database,
        { ...THREAD, id },
        { text, attachment: null },
      ),
    sendMessage: (message: ChatMessage) =>
      sendStoredMessage(
        { aiClient, database, installId: 'install', kind: 'rig' },
        message,
      ),
    listTexts: async () =>
      (await database.chatMessages.list()).map(message => message.text),
  };
}

test('the history holds only the answered turns of the same thread', async () => {
  const { aiClient, storeMessage, sendMessage } = await createChat();
  await sendMessage(await storeMessage('Unrelated', 'other-thread'));
  await sendMessage(await storeMessage('A'));
  await storeMessage('Failed');
  await sendMessage(await storeMessage('B'));
  expect(aiClient.send.mock.lastCall?.[0].history).toEqual([
    { role: 'user', text: 'A' },
    { role: 'assistant', text: 'Re: A' },
  ]);
});

test('a retry after later turns repeats the original request', async () => {
  const { aiClient, storeMessage, sendMessage } = await createChat();
  const message = await storeMessage('A');
  aiClient.send.mockRejectedValueOnce(new Error('Network error'));
  await expect(sendMessage(message)).rejects.toThrow('Network error');
  await sendMessage(await storeMessage('B'));
  await sendMessage(message);
  expect(aiClient.send.mock.calls[2]).toEqual(aiClient.send.mock.calls[0]);
});

test('a late reply is ordered directly after its message', async () => {
  const { storeMessage, sendMessage, listTexts } = await createChat();
  const message = await storeMessage('A');
  await sendMessage(await storeMessage('B'));
  await sendMessage(message);
  expect(await listTexts()).toEqual(['A', 'Re: A', 'B', 'Re: B']);
});

test('concurrent sends of one message store one reply', async () => {
  const { storeMessage, sendMessage, listTexts } = await createChat();
  const message = await storeMessage('A');
  await Promise.all([sendMessage(message), sendMessage(message)]);
  expect(await listTexts()).toEqual(['A', 'Re: A']);
});

test('a reply is discarded if its thread was deleted during the request', async () => {
  const { aiClient, database, storeMessage, sendMessage, listTexts } =
    await createChat();
  aiClient.send.mockImplementationOnce(async () => {
    await database.chatThreads.remove(THREAD.id);
    return 'Reply';
  });
  await sendMessage(await storeMessage('A'));
  expect(await listTexts()).toEqual([]);
});
