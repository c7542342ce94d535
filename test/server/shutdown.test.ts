import { setImmediate } from 'node:timers/promises';
import { sendCompletion } from '../../dev/mockModel';
import { MODEL_REPLY, startBackend } from '../support/chatBackend';

test('shutdown answers a chat in flight and closes its connection', async () => {
  const { app, postChat } = await startBackend({
    async handleModelRequest(response) {
      app.close();
      while (app.server.listening) {
        await setImmediate();
      }
      sendCompletion(response, MODEL_REPLY);
    },
  });
  const response = await postChat();
  expect(await response.json()).toEqual({ text: MODEL_REPLY });
  expect(response.headers.get('Connection')).toBe('close');
});
