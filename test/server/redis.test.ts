import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Redis } from 'ioredis';
import { createChatBody, startBackend } from '../support/chatBackend';

const REDIS_URL = process.env.TEST_REDIS_URL ?? '';
const describeWithRedis = REDIS_URL ? describe : describe.skip;

/** Starts a TCP proxy to the test Redis, so that a test can simulate an outage. */
async function startRedisProxy() {
  const url = new URL(REDIS_URL);
  const target = { host: url.hostname, port: Number(url.port || 6379) };
  const sockets: Socket[] = [];
  const server = createServer(socket => {
    sockets.push(socket);
    pipeline(socket, connect(target), socket, () => {});
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    async close() {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}

describeWithRedis('with Redis at TEST_REDIS_URL', () => {
  beforeEach(async () => {
    const redis = new Redis(REDIS_URL);
    const keys = await redis.keys('strumwright:*');
    await Promise.all(keys.map(key => redis.del(key)));
    await redis.quit();
  });

  test.each([
    'DAILY_LIMIT_PER_INSTALL',
    'DAILY_LIMIT_PER_ADDRESS',
    'DAILY_LIMIT_TOTAL',
  ])('two instances share %s under concurrent requests', async name => {
    const environment = { REDIS_URL, [name]: '5' };
    const instances = [
      await startBackend({ environment }),
      await startBackend({ environment }),
    ];
    const body = createChatBody();
    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        instances[index % 2].postChat(body),
      ),
    );
    expect(responses.map(response => response.status).sort()).toEqual([
      ...Array(5).fill(200),
      ...Array(15).fill(429),
    ]);
  });

  test('responds 503 without calling the model during an outage', async () => {
    const proxy = await startRedisProxy();
    const { url, postChat, model } = await startBackend({
      environment: { REDIS_URL: proxy.url },
    });
    await proxy.close();
    expect((await postChat()).status).toBe(503);
    expect((await fetch(`${url}/health`)).status).toBe(503);
    expect(model.requests).toEqual([]);
  });

  test('fails to start when Redis is unreachable', async () => {
    const proxy = await startRedisProxy();
    await proxy.close();
    await expect(
      startBackend({ environment: { REDIS_URL: proxy.url } }),
    ).rejects.toThrow('REDIS_URL');
  });
});
