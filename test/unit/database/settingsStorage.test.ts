import { loadSettings } from '../../../services/settingsStorage';
import { createMemoryKeyValueStore } from '../../support/memoryStores';

test.each(['{not json', '999', '"440"'])(
  'the invalid a4Hz value %s falls back alone',
  async a4Hz => {
    const store = createMemoryKeyValueStore({ a4Hz, theme: '"light"' });

    expect(await loadSettings(store)).toMatchObject({
      a4Hz: 440,
      theme: 'light',
    });
  },
);

test('the install id is stable across loads', async () => {
  const store = createMemoryKeyValueStore();
  const { installId } = await loadSettings(store);

  expect((await loadSettings(store)).installId).toBe(installId);
});
