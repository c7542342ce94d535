import { createChatBody, startBackend } from '../support/chatBackend';

function createForwardedInit(address: string): RequestInit {
  return { headers: { 'X-Forwarded-For': address } };
}

test.each([
  ['DAILY_LIMIT_PER_INSTALL', 'install_limit'],
  ['DAILY_LIMIT_PER_ADDRESS', 'address_limit'],
  ['DAILY_LIMIT_TOTAL', 'total_limit'],
])('responds 429 with Retry-After beyond %s', async (name, error) => {
  const { postChat, model } = await startBackend({
    environment: { [name]: '1' },
  });
  const body = createChatBody();
  await postChat(body);
  const response = await postChat(body);
  expect(response.status).toBe(429);
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(86_000);
  expect(await response.json()).toMatchObject({ error });
  expect(model.requests).toHaveLength(1);
});

test('limits concurrent requests of one install by default', async () => {
  const { postChat, model } = await startBackend();
  const body = createChatBody();
  await Promise.all(Array.from({ length: 110 }, () => postChat(body)));
  expect(model.requests).toHaveLength(100);
});

test('a refused install consumes neither the address nor the total limit', async () => {
  const { postChat } = await startBackend({
    environment: {
      DAILY_LIMIT_PER_INSTALL: '1',
      DAILY_LIMIT_PER_ADDRESS: '2',
      DAILY_LIMIT_TOTAL: '2',
    },
  });
  const body = createChatBody();
  for (let attempt = 0; attempt < 4; attempt++) {
    await postChat(body);
  }
  expect((await postChat(createChatBody())).status).toBe(200);
});

test('an invalid request does not consume the total limit', async () => {
  const { postChat } = await startBackend({
    environment: { DAILY_LIMIT_TOTAL: '1' },
  });
  await postChat({});
  expect((await postChat()).status).toBe(200);
});

test.each([
  ['without trusted proxies', undefined, '192.0.2.1', '192.0.2.2', 429],
  ['from an untrusted peer', '10.0.0.0/8', '192.0.2.1', '192.0.2.2', 429],
  ['from a trusted proxy', '127.0.0.1', '192.0.2.1', '192.0.2.2', 200],
  [
    'with a client-set prefix',
    '127.0.0.1',
    '192.0.2.1',
    '192.0.2.9, 192.0.2.1',
    429,
  ],
  ['in the same IPv6 /64', '127.0.0.1', '2001:db8::1', '2001:db8::2', 429],
])(
  'applies the address limit to a changed X-Forwarded-For %s',
  async (_, TRUSTED_PROXIES, firstHeader, secondHeader, expectedStatus) => {
    const { postChat } = await startBackend({
      environment: { DAILY_LIMIT_PER_ADDRESS: '1', TRUSTED_PROXIES },
    });
    await postChat(createChatBody(), createForwardedInit(firstHeader));
    const response = await postChat(
      createChatBody(),
      createForwardedInit(secondHeader),
    );
    expect(response.status).toBe(expectedStatus);
  },
);
