/** A unit of input and display. Values are stored in a base unit, such as mm or °C. */
export interface Unit {
  symbol: string;
  /** Accepted spellings, in lower case and without spaces. */
  aliases: string[];
  displayDecimals: number;
  toBase(value: number): number;
  fromBase(value: number): number;
}

interface UnitOptions {
  aliases?: string[];
  displayDecimals?: number;
  /** Base units per one of this unit. */
  scale?: number;
  /** This unit's value at zero base units. */
  offset?: number;
}

export function defineUnit(
  symbol: string,
  {
    aliases = [],
    displayDecimals = 0,
    scale = 1,
    offset = 0,
  }: UnitOptions = {},
): Unit {
  return {
    symbol,
    aliases: [symbol.toLowerCase(), ...aliases],
    displayDecimals,
    toBase: value => (value - offset) * scale,
    fromBase: value => value / scale + offset,
  };
}

/** The rules of one numeric input. `min`, `max` and `decimals` apply to the base unit. */
export interface NumberSpec {
  min: number;
  max: number;
  decimals: number;
  /** Displayed, and assumed when the input has no unit. */
  unit: Unit;
  otherUnits?: Unit[];
  /** Assumed for a fraction without a unit, such as `4/64`. Fractions are rejected without it. */
  fractionUnit?: Unit;
}
