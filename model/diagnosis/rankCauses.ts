import type { Cause, Symptom } from './catalog';
import type { Finding } from './findings';

// One supporting subject lifts a common cause (weight 2) above a usual one (weight 3).
const SUPPORT_FACTOR = 1.75;
const CONTRADICTION_FACTOR = 0.5;

export interface RankedCause {
  cause: Cause;
  score: number;
  explainedSymptoms: Symptom[];
  supportingFindings: Finding[];
  contradictingFindings: Finding[];
}

function getSubject({ type }: Finding): string {
  return type.split('.')[0];
}

function scoreCause(
  cause: Cause,
  symptoms: Symptom[],
  findings: Finding[],
): RankedCause {
  const explainedSymptoms = symptoms.filter(
    ({ id }) => id in cause.symptomWeights,
  );
  const totalWeight = explainedSymptoms.reduce(
    (sum, { id }) => sum + cause.symptomWeights[id],
    0,
  );

  const supportingFindings = findings.filter(({ type }) =>
    cause.supportedBy.includes(type),
  );
  const supportingSubjects = new Set(supportingFindings.map(getSubject));
  // One low string or one dry place is sufficient, even if the others are normal.
  const contradictingFindings = findings.filter(
    finding =>
      cause.contradictedBy.includes(finding.type) &&
      !supportingSubjects.has(getSubject(finding)),
  );
  const contradictingSubjects = new Set(contradictingFindings.map(getSubject));

  const score =
    totalWeight *
    SUPPORT_FACTOR ** supportingSubjects.size *
    CONTRADICTION_FACTOR ** contradictingSubjects.size;
  return {
    cause,
    score,
    explainedSymptoms,
    supportingFindings,
    contradictingFindings,
  };
}

/** The causes that explain any of `symptoms`, best first. Ties keep the order of `causes`. */
export function rankCauses(
  causes: Cause[],
  symptoms: Symptom[],
  findings: Finding[],
): RankedCause[] {
  return causes
    .map(cause => scoreCause(cause, symptoms, findings))
    .filter(({ score }) => score > 0)
    .sort(
      (a, b) =>
        b.score - a.score || causes.indexOf(a.cause) - causes.indexOf(b.cause),
    );
}
