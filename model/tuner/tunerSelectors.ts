import { isInTune, roundMeterCents } from '../cents';
import type { TunerState } from './tunerState';

/** The value on a string's meter: live while it sounds alone, and otherwise settled. */
export function getMeterCents(
  { pitch, settledCents }: TunerState,
  stringIndex: number,
): number | null {
  const isSounding = pitch?.isLive && pitch.stringIndex === stringIndex;
  const cents = isSounding ? pitch.cents : (settledCents[stringIndex] ?? null);
  return cents === null ? null : roundMeterCents(cents);
}

export function hasSettledString({ settledCents }: TunerState): boolean {
  return settledCents.some(cents => cents !== null);
}

function areAllStringsInTune({ settledCents }: TunerState): boolean {
  return settledCents.every(cents => cents !== null && isInTune(cents));
}

/** Returns null if every heard string is in tune. */
export function findLargestOffset({ settledCents }: TunerState) {
  return (
    settledCents
      .flatMap((cents, stringIndex) =>
        cents === null || isInTune(cents) ? [] : { stringIndex, cents },
      )
      .sort((a, b) => Math.abs(b.cents) - Math.abs(a.cents))
      .at(0) ?? null
  );
}

/** The strobe follows a note played alone, and otherwise the string to tune next. */
export function getStrobeCents(state: TunerState): number | null {
  if (state.pitch) {
    return state.pitch.cents;
  }
  if (state.mode === 'single' || state.strumStatus === 'incomplete') {
    return null;
  }
  return areAllStringsInTune(state)
    ? 0
    : (findLargestOffset(state)?.cents ?? null);
}

/** The index of the string whose reference tone is offered. */
export function getReferenceIndex(state: TunerState): number {
  return (
    state.lockedIndex ??
    state.pitch?.stringIndex ??
    findLargestOffset(state)?.stringIndex ??
    0
  );
}
