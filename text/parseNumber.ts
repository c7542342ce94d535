import { formatQuantity, formatRange, roundTo } from './formatNumber';
import type { NumberSpec, Unit } from './units';

/** `value` is in the base unit; `unit` is the one that the input was read in. */
type ParsedNumber =
  | { status: 'valid'; value: number; unit: Unit }
  | { status: 'empty' }
  | { status: 'invalid'; message: string };

const SIGN_DIGITS_UNIT = /^([+-]?) ?([\d.,/ ]*\d[.,]?)(\D*)$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([., ]\d{3})+$/;
const FRACTION = /^(?:(\d+) )?(\d+)\/([1-9]\d*)$/;

function normalizeInput(input: string): string {
  return input
    .toLowerCase()
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,/]) ?/g, '$1')
    .trim();
}

function findUnit(unitText: string, isFraction: boolean, spec: NumberSpec) {
  const alias = unitText.replace(/[ .]/g, '');
  if (alias === '') {
    return isFraction && spec.fractionUnit ? spec.fractionUnit : spec.unit;
  }
  const units = [spec.unit, ...(spec.otherUnits ?? [])];
  return units.find(unit => unit.aliases.includes(alias));
}

function parseMagnitude(digits: string, unit: Unit, spec: NumberSpec) {
  const fraction = FRACTION.exec(digits);
  if (fraction && spec.fractionUnit) {
    const [, whole = '0', numerator, denominator] = fraction;
    return Number(whole) + Number(numerator) / Number(denominator);
  }
  // "1,200" is 1200 in a field whose range reaches the thousands, and 1.2 elsewhere.
  if (GROUPED_THOUSANDS.test(digits) && unit.fromBase(spec.max) >= 1000) {
    return Number(digits.replace(/\D/g, ''));
  }
  return DECIMAL.test(digits) ? Number(digits.replace(',', '.')) : null;
}

function rejectInput(message: string): ParsedNumber {
  return { status: 'invalid', message };
}

function validateValue(
  value: number,
  unit: Unit,
  spec: NumberSpec,
): ParsedNumber {
  // Nine decimals remove the floating-point error of the unit conversion.
  const baseValue = roundTo(unit.toBase(value), 9);
  if (!(baseValue >= spec.min && baseValue <= spec.max)) {
    const conversion =
      unit === spec.unit
        ? ''
        : `That is ${formatQuantity(baseValue, spec.unit)}. `;
    return rejectInput(`${conversion}Enter ${formatRange(spec)}.`);
  }
  if (spec.decimals === 0 && !Number.isInteger(baseValue)) {
    return rejectInput('Enter a whole number.');
  }
  return { status: 'valid', value: roundTo(baseValue, spec.decimals), unit };
}

/** Parses a typed number, accepting a decimal comma, spaces, a fraction and a unit. */
export function parseNumber(input: string, spec: NumberSpec): ParsedNumber {
  const text = normalizeInput(input);
  if (text === '') {
    return { status: 'empty' };
  }
  const syntaxMessage = `Enter a number from ${formatRange(spec)}.`;
  const match = SIGN_DIGITS_UNIT.exec(text);
  if (!match) {
    return rejectInput(syntaxMessage);
  }
  const [, sign, digits, unitText] = match;
  const unit = findUnit(unitText, digits.includes('/'), spec);
  if (!unit) {
    return rejectInput(
      `“${unitText.trim()}” isn’t a unit for this. ${syntaxMessage}`,
    );
  }
  const magnitude = parseMagnitude(digits, unit, spec);
  if (magnitude === null) {
    return rejectInput(syntaxMessage);
  }
  return validateValue(sign === '-' ? -magnitude : magnitude, unit, spec);
}
