import { BUILT_IN_TUNINGS } from '../../theory/builtInTunings';

export function getBuiltInTuning(family: string, name = 'Standard') {
  const tuning = BUILT_IN_TUNINGS.find(
    other => other.family === family && other.name === name,
  );
  if (!tuning) {
    throw new Error(`No built-in tuning "${name}" in family "${family}"`);
  }
  return tuning;
}
