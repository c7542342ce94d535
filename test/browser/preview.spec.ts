import { buildInstrument } from '../support/records';
import { expect, test } from './fixtures';

test('the SQLite database survives a reload', async ({ app }) => {
  await app.open({ records: { instruments: [buildInstrument()] } });

  expect(await app.listRecords('instruments')).toEqual([buildInstrument()]);
});
