import { classifyOffset, isInTune } from '../model/cents';
import { formatOffset } from '../text/formatCents';
import type { ColorName } from '../theme';
import type { IconName } from './Icon';

const OFFSET_COLORS = { inTune: 'good', near: 'caution', far: 'bad' } as const;

export function getOffsetColor(cents: number | null): ColorName {
  return cents === null ? 'dim' : OFFSET_COLORS[classifyOffset(cents)];
}

/** A tick, or an arrow in the direction that the pitch must move. */
export function getOffsetIcon(cents: number): IconName {
  if (isInTune(cents)) {
    return 'check-bold';
  }
  return cents < 0 ? 'triangle' : 'triangle-down';
}

/** The screen-reader label of a string, such as "E2, 20 cents flat". */
export function formatOffsetLabel(note: string, cents: number | null): string {
  if (cents === null) {
    return `${note}, not heard`;
  }
  return `${note}, ${isInTune(cents) ? 'in tune' : formatOffset(cents)}`;
}
