import type { AiMessage, AiThread } from '../../services/AiClient';
import { createHttpAiClient } from '../../services/chat/httpAiClient';
import { MODEL_REPLY, startBackend } from '../support/chatBackend';

const THREAD: AiThread = {
  installId: '3f0c1c52-6f0e-4d0b-9a55-0d6f1f1f7a10',
  kind: 'rig',
  history: [],
};
const MESSAGE: AiMessage = { text: 'Why does it hum?', attachment: null };

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('returns the model reply through the server', async () => {
  const { url } = await startBackend();
  const client = createHttpAiClient(`${url}/`);
  expect(await client.send(THREAD, MESSAGE)).toBe(MODEL_REPLY);
});

test('sends exactly installId, kind, messages and attachment', async () => {
  const { url, receivedBodies } = await startBackend();
  const storedThread = {
    ...THREAD,
    contextId: 'board-1',
    history: [
      { id: 'a', sentAt: 1, role: 'user' as const, text: 'Hello' },
      { id: 'b', sentAt: 2, role: 'assistant' as const, text: 'Hi' },
    ],
  };
  await createHttpAiClient(url).send(storedThread, {
    text: 'Why does it hum?',
    attachment: { type: 'board', text: 'Gig board' },
  });
  expect(receivedBodies).toEqual([
    {
      installId: THREAD.installId,
      kind: 'rig',
      messages: [
        { role: 'user', text: 'Hello' },
        { role: 'assistant', text: 'Hi' },
        { role: 'user', text: 'Why does it hum?' },
      ],
      attachment: { type: 'board', text: 'Gig board' },
    },
  ]);
});

test('sends a thread whose full history exceeds the body limit', async () => {
  const { url } = await startBackend();
  const history: AiThread['history'] = Array.from(
    { length: 10_000 },
    (_, index) => ({
      role: index % 2 === 0 ? 'user' : 'assistant',
      text: 'a'.repeat(1000),
    }),
  );
  expect(
    await createHttpAiClient(url).send({ ...THREAD, history }, MESSAGE),
  ).toBe(MODEL_REPLY);
});

test('makes no request without a backend address', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const client = createHttpAiClient(null);
  expect(client.isConfigured).toBe(false);
  await expect(client.send(THREAD, MESSAGE)).rejects.toMatchObject({
    code: 'notConfigured',
  });
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('rejects with httpStatus after one attempt when the model fails', async () => {
  const { url, receivedBodies } = await startBackend({
    handleModelRequest: response => response.writeHead(500).end(),
  });
  await expect(
    createHttpAiClient(url).send(THREAD, MESSAGE),
  ).rejects.toMatchObject({ code: 'httpStatus' });
  expect(receivedBodies).toHaveLength(1);
});

test('rejects with rateLimited on status 429', async () => {
  const { url } = await startBackend({
    environment: { DAILY_LIMIT_PER_INSTALL: '1' },
  });
  const client = createHttpAiClient(url);
  await client.send(THREAD, MESSAGE);
  await expect(client.send(THREAD, MESSAGE)).rejects.toMatchObject({
    code: 'rateLimited',
  });
});

describe('with a mocked fetch', () => {
  const client = createHttpAiClient('http://backend.invalid');

  test('rejects with network when the connection fails', async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError());
    await expect(client.send(THREAD, MESSAGE)).rejects.toMatchObject({
      code: 'network',
    });
  });

  test.each(['<html></html>', '', 'null', '{}', '{"text":5}', '{"text":" "}'])(
    'rejects with malformedReply for the body %j',
    async body => {
      jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body));
      await expect(client.send(THREAD, MESSAGE)).rejects.toMatchObject({
        code: 'malformedReply',
      });
    },
  );

  test('rejects with timeout at exactly 30 s', async () => {
    jest.useFakeTimers();
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(
        (_url, init) =>
          new Promise((_resolve, reject) =>
            init?.signal?.addEventListener('abort', reject),
          ),
      );
    const handleError = jest.fn();
    client.send(THREAD, MESSAGE).catch(handleError);
    await jest.advanceTimersByTimeAsync(29_999);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleError.mock.calls[0][0].code).toBe('timeout');
  });
});
