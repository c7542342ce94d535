import { z } from 'zod';
import causes from '../../assets/causes.json';
import { GUIDE_IDS } from '../../assets/guides/Guide';
import symptoms from '../../assets/symptoms.json';
import { INSTRUMENT_KINDS, type InstrumentKind } from '../setupRanges';

/** Each value is `subject.outcome`. */
const findingTypeSchema = z.enum([
  'action.low',
  'action.typical',
  'action.high',
  'relief.low',
  'relief.typical',
  'relief.high',
  'intonation.inTune',
  'intonation.outOfTune',
  'drift.none',
  'drift.flat',
  'drift.sharp',
  'drift.both',
  'snags.none',
  'snags.isolated',
  'snags.widespread',
  'room.dry',
  'room.stable',
  'room.humid',
]);

export type FindingType = z.infer<typeof findingTypeSchema>;

/** Absent if the entry applies to every kind of instrument. */
const kindsSchema = z.array(z.enum(INSTRUMENT_KINDS)).optional();

const symptomSchema = z.strictObject({
  id: z.string(),
  group: z.string(),
  label: z.string(),
  kinds: kindsSchema,
});

export type Symptom = z.infer<typeof symptomSchema>;

const causeSchema = z.strictObject({
  id: z.string(),
  name: z.string(),
  kinds: kindsSchema,
  /** Keyed by symptom id: 3 is a usual cause of the symptom, 2 a common one and 1 a possible one. */
  symptomWeights: z.record(z.string(), z.int().min(1).max(3)),
  supportedBy: z.array(findingTypeSchema).default([]),
  contradictedBy: z.array(findingTypeSchema).default([]),
  howToConfirm: z.string(),
  safeToTry: z.string(),
  whenToSeeRepairer: z.string(),
  /** The route of a screen that helps to confirm the cause. */
  tool: z
    .enum(['BaselineEditor', 'Intonation', 'TuningHistory', 'SnagTest', 'Room'])
    .optional(),
  guideId: z.enum(GUIDE_IDS).optional(),
});

export type Cause = z.infer<typeof causeSchema>;

const SYMPTOMS = z.array(symptomSchema).parse(symptoms);
const CAUSES = z.array(causeSchema).parse(causes);

function isApplicable(
  { kinds }: Symptom | Cause,
  kind: InstrumentKind | null,
): boolean {
  return kind === null || kinds === undefined || kinds.includes(kind);
}

/** Lists every symptom if `kind` is null. */
export function listSymptoms(kind: InstrumentKind | null): Symptom[] {
  return SYMPTOMS.filter(symptom => isApplicable(symptom, kind));
}

/** Lists every cause if `kind` is null. Common, inexpensive faults come first. */
export function listCauses(kind: InstrumentKind | null): Cause[] {
  return CAUSES.filter(cause => isApplicable(cause, kind));
}
