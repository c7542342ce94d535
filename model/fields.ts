import { z } from 'zod';
import { formatRange } from '../text/formatNumber';
import { parseNumber } from '../text/parseNumber';
import type { NumberSpec } from '../text/units';

export const MAX_NAME_LENGTH = 120;

export const idSchema = z.string().min(1).max(64);

/** Epoch milliseconds, within the range of Date. */
export const timestampSchema = z.int().min(0).max(8.64e15);

/** A file name in the media directory. It cannot contain a path separator. */
export const mediaFileNameSchema = z
  .string()
  .regex(/^[\w-]{1,80}\.[a-z0-9]{2,4}$/);

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

/** Validates a stored number against `spec`. */
export function createNumberSchema(spec: NumberSpec) {
  return (spec.decimals === 0 ? z.int() : z.number())
    .min(spec.min)
    .max(spec.max);
}

/** Parses the text of a number field. Empty text becomes null. */
export function createOptionalInputSchema(spec: NumberSpec) {
  return z.string().transform((input, context) => {
    const parsed = parseNumber(input, spec);
    if (parsed.status === 'invalid') {
      context.issues.push({ code: 'custom', message: parsed.message, input });
      return z.NEVER;
    }
    return parsed.status === 'valid' ? parsed.value : null;
  });
}

/** Parses the text of a number field. Empty text is an error. */
export function createInputSchema(spec: NumberSpec) {
  return createOptionalInputSchema(spec).pipe(
    z.number(`Enter a number from ${formatRange(spec)}.`),
  );
}
