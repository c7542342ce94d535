import { parseConfig } from '../../server/config';

const REQUIRED = { MODEL_URL: 'http://127.0.0.1:1/v1', MODEL_NAME: 'mock' };

test.each(['MODEL_URL', 'MODEL_NAME'])('requires %s', name => {
  expect(() => parseConfig({ ...REQUIRED, [name]: undefined })).toThrow(name);
});

test.each([undefined, ''])('binds to loopback when HOST is %j', HOST => {
  expect(parseConfig({ ...REQUIRED, HOST }).HOST).toBe('127.0.0.1');
});

test('defaults to a model timeout below the 30 s of the app', () => {
  expect(parseConfig(REQUIRED).MODEL_TIMEOUT_MS).toBeLessThan(30_000);
});

test.each([
  ['MODEL_URL', 'ftp://127.0.0.1'],
  ['MODEL_TIMEOUT_MS', '30000'],
  ['PORT', 'eighty'],
  ['DAILY_LIMIT_TOTAL', '-1'],
  ['TRUSTED_PROXIES', 'true'],
  ['REDIS_URL', 'http://127.0.0.1'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED, [name]: value })).toThrow(name);
});

test('omits the invalid value from the error', () => {
  expect(() =>
    parseConfig({ ...REQUIRED, REDIS_URL: 'http://:secret@127.0.0.1' }),
  ).toThrow(/^(?![^]*secret)/);
});
