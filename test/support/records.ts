import { STANDARD_TUNING } from '../../theory/builtInTunings';

export function buildInstrument(overrides = {}) {
  return {
    id: 'instrument-1',
    name: 'Telecaster',
    type: 'guitar',
    guitarKind: 'electric',
    stringCount: 6,
    tuningId: STANDARD_TUNING.id,
    createdAt: 1,
    ...overrides,
  };
}

/** Saves `{ tableName: [record, ...] }` in one transaction, in the given table order. */
export function saveRecords(
  database,
  recordsByTable: Record<string, object[]>,
) {
  return database.runTransaction(async transaction => {
    for (const [tableName, records] of Object.entries(recordsByTable)) {
      for (const record of records) {
        await transaction[tableName].save(record);
      }
    }
  });
}
