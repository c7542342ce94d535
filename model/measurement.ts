import { createId } from './createId';
import {
  createNumberSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './fields';
import { A4_SPEC } from './settings';
import { notesSchema, type Tuning } from './tuning';

/**
 * The fields shared by tuning readings and intonation checks. The tuning and A4
 * are copied, so a record is unaffected when they are edited or deleted.
 */
export const measurementFields = {
  id: idSchema,
  instrumentId: idSchema,
  takenAt: timestampSchema,
  tuningId: idSchema,
  tuningName: nameSchema,
  /** The open strings, without a capo. */
  notes: notesSchema,
  a4Hz: createNumberSchema(A4_SPEC),
};

export interface MeasurementSetup {
  tuning: Pick<Tuning, 'id' | 'name' | 'notes'>;
  a4Hz: number;
}

/** Omits `instrumentId`, because the first instrument is created after its first measurement. */
export function createMeasurement({ tuning, a4Hz }: MeasurementSetup) {
  return {
    id: createId(),
    takenAt: Date.now(),
    tuningId: tuning.id,
    tuningName: tuning.name,
    notes: tuning.notes,
    a4Hz,
  };
}
