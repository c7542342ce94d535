import type { Pedal } from './pedal';

type Load = Pick<Pedal, 'currentMa' | 'voltage'>;

export function computeTotalMa(loads: readonly Load[]): number {
  return loads.reduce((totalMa, load) => totalMa + load.currentMa, 0);
}

export function isOverSupply(totalMa: number, supplyMa: number | null) {
  return supplyMa !== null && totalMa > supplyMa;
}

export function formatHeadroom(totalMa: number, supplyMa: number | null) {
  if (supplyMa === null) {
    return 'No supply set';
  }
  if (totalMa === supplyMa) {
    return `Nothing spare on the ${supplyMa} mA supply`;
  }
  return totalMa > supplyMa
    ? `${totalMa - supplyMa} over the ${supplyMa} mA supply`
    : `${supplyMa - totalMa} under the ${supplyMa} mA supply`;
}

/**
 * Formats the current per voltage as "110 mA at 9 V, 30 mA at 18 V", or returns
 * null for a single voltage. Passive pedals (0 mA) need no output and are ignored.
 */
export function formatVoltageSubtotals(loads: readonly Load[]): string | null {
  const voltages = new Set(
    loads.filter(load => load.currentMa > 0).map(load => load.voltage),
  );
  if (voltages.size < 2) {
    return null;
  }
  return [...voltages]
    .sort((first, second) => first - second)
    .map(voltage => {
      const matchingLoads = loads.filter(load => load.voltage === voltage);
      return `${computeTotalMa(matchingLoads)} mA at ${voltage} V`;
    })
    .join(', ');
}
