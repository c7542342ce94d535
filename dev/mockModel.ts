import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import type { ModelMessage } from '../server/modelMessages';

interface ModelRequest {
  url: string | undefined;
  headers: IncomingHttpHeaders;
  body: { model: string; messages: ModelMessage[]; max_tokens: number };
}

export type ModelHandler = (
  response: ServerResponse,
  request: ModelRequest,
) => void;

export function sendCompletion(
  response: ServerResponse,
  content: unknown,
  finishReason = 'stop',
): void {
  const message = { role: 'assistant', content };
  response.setHeader('Content-Type', 'application/json');
  response.end(
    JSON.stringify({ choices: [{ message, finish_reason: finishReason }] }),
  );
}

/** Starts a chat-completions server on a free loopback port and records its requests. */
export async function startMockModel(handleRequest: ModelHandler) {
  const requests: ModelRequest[] = [];
  const server = createServer(async (incoming, response) => {
    const { url, headers } = incoming;
    const request = {
      url,
      headers,
      body: JSON.parse(await readText(incoming)),
    };
    requests.push(request);
    handleRequest(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
