import { formatCount } from './formatNumber';

/** Formats an already rounded offset as "20 cents flat" or "3.4 cents sharp". */
export function formatOffset(cents: number): string {
  return `${formatCount(Math.abs(cents), 'cent')} ${cents < 0 ? 'flat' : 'sharp'}`;
}
