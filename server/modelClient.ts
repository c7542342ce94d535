import { z } from 'zod';
import { MAX_REPLY_LENGTH } from '../model/chatRequest';
import type { ServerConfig } from './config';
import { HttpError } from './httpError';
import type { ModelMessage } from './modelMessages';

const MAX_RESPONSE_BYTES = 1024 * 1024;

const completionSchema = z.object({
  choices: z.array(
    z.object({
      message: z.object({ content: z.string().nullish() }),
      finish_reason: z.string().nullish(),
    }),
  ),
});

/**
 * Makes one chat-completions call and resolves with the reply text. Rejects
 * with an `HttpError` that contains no part of the upstream body or address.
 */
export async function requestCompletion(
  config: ServerConfig,
  messages: ModelMessage[],
  clientSignal: AbortSignal,
): Promise<string> {
  const timeoutSignal = AbortSignal.timeout(config.MODEL_TIMEOUT_MS);
  try {
    const response = await fetch(buildCompletionUrl(config.MODEL_URL), {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        // Under load, reusing a connection races with the model closing it as
        // idle, and a billed POST cannot be retried safely.
        Connection: 'close',
        ...(config.MODEL_KEY && {
          Authorization: `Bearer ${config.MODEL_KEY}`,
        }),
      },
      body: JSON.stringify({
        model: config.MODEL_NAME,
        messages,
        max_tokens: config.MAX_REPLY_TOKENS,
      }),
      // Following a redirect would send the chat to an unconfigured host.
      redirect: 'manual',
      signal: AbortSignal.any([clientSignal, timeoutSignal]),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw createStatusError(response.status);
    }
    return parseCompletion(await readBody(response));
  } catch (error) {
    if (error instanceof HttpError) {
      throw error;
    }
    if (clientSignal.aborted) {
      throw new HttpError(499, 'client_closed', 'The client disconnected');
    }
    throw timeoutSignal.aborted
      ? new HttpError(504, 'model_timeout', 'The model request timed out')
      : new HttpError(502, 'model_unreachable', 'The model is unreachable');
  }
}

function buildCompletionUrl(baseUrl: string): URL {
  const url = new URL(baseUrl);
  url.pathname = `${url.pathname.replace(/\/+$/, '')}/chat/completions`;
  return url;
}

function createStatusError(status: number): HttpError {
  const message = `The model returned status ${status}`;
  return status === 429 || status === 503
    ? new HttpError(503, 'model_busy', message)
    : new HttpError(502, 'model_error', message);
}

async function readBody(response: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new HttpError(502, 'model_error', 'The model reply is too large');
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString('utf8');
}

function parseCompletion(body: string): string {
  let completion: z.infer<typeof completionSchema>;
  try {
    completion = completionSchema.parse(JSON.parse(body));
  } catch {
    throw new HttpError(502, 'model_error', 'The model reply is malformed');
  }
  const choice = completion.choices.at(0);
  const text = choice?.message.content?.trim();
  if (!text) {
    throw new HttpError(502, 'model_empty_reply', 'The model reply is empty');
  }
  const isTruncated =
    choice?.finish_reason === 'length' || text.length > MAX_REPLY_LENGTH;
  return isTruncated ? `${text.slice(0, MAX_REPLY_LENGTH - 1)}…` : text;
}
