import { format } from 'date-fns/format';
import { strToU8 } from 'fflate';
import { unparse } from 'papaparse';
import { UserFacingError } from '../../model/UserFacingError';
import { roundTo } from '../../text/formatNumber';
import type { AppStorage } from '../AppStorage';
import type { DataAccess } from '../database/Database';
import type { FilePath } from '../FileStore';
import { getTempPath } from '../media';

type CsvRow = Record<string, string | number | null>;

// Excel needs the byte order mark to read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';
// Unlike papaparse's default, this also matches a formula after leading whitespace.
const FORMULA_PREFIX = /^(\s*[=+\-@]|[\t\r])/;

function formatLocalTime(timestamp: number): string {
  return format(timestamp, 'yyyy-MM-dd HH:mm:ss');
}

async function listTuningRows(access: DataAccess): Promise<CsvRow[]> {
  const instruments = await access.instruments.list();
  const namesById = new Map(instruments.map(({ id, name }) => [id, name]));
  const readings = await access.tuningReadings.list();
  return readings.map(reading => {
    const row: CsvRow = {
      Time: formatLocalTime(reading.takenAt),
      Instrument: namesById.get(reading.instrumentId) ?? null,
      Tuning: reading.tuningName,
      'A4 (Hz)': reading.a4Hz,
      Capo: reading.capoFret,
      'Mean absolute cents': roundTo(reading.meanAbsCents, 1),
    };
    // Ascending numbers keep the columns in order when string counts differ between rows.
    const stringCount = reading.notes.length;
    for (let stringNumber = 1; stringNumber <= stringCount; stringNumber++) {
      const index = stringCount - stringNumber;
      const cents = reading.centsPerString[index];
      row[`String ${stringNumber} note`] = reading.notes[index];
      row[`String ${stringNumber} cents`] =
        cents === null ? null : roundTo(cents, 1);
    }
    return row;
  });
}

async function listRoomRows(access: DataAccess): Promise<CsvRow[]> {
  const readings = await access.climateReadings.list();
  return readings.map(reading => ({
    Time: formatLocalTime(reading.takenAt),
    Place: reading.place,
    'Humidity (%)': reading.humidityPct,
    'Temperature (°C)': reading.tempC,
    Flag: reading.flag,
  }));
}

const ROW_SOURCES = {
  'tuning-history': listTuningRows,
  'room-log': listRoomRows,
};

export type CsvExportName = keyof typeof ROW_SOURCES;

/** Writes a CSV file to the cache and resolves with its path. */
export async function exportCsv(
  { database, files }: AppStorage,
  name: CsvExportName,
): Promise<FilePath> {
  const rows = await ROW_SOURCES[name](database);
  if (rows.length === 0) {
    throw new UserFacingError('There are no readings to export yet.');
  }
  const columns = [...new Set(rows.flatMap(row => Object.keys(row)))];
  const csv = unparse(rows, {
    columns,
    escapeFormulae: FORMULA_PREFIX,
    quotes: value => typeof value === 'string',
  });
  const path = getTempPath(`strumwright-${name}.csv`);
  await files.write(path, strToU8(BYTE_ORDER_MARK + csv));
  return path;
}
