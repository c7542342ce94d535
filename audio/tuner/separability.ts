import { computeCents } from '../../theory/pitch';

/** A strum with fewer strings than this is incomplete. */
export const MIN_STRUM_STRING_COUNT = 4;

// Strings up to a semitone apart could each be taken for the other.
const MIN_INTERVAL_CENTS = 150;

/** Whether each string of a tuning can be told from all the others in a strum. */
export function findSeparableStrings(targetsHz: readonly number[]): boolean[] {
  return targetsHz.map((targetHz, index) =>
    targetsHz.every(
      (otherHz, otherIndex) =>
        otherIndex === index ||
        Math.abs(computeCents(targetHz, otherHz)) >= MIN_INTERVAL_CENTS,
    ),
  );
}

export function isStrumSupported(targetsHz: readonly number[]): boolean {
  return (
    findSeparableStrings(targetsHz).filter(Boolean).length >=
    MIN_STRUM_STRING_COUNT
  );
}
