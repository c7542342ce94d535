import { parse } from 'papaparse';
import { createClimateReading } from '../../../model/climateReading';
import { exportCsv } from '../../../services/backup/exportCsv';
import { buildInstrument, saveRecords } from '../../support/records';
import { createStorage } from '../../support/testStorage';
import { buildTuningReading } from '../../support/tuningRecords';

async function exportFirstRow(name, records) {
  const storage = await createStorage();
  await saveRecords(storage.database, records);
  const bytes = await storage.files.read(await exportCsv(storage, name));
  return parse(Buffer.from(bytes).toString(), { header: true }).data[0];
}

async function exportPlace(place: string) {
  const reading = createClimateReading({
    id: 'reading-1',
    takenAt: 0,
    humidityPct: 35,
    tempC: 21,
    place,
  });
  return (await exportFirstRow('room-log', { climateReadings: [reading] }))
    .Place;
}

test('a tuning reading exports one note and offset per string', async () => {
  const row = await exportFirstRow('tuning-history', {
    instruments: [buildInstrument()],
    tuningReadings: [buildTuningReading([-20, 0, 0, 0, 0, null])],
  });

  expect(row).toMatchObject({
    Instrument: 'Telecaster',
    'Mean absolute cents': '4',
    'String 6 note': 'E2',
    'String 6 cents': '-20',
    'String 1 cents': '',
  });
});

test.each(['=1+1', '+44 studio', '-1 floor', '@home', '=A1\nsecond line'])(
  'the text %j is escaped as a non-formula',
  async place => {
    expect(await exportPlace(place)).toBe(`'${place}`);
  },
);

test('separators, quotes and non-ASCII text are preserved', async () => {
  expect(await exportPlace('Küche, "oben"; 🎸')).toBe('Küche, "oben"; 🎸');
});

test('an empty table is rejected', async () => {
  await expect(exportFirstRow('room-log', {})).rejects.toThrow('no readings');
});
