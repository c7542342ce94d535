import { formatCount, formatNumber, formatSigned } from './formatNumber';

/** Formats as "4.6 cents". */
export function formatCents(cents: number): string {
  return `${formatNumber(cents, 1)} cents`;
}

/** Formats as "+4.6 cents". */
export function formatSignedCents(cents: number): string {
  return `${formatSigned(cents, 1)} cents`;
}

/** Formats an already rounded offset as "20 cents flat" or "3.4 cents sharp". */
export function formatOffset(cents: number): string {
  return `${formatCount(Math.abs(cents), 'cent')} ${cents < 0 ? 'flat' : 'sharp'}`;
}
