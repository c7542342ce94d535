import rateLimitPlugin, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Redis } from 'ioredis';
import type { ChatRequest } from '../model/chatRequest';
import type { ServerConfig } from './config';
import { HttpError } from './httpError';

const WINDOW_MS = 24 * 60 * 60 * 1000;
const MAX_IN_MEMORY_KEY_COUNT = 100_000;

interface RateLimit {
  scope: string;
  check: ReturnType<FastifyInstance['createRateLimit']>;
}

/** Returns a preHandler hook that enforces the daily limits on a validated chat request. */
export async function createRateLimitHook(
  app: FastifyInstance,
  config: ServerConfig,
  redis: Redis | undefined,
) {
  await app.register(rateLimitPlugin, {
    global: false,
    timeWindow: WINDOW_MS,
    cache: MAX_IN_MEMORY_KEY_COUNT,
    nameSpace: 'strumwright:',
    redis,
  });

  function createLimit(
    scope: string,
    max: number,
    getKey: (request: FastifyRequest) => string,
  ): RateLimit {
    const check = app.createRateLimit({
      max,
      keyGenerator: request => `${scope}:${getKey(request)}`,
    });
    return { scope, check };
  }

  // The address comes first, so that a refused client cannot create counters by rotating its install id.
  const limits = [
    createLimit('address', config.DAILY_LIMIT_PER_ADDRESS, request =>
      normalizeIP(request.ip),
    ),
    createLimit('install', config.DAILY_LIMIT_PER_INSTALL, request =>
      (request.body as ChatRequest).installId.toLowerCase(),
    ),
    createLimit('total', config.DAILY_LIMIT_TOTAL, () => 'all'),
  ];

  return async (request: FastifyRequest, reply: FastifyReply) => {
    const exceeded = await consumeLimits(limits, request).catch(() => {
      // Fails closed: without counters, nothing bounds the operator's bill.
      throw new HttpError(503, 'redis_unavailable', 'Redis is unavailable');
    });
    if (exceeded) {
      reply.header('Retry-After', exceeded.retryAfterS);
      throw new HttpError(
        429,
        `${exceeded.scope}_limit`,
        `The daily ${exceeded.scope} limit is reached`,
      );
    }
  };
}

/** Counts `request` against every limit, or returns the first exceeded one and refunds the others. */
async function consumeLimits(limits: RateLimit[], request: FastifyRequest) {
  for (const [index, { scope, check }] of limits.entries()) {
    const result = await check(request);
    if (!result.isAllowed && result.isExceeded) {
      await Promise.all(
        limits
          .slice(0, index)
          .map(limit => limit.check(request, { refund: true })),
      );
      return { scope, retryAfterS: result.ttlInSeconds };
    }
  }
  return null;
}
