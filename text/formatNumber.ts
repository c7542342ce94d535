import type { NumberSpec, Unit } from './units';

/** Shown in place of a missing or uncertain value. */
export const NO_VALUE = '—';

/** Rounds half away from zero, and never returns -0. */
export function roundTo(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  // toPrecision removes binary representation error, as in 1.005 * 100 = 100.4999...
  const scaled = Number((Math.abs(value) * factor).toPrecision(14));
  const rounded = (Math.sign(value) * Math.round(scaled)) / factor;
  return rounded === 0 ? 0 : rounded;
}

export function formatNumber(value: number, decimals = 0): string {
  return roundTo(value, decimals).toFixed(decimals).replace('-', '−');
}

/** Formats as "+7", "−20" or "0". */
export function formatSigned(value: number, decimals = 0): string {
  const sign = roundTo(value, decimals) > 0 ? '+' : '';
  return sign + formatNumber(value, decimals);
}

/** Formats as "1 reading" or "3 readings". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Converts a stored value to the text of a number field. */
export function formatNumberInput(
  baseValue: number | null,
  unit: Unit,
): string {
  if (baseValue === null) {
    return '';
  }
  return String(roundTo(unit.fromBase(baseValue), unit.displayDecimals));
}

function formatInUnit(baseValue: number, unit: Unit): string {
  return formatNumberInput(baseValue, unit).replace('-', '−');
}

/** Formats as "650 mA" or "35%", without trailing zeros. */
export function formatQuantity(baseValue: number, unit: Unit): string {
  const separator = unit.symbol === '%' ? '' : ' ';
  return `${formatInUnit(baseValue, unit)}${separator}${unit.symbol}`.trim();
}

/** Formats as "−20 to 50 °C". */
export function formatRange({ min, max, unit }: NumberSpec): string {
  return `${formatInUnit(min, unit)} to ${formatQuantity(max, unit)}`;
}
