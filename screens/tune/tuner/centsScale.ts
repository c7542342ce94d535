import { clamp } from '../../../audio/statistics';
import { roundCents } from '../../../model/cents';

const FULL_SCALE_CENTS = 50;
// Each scale is roughly linear up to this offset and logarithmic beyond it.
const LINEAR_RANGES_CENTS = { meter: 10, trace: 3 };
const STROBE_SPEED_PER_CENT = 4;
// Above this, the finest stripes would alias at 60 frames per second.
const MAX_STROBE_CENTS = 100;

/** Maps an offset to the range from -1 (flat) to 1 (sharp), magnifying small offsets. */
export function computeDeflection(
  cents: number,
  scale: keyof typeof LINEAR_RANGES_CENTS,
): number {
  const linearRangeCents = LINEAR_RANGES_CENTS[scale];
  const deflection =
    Math.asinh(cents / linearRangeCents) /
    Math.asinh(FULL_SCALE_CENTS / linearRangeCents);
  return clamp(deflection, -1, 1);
}

/** In points per second, positive to the right. */
export function computeStrobeVelocity(cents: number): number {
  return (
    STROBE_SPEED_PER_CENT *
    clamp(roundCents(cents), -MAX_STROBE_CENTS, MAX_STROBE_CENTS)
  );
}
