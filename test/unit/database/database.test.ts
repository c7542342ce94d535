import { buildInstrument } from '../../support/records';
import { createTestDatabase } from '../../support/testDatabase';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test('foreign keys are enforced', async () => {
  expect(await database.sql.execute('PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 1 },
  ]);
});

test('text with SQL syntax is stored unchanged', async () => {
  const instrument = buildInstrument({
    name: 'Bob\'s "59"; DROP TABLE instruments; --',
  });

  await database.instruments.save(instrument);

  expect(await database.instruments.get(instrument.id)).toEqual(instrument);
});

test('saving an existing id updates the row', async () => {
  await database.instruments.save(buildInstrument());

  await database.instruments.save(buildInstrument({ name: 'Renamed' }));

  expect(await database.instruments.list()).toEqual([
    buildInstrument({ name: 'Renamed' }),
  ]);
});

test('a record that violates its schema is rejected', async () => {
  await expect(
    database.instruments.save(buildInstrument({ stringCount: 13 })),
  ).rejects.toThrow('stringCount');
});

test('a rollback does not discard a concurrent write', async () => {
  const failingTransaction = database.runTransaction(async transaction => {
    await transaction.instruments.save(buildInstrument({ id: 'rolled-back' }));
    throw new Error('injected failure');
  });
  const concurrentWrite = database.instruments.save(
    buildInstrument({ id: 'concurrent' }),
  );

  await Promise.allSettled([failingTransaction, concurrentWrite]);

  expect(await database.instruments.list()).toEqual([
    buildInstrument({ id: 'concurrent' }),
  ]);
});
