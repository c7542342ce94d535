import { z } from 'zod';
import {
  centsPerStringSchema,
  isInTune,
  roundCents,
  type CentsPerString,
} from './cents';
import {
  createMeasurement,
  measurementFields,
  type MeasurementSetup,
} from './measurement';

const verdictSchema = z.enum(['inTune', 'saddleBack', 'saddleForward']);

export type IntonationVerdict = z.infer<typeof verdictSchema>;

export const VERDICT_LABELS: Record<IntonationVerdict, string> = {
  inTune: 'In tune',
  saddleBack: 'Saddle back',
  saddleForward: 'Saddle forward',
};

export const intonationCheckSchema = z
  .object({
    ...measurementFields,
    openCents: centsPerStringSchema,
    /** Relative to the octave above the open string's target. */
    fret12Cents: centsPerStringSchema,
    /** Null unless both notes of the string were measured. */
    verdicts: z.array(verdictSchema.nullable()),
  })
  .refine(
    ({ notes, openCents, fret12Cents, verdicts }) =>
      [openCents, fret12Cents, verdicts].every(
        ({ length }) => length === notes.length,
      ),
    'openCents, fret12Cents and verdicts must have one entry per note',
  );

export type IntonationCheck = z.infer<typeof intonationCheckSchema>;

export interface IntonationOffsets {
  openCents: CentsPerString;
  fret12Cents: CentsPerString;
}

export interface StringIntonation {
  openCents: number;
  fret12Cents: number;
  differenceCents: number;
  verdict: IntonationVerdict;
}

function getVerdict(differenceCents: number): IntonationVerdict {
  if (isInTune(differenceCents)) {
    return 'inTune';
  }
  return differenceCents > 0 ? 'saddleBack' : 'saddleForward';
}

/** One result per string; null unless both of its notes were measured. */
export function evaluateIntonation(
  offsets: IntonationOffsets,
): (StringIntonation | null)[] {
  return offsets.openCents.map((openCents, stringIndex) => {
    const fret12Cents = offsets.fret12Cents[stringIndex];
    if (openCents === null || fret12Cents === null) {
      return null;
    }
    const differenceCents = roundCents(fret12Cents - openCents);
    return {
      openCents,
      fret12Cents,
      differenceCents,
      verdict: getVerdict(differenceCents),
    };
  });
}

export function createIntonationCheck(
  setup: MeasurementSetup,
  offsets: IntonationOffsets,
): Omit<IntonationCheck, 'instrumentId'> {
  return {
    ...createMeasurement(setup),
    openCents: [...offsets.openCents],
    fret12Cents: [...offsets.fret12Cents],
    verdicts: evaluateIntonation(offsets).map(
      result => result?.verdict ?? null,
    ),
  };
}
