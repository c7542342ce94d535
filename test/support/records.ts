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

export function buildCustomTuning() {
  return {
    id: 'tuning-1',
    name: 'Pink Moon',
    notes: ['C2', 'G2', 'C3', 'F3', 'C4', 'E4'],
    hasPairedCourses: false,
    shortString: null,
    isFretless: false,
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
