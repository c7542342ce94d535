import { formatCount } from '../../text/formatNumber';
import { capitalizeFirst, formatList } from '../../text/formatText';
import { isInTune, roundMeterCents } from '../cents';
import type { StringTarget } from './stringTargets';
import { findLargestOffset, hasSettledString } from './tunerSelectors';
import type { TunerState } from './tunerState';

const CENTS_PER_SEMITONE = 100;
const MAX_PROMPT_CENTS = 150;
const MAX_LISTED_NAME_COUNT = 2;

function describeCorrection({ name }: StringTarget, cents: number): string {
  if (isInTune(cents)) {
    return `${capitalizeFirst(name)} is in tune`;
  }
  const distanceCents = Math.abs(roundMeterCents(cents));
  const distance =
    distanceCents > MAX_PROMPT_CENTS
      ? formatCount(Math.round(distanceCents / CENTS_PER_SEMITONE), 'semitone')
      : formatCount(distanceCents, 'cent');
  return `Tune ${name} ${cents < 0 ? 'up' : 'down'} ${distance}`;
}

function describeUnheardStrings(unheardTargets: StringTarget[]): string {
  const separableTarget = unheardTargets.find(target => target.isSeparable);
  if (separableTarget) {
    return `${capitalizeFirst(separableTarget.name)} not heard: pluck it`;
  }
  const names = [...new Set(unheardTargets.map(target => target.name))];
  return `Check ${names.length > MAX_LISTED_NAME_COUNT ? 'the rest' : formatList(names)} in Single`;
}

function getStrumPrompt(state: TunerState): string {
  const { targets, settledCents, strumStatus } = state;
  if (!state.canStrum) {
    return 'Use Single for this tuning';
  }
  if (strumStatus === 'incomplete') {
    return 'Strum again';
  }
  const largestOffset = findLargestOffset(state);
  if (largestOffset) {
    return describeCorrection(
      targets[largestOffset.stringIndex],
      largestOffset.cents,
    );
  }
  if (strumStatus === 'measuring') {
    return 'Let it ring…';
  }
  if (!hasSettledString(state)) {
    return 'Strum the open strings';
  }
  const unheardTargets = targets.filter(
    (_target, index) => settledCents[index] === null,
  );
  return unheardTargets.length > 0
    ? describeUnheardStrings(unheardTargets)
    : 'All strings in tune';
}

/** The one line that tells the player what to do next. */
export function getTunerPrompt(state: TunerState): string {
  const { targets, pitch, lockedIndex } = state;
  if (pitch && pitch.stringIndex !== null) {
    return describeCorrection(targets[pitch.stringIndex], pitch.cents);
  }
  if (state.mode === 'strum') {
    return getStrumPrompt(state);
  }
  if (lockedIndex !== null) {
    return `Pluck ${targets[lockedIndex].name}`;
  }
  return pitch ? 'Not an open string' : 'Pluck one string';
}
