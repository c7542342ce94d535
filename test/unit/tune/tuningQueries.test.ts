import fc from 'fast-check';
import {
  MAX_POINT_COUNT,
  queryTimeSeries,
} from '../../../services/database/timeSeries';
import { queryMeanOffsets } from '../../../services/database/tuningReadings';
import { buildInstrument, saveRecords } from '../../support/records';
import {
  createTestConnection,
  createTestDatabase,
} from '../../support/testDatabase';
import {
  buildIntonationCheck,
  buildTuningReading,
} from '../../support/tuningRecords';

const instrument = buildInstrument();
const CENTS = [-20, 1.5, null, 0, 8, null];

async function createDatabase(records) {
  const database = await createTestDatabase();
  await saveRecords(database, {
    instruments: [instrument, buildInstrument({ id: 'other' })],
    ...records,
  });
  return database;
}

describe.each([
  ['tuningReadings', buildTuningReading(CENTS, { tuningId: 'deleted-tuning' })],
  [
    'intonationChecks',
    buildIntonationCheck(CENTS, { tuningId: 'deleted-tuning' }),
  ],
])('%s', (tableName, record) => {
  test('round-trips a record with null offsets and no stored tuning', async () => {
    const database = await createDatabase({ [tableName]: [record] });
    expect(await database[tableName].list()).toEqual([record]);
  });

  test('cascades when the instrument is deleted', async () => {
    const database = await createDatabase({ [tableName]: [record] });
    await database.instruments.remove(instrument.id);
    expect(await database[tableName].count()).toBe(0);
  });
});

test.each([
  ['latest', 50],
  ['all', 0],
] as const)(
  'range %s starts at reading %d of 150',
  async (range, expectedStart) => {
    const tuningReadings = Array.from({ length: 150 }, (_, takenAt) =>
      buildTuningReading(CENTS, { takenAt }),
    );
    const { sql } = await createDatabase({ tuningReadings });
    const points = await queryMeanOffsets(sql, instrument.id, range);
    expect([points[0].timestamp, points.at(-1).timestamp]).toEqual([
      expectedStart,
      149,
    ]);
  },
);

test('the series excludes other instruments', async () => {
  const { sql } = await createDatabase({
    tuningReadings: [buildTuningReading(CENTS)],
  });
  expect(await queryMeanOffsets(sql, 'other', 'all')).toEqual([]);
});

test('downsampling is bounded and keeps both extremes', async () => {
  const sql = await createTestConnection();
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer(), { minLength: 1, maxLength: 600, size: 'max' }),
      async values => {
        const points = await queryTimeSeries(
          sql,
          'SELECT key AS timestamp, value FROM json_each(?)',
          [JSON.stringify(values)],
        );
        expect(points.length).toBeLessThanOrEqual(MAX_POINT_COUNT);
        expect(points.map(point => point.value)).toEqual(
          expect.arrayContaining([Math.min(...values), Math.max(...values)]),
        );
      },
    ),
    { seed: 7, numRuns: 40 },
  );
});
