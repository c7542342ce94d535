import { once } from 'node:events';
import { sendCompletion, type ModelHandler } from '../../dev/mockModel';
import { MAX_REPLY_LENGTH } from '../../model/chatRequest';
import { createChatBody, startBackend } from '../support/chatBackend';

test.each<[string, number, string, ModelHandler]>([
  ['status 401', 502, 'model_error', response => response.writeHead(401).end()],
  ['status 500', 502, 'model_error', response => response.writeHead(500).end()],
  ['status 429', 503, 'model_busy', response => response.writeHead(429).end()],
  ['status 503', 503, 'model_busy', response => response.writeHead(503).end()],
  ['truncated JSON', 502, 'model_error', response => response.end('{"choices')],
  ['a reset', 502, 'model_unreachable', response => response.destroy()],
  [
    'a redirect',
    502,
    'model_error',
    response => response.writeHead(307, { Location: '/other' }).end(),
  ],
  [
    'an oversized body',
    502,
    'model_error',
    response => sendCompletion(response, 'a'.repeat(2 * 1024 * 1024)),
  ],
  [
    'no choices',
    502,
    'model_empty_reply',
    response => response.end('{"choices":[]}'),
  ],
  [
    'null content',
    502,
    'model_empty_reply',
    response => sendCompletion(response, null),
  ],
  [
    'blank content',
    502,
    'model_empty_reply',
    response => sendCompletion(response, ' \n'),
  ],
])(
  'maps %s from the model to %i %s without retrying',
  async (_, status, error, handleModelRequest) => {
    const { postChat, model } = await startBackend({ handleModelRequest });
    const response = await postChat();
    expect(response.status).toBe(status);
    expect(await response.json()).toMatchObject({ error });
    expect(model.requests).toHaveLength(1);
  },
);

test.each<[string, ModelHandler]>([
  ['headers', () => {}],
  ['body', response => response.write('{"choices":')],
])(
  'responds 504 when the model stalls on its %s',
  async (_, handleModelRequest) => {
    const { postChat } = await startBackend({
      environment: { MODEL_TIMEOUT_MS: '300' },
      handleModelRequest,
    });
    expect((await postChat()).status).toBe(504);
  },
);

test('aborts the model request when the client disconnects', async () => {
  const controller = new AbortController();
  let modelConnectionClosed: Promise<unknown> | undefined;
  const { postChat, logLines } = await startBackend({
    handleModelRequest(response) {
      modelConnectionClosed = once(response, 'close');
      controller.abort();
    },
  });
  await expect(
    postChat(createChatBody(), { signal: controller.signal }),
  ).rejects.toMatchObject({ name: 'AbortError' });
  await modelConnectionClosed;
  expect(logLines.join()).toContain('client_closed');
});

test('truncates a reply from a model that ignores max_tokens', async () => {
  const { postChat } = await startBackend({
    handleModelRequest: response =>
      sendCompletion(response, 'a'.repeat(50_000)),
  });
  const { text } = await (await postChat()).json();
  expect(text).toHaveLength(MAX_REPLY_LENGTH);
});

test('appends an ellipsis to a reply that reached max_tokens', async () => {
  const { postChat } = await startBackend({
    handleModelRequest: response => sendCompletion(response, 'Try a', 'length'),
  });
  expect(await (await postChat()).json()).toEqual({ text: 'Try a…' });
});
