import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { chatRequestSchema, type ChatRequest } from '../model/chatRequest';
import type { ServerConfig } from './config';
import { convertToHttpError, HttpError } from './httpError';
import { requestCompletion } from './modelClient';
import { buildModelMessages } from './modelMessages';
import { createRateLimitHook } from './rateLimits';
import { connectRedis } from './redis';

const MAX_BODY_BYTES = 2 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 30_000;

export async function createApp(
  config: ServerConfig,
  logStream: { write(line: string): void },
): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES ?? false,
    logger: {
      stream: logStream,
      // The default serializer also logs the client address and the query string.
      serializers: {
        req: request => ({
          method: request.method,
          url: request.routeOptions.url,
        }),
      },
    },
  });
  const redis = config.REDIS_URL
    ? await connectRedis(app, config.REDIS_URL)
    : undefined;
  const enforceRateLimits = await createRateLimitHook(app, config, redis);

  // A chat that finishes during shutdown would otherwise hold its keep-alive connection open.
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) {
      reply.header('Connection', 'close');
    }
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async () => {
    throw new HttpError(404, 'not_found', 'No such route');
  });

  app.get('/health', async () => {
    if (redis && redis.status !== 'ready') {
      throw new HttpError(503, 'redis_unavailable', 'Redis is disconnected');
    }
    return { status: 'ok' };
  });

  app.post<{ Body: ChatRequest }>(
    '/chat',
    { preValidation: validateChatBody, preHandler: enforceRateLimits },
    async (request, reply) => ({
      text: await requestCompletion(
        config,
        buildModelMessages(request.body),
        createDisconnectSignal(reply),
      ),
    }),
  );

  return app;
}

async function validateChatBody(request: FastifyRequest): Promise<void> {
  const result = chatRequestSchema.safeParse(request.body);
  if (!result.success) {
    const [issue] = result.error.issues;
    const message = `${['body', ...issue.path].join('.')}: ${issue.message}`;
    throw issue.code === 'too_big'
      ? new HttpError(413, 'request_too_large', message)
      : new HttpError(400, 'invalid_request', message);
  }
}

function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  if (reply.raw.destroyed) {
    return AbortSignal.abort();
  }
  const controller = new AbortController();
  reply.raw.once('close', () => controller.abort());
  return controller.signal;
}

function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = convertToHttpError(error);
  if (statusCode >= 500) {
    request.log.error({ code }, message);
  } else {
    // A validation message can quote a property name from the body.
    request.log.info({ code }, 'request refused');
  }
  reply.code(statusCode).send({ error: code, message });
}
