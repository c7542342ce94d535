import {
  chatReplySchema,
  selectRecentMessages,
  type ChatRequest,
} from '../../model/chatRequest';
import {
  AiClientError,
  type AiClient,
  type AiMessage,
  type AiThread,
} from '../AiClient';

const TIMEOUT_MS = 30_000;

/** `baseUrl` is the backend's address, or null for a build without a backend. */
export function createHttpAiClient(baseUrl: string | null): AiClient {
  return {
    isConfigured: Boolean(baseUrl),
    async send(thread, message) {
      if (!baseUrl) {
        throw new AiClientError('notConfigured', 'chatBackendUrl is not set');
      }
      const url = `${baseUrl.replace(/\/+$/, '')}/chat`;
      return parseReply(await postJson(url, buildRequest(thread, message)));
    },
  };
}

/** Copies fields by name, so that no other property of a stored record is sent. */
function buildRequest(thread: AiThread, message: AiMessage): ChatRequest {
  return {
    installId: thread.installId,
    kind: thread.kind,
    messages: selectRecentMessages([
      ...thread.history.map(({ role, text }) => ({ role, text })),
      { role: 'user', text: message.text },
    ]),
    attachment: message.attachment ?? undefined,
  };
}

/** Resolves with the body of a 2xx response. The timeout also covers reading the body. */
async function postJson(url: string, request: ChatRequest): Promise<string> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  let response: Response;
  let body: string;
  try {
    response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      credentials: 'omit',
      body: JSON.stringify(request),
      signal: controller.signal,
    });
    body = await response.text();
  } catch {
    throw controller.signal.aborted
      ? new AiClientError('timeout', `No response within ${TIMEOUT_MS} ms`)
      : new AiClientError('network', 'POST /chat failed to connect');
  } finally {
    clearTimeout(timer);
  }
  if (!response.ok) {
    throw new AiClientError(
      response.status === 429 ? 'rateLimited' : 'httpStatus',
      `POST /chat returned status ${response.status}`,
    );
  }
  return body;
}

function parseReply(body: string): string {
  try {
    return chatReplySchema.parse(JSON.parse(body)).text;
  } catch {
    throw new AiClientError('malformedReply', 'Expected a JSON body {text}');
  }
}
