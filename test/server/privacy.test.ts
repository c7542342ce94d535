import { sendCompletion, type ModelHandler } from '../../dev/mockModel';
import { createChatBody, startBackend } from '../support/chatBackend';

const environment = { MODEL_KEY: 'SECRET-key' };

const BODY = createChatBody({
  messages: [{ role: 'user', text: 'SECRET question' }],
  attachment: { type: 'photo', jpegBase64: '/9j/SECRETphotoAAA==' },
});

const echoRequestAsError: ModelHandler = (response, request) =>
  response.writeHead(400).end(JSON.stringify(request));

test('an error response omits the upstream body and address', async () => {
  const { postChat } = await startBackend({
    environment,
    handleModelRequest: echoRequestAsError,
  });
  expect(await (await postChat(BODY)).json()).toEqual({
    error: 'model_error',
    message: 'The model returned status 400',
  });
});

test.each<[string, unknown, ModelHandler]>([
  ['a reply', BODY, response => sendCompletion(response, 'SECRET reply')],
  ['an upstream error', BODY, echoRequestAsError],
  ['malformed JSON', 'SECRET', echoRequestAsError],
  ['an unknown property', { ...BODY, SECRET: 1 }, echoRequestAsError],
])(
  'the log of %s contains no text, photo, key or install id',
  async (_, body, handleModelRequest) => {
    const { postChat, logLines } = await startBackend({
      environment,
      handleModelRequest,
    });
    await (await postChat(body)).text();
    const log = logLines.join();
    expect(log).toContain('/chat');
    expect(log).not.toContain('SECRET');
    expect(log).not.toContain(BODY.installId);
  },
);

test('the log of an unknown route omits its URL', async () => {
  const { url, logLines } = await startBackend();
  expect((await fetch(`${url}/SECRET?text=SECRET`)).status).toBe(404);
  expect(logLines.join()).not.toContain('SECRET');
});
