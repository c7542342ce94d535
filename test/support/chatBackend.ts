import { randomUUID } from 'node:crypto';
import {
  sendCompletion,
  startMockModel,
  type ModelHandler,
} from '../../dev/mockModel';
import { createApp } from '../../server/app';
import { parseConfig } from '../../server/config';

export const MODEL_REPLY = 'Put the tuner first.';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  await Promise.all(cleanups.splice(0).map(cleanUp => cleanUp()));
});

/** Returns a valid `POST /chat` body with a new install id. */
export function createChatBody(overrides: object = {}) {
  return {
    installId: randomUUID(),
    kind: 'rig',
    messages: [{ role: 'user', text: 'Where does the tuner go?' }],
    ...overrides,
  };
}

/** Starts the server and a mock model on loopback ports. Both stop after the test. */
export async function startBackend({
  environment = {},
  handleModelRequest = response => sendCompletion(response, MODEL_REPLY),
}: {
  environment?: Record<string, string | undefined>;
  handleModelRequest?: ModelHandler;
} = {}) {
  const model = await startMockModel(handleModelRequest);
  cleanups.push(model.close);
  const logLines: string[] = [];
  const app = await createApp(
    parseConfig({ MODEL_URL: model.url, MODEL_NAME: 'mock', ...environment }),
    { write: line => logLines.push(line) },
  );
  const receivedBodies: unknown[] = [];
  app.addHook('preValidation', async request => {
    receivedBodies.push(request.body);
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  cleanups.push(() => {
    app.server.close().closeAllConnections();
    return app.close();
  });

  /** Sends a string body as it is, and any other body as JSON. */
  function postChat(body: unknown = createChatBody(), init: RequestInit = {}) {
    return fetch(`${url}/chat`, {
      ...init,
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...init.headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
  }

  return { app, url, model, logLines, receivedBodies, postChat };
}
