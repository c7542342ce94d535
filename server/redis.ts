import type { FastifyInstance } from 'fastify';
import { Redis } from 'ioredis';

const COMMAND_TIMEOUT_MS = 1_000;

/** Opens a connection that reconnects by itself and closes with `app`. */
export async function connectRedis(
  app: FastifyInstance,
  url: string,
): Promise<Redis> {
  const redis = new Redis(url, {
    lazyConnect: true,
    // During an outage, commands fail at once instead of queueing.
    enableOfflineQueue: false,
    commandTimeout: COMMAND_TIMEOUT_MS,
  });
  redis.on('error', (error: NodeJS.ErrnoException) =>
    app.log.error({ code: error.code }, 'Redis connection error'),
  );
  try {
    await redis.connect();
  } catch {
    redis.disconnect();
    throw new Error('Cannot connect to Redis at REDIS_URL');
  }
  app.addHook('onClose', async () => redis.disconnect());
  return redis;
}
