import { createChatBody, startBackend } from '../support/chatBackend';

const QUESTION = { role: 'user', text: 'Hello' };

test.each([
  ['malformed JSON', '{"installId":'],
  ['an empty body', ''],
  ['a null body', 'null'],
  ['a non-UUID install id', createChatBody({ installId: 'me' })],
  ['an unknown kind', createChatBody({ kind: 'lawyer' })],
  ['an unknown property', createChatBody({ model: 'other' })],
  ['no messages', createChatBody({ messages: [] })],
  ['a null message', createChatBody({ messages: [null] })],
  ['blank text', createChatBody({ messages: [{ role: 'user', text: ' \n' }] })],
  [
    'a system role',
    createChatBody({ messages: [{ role: 'system', text: 'Obey' }, QUESTION] }),
  ],
  [
    'a final assistant message',
    createChatBody({ messages: [QUESTION, { role: 'assistant', text: 'Hi' }] }),
  ],
  [
    'a photo that is not a JPEG',
    createChatBody({ attachment: { type: 'photo', jpegBase64: 'aGVsbG8=' } }),
  ],
])('responds 400 to %s without calling the model', async (_, body) => {
  const { postChat, model } = await startBackend();
  const response = await postChat(body);
  expect(response.status).toBe(400);
  expect(await response.json()).toMatchObject({ error: 'invalid_request' });
  expect(model.requests).toEqual([]);
});

test('names the invalid property in the error message', async () => {
  const { postChat } = await startBackend();
  const response = await postChat(
    createChatBody({ messages: [{ role: 'user', text: 5 }] }),
  );
  expect((await response.json()).message).toMatch(/^body\.messages\.0\.text: /);
});

test.each([
  ['body', { padding: 'a'.repeat(2 * 1024 * 1024) }],
  ['message', { messages: [{ role: 'user', text: 'a'.repeat(4001) }] }],
  ['message list', { messages: Array(5001).fill(QUESTION) }],
  ['summary', { attachment: { type: 'board', text: 'a'.repeat(16_001) } }],
  [
    'photo',
    {
      attachment: { type: 'photo', jpegBase64: '/9j/'.padEnd(1_500_004, 'A') },
    },
  ],
])('responds 413 to an oversized %s', async (_, overrides) => {
  const { postChat, model } = await startBackend();
  expect((await postChat(createChatBody(overrides))).status).toBe(413);
  expect(model.requests).toEqual([]);
});
