import fc from 'fast-check';
import {
  describeClimateTrend,
  MAX_TREND_GAP_MS,
} from '../../../model/climateTrend';
import {
  listClimateReadings,
  listPlaceSummaries,
  queryClimateTrend,
  queryHumiditySeries,
  saveClimateReading,
} from '../../../services/database/climateQueries';
import { MAX_POINT_COUNT } from '../../../services/database/timeSeries';
import {
  buildClimateReading,
  buildDailyReadings,
} from '../../support/climateReadings';
import { saveRecords } from '../../support/records';
import { createTestDatabase } from '../../support/testDatabase';

const PLACE = 'Music room';
const FIRST_PAGE = { limit: 50, offset: 0 };

async function createDatabase(climateReadings) {
  const database = await createTestDatabase();
  await saveRecords(database, { climateReadings });
  return database;
}

async function listPlaces(database) {
  return (await listPlaceSummaries(database)).map(({ place }) => place);
}

describe('places', () => {
  test('each place is listed once, by its latest reading', async () => {
    const database = await createDatabase(
      ['Case', 'Studio', 'Case', 'Attic'].map((place, ageDays) =>
        buildClimateReading({ place, ageDays }),
      ),
    );
    expect(await listPlaces(database)).toEqual(['Case', 'Studio', 'Attic']);
  });

  test('a new reading takes the stored spelling of its place', async () => {
    const database = await createDatabase([
      buildClimateReading({ place: 'Übungsraum' }),
    ]);
    await saveClimateReading(
      database,
      buildClimateReading({ place: 'übungs raum' }),
    );
    expect(await listPlaces(database)).toEqual(['Übungsraum']);
  });

  test('editing only the spelling renames the place in every reading', async () => {
    const readings = buildDailyReadings([45, 46]);
    const database = await createDatabase(readings);
    await saveClimateReading(database, { ...readings[0], place: 'Music Room' });
    expect(await listPlaces(database)).toEqual(['Music Room']);
  });

  test('moving a reading to another place leaves the other readings unchanged', async () => {
    const readings = buildDailyReadings([45, 46]);
    const database = await createDatabase(readings);
    await saveClimateReading(database, { ...readings[0], place: 'Case' });
    expect(await listPlaces(database)).toEqual(['Case', PLACE]);
  });
});

describe('timeline', () => {
  const recent = buildClimateReading();
  const quoted = buildClimateReading({ place: "Sam's' OR 1=1 --", ageDays: 1 });
  const old = buildClimateReading({ ageDays: 20 });

  test.each([
    [{ place: PLACE, period: 'twoWeeks' }, [recent]],
    [{ place: PLACE, period: 'month' }, [recent, old]],
    [{ place: null, period: 'twoWeeks' }, [recent, quoted]],
    [{ place: quoted.place, period: 'all' }, [quoted]],
  ])(
    'filter %j selects its readings, newest first',
    async (filter, expected) => {
      const database = await createDatabase([old, recent, quoted]);
      expect(await listClimateReadings(database, filter, FIRST_PAGE)).toEqual(
        expected,
      );
    },
  );
});

test('the downsampled series keeps adjacent single-reading extremes', async () => {
  const humidityValues = Array.from(
    { length: 1000 },
    (_, index) => 45 + (index % 5),
  );
  humidityValues.splice(777, 2, 12, 91);
  const database = await createDatabase(buildDailyReadings(humidityValues));
  const series = await queryHumiditySeries(database, {
    place: PLACE,
    period: 'all',
  });
  expect(series.length).toBeLessThanOrEqual(MAX_POINT_COUNT);
  expect(series.map(point => point.value)).toEqual(
    expect.arrayContaining([12, 91]),
  );
});

describe('trend', () => {
  async function describeTrend(readings) {
    return describeClimateTrend(
      await queryClimateTrend(await createDatabase(readings), PLACE),
    );
  }

  test.each([
    [[35, 39, 36, 38, 39, 40, 30], 'Dry for 4 days'],
    [[55, 40], 'Stable for 1 day'],
    [[70, 35], 'Humid at the last reading'],
  ])('daily readings %j give %j', async (humidityValues, expected) => {
    expect(await describeTrend(buildDailyReadings(humidityValues))).toBe(
      expected,
    );
  });

  test.each([
    [[0, 14, 28], 'Stable for 28 days'],
    [[0, 3, 18], 'Stable for 3 days'],
    [[15, 20], 'Stable at the last reading'],
  ])(
    'readings aged %j days give %j under the 14-day gap limit',
    async (ages, expected) => {
      expect(
        await describeTrend(
          ages.map(ageDays => buildClimateReading({ ageDays })),
        ),
      ).toBe(expected);
    },
  );

  test('readings of another place do not interrupt the trend', async () => {
    const readings = [
      ...buildDailyReadings([35, 35, 35]),
      buildClimateReading({ place: 'Case', ageDays: 0.5 }),
    ];
    expect(await describeTrend(readings)).toBe('Dry for 2 days');
  });

  test('the query agrees with a linear scan', async () => {
    const samplesArbitrary = fc.uniqueArray(
      fc.record({
        ageDays: fc.nat(90),
        humidityPct: fc.constantFrom(30, 35, 39, 45),
      }),
      { selector: sample => sample.ageDays, minLength: 1 },
    );
    await fc.assert(
      fc.asyncProperty(samplesArbitrary, async samples => {
        const readings = samples.map(buildClimateReading);
        const trend = await queryClimateTrend(
          await createDatabase(readings),
          PLACE,
        );
        const expected = readings
          .sort((a, b) => b.takenAt - a.takenAt)
          .find((reading, index) => {
            const older = readings[index + 1];
            return (
              older?.flag !== reading.flag ||
              reading.takenAt - older.takenAt > MAX_TREND_GAP_MS
            );
          });
        expect(trend.firstTakenAt).toBe(expected.takenAt);
      }),
      { seed: 8, numRuns: 40 },
    );
  });
});
