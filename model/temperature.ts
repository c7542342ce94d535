import { defineUnit, type NumberSpec, type Unit } from '../text/units';
import type { Settings } from './settings';

export type TemperatureUnit = Settings['tempUnit'];

// Keyboards offer the ordinal indicator (º) and the ring (˚) beside the degree sign.
const CELSIUS = defineUnit('°C', {
  aliases: ['c', 'ºc', '˚c', '℃', 'celsius'],
  displayDecimals: 1,
});

const FAHRENHEIT = defineUnit('°F', {
  aliases: ['f', 'ºf', '˚f', '℉', 'fahrenheit'],
  displayDecimals: 1,
  scale: 5 / 9,
  offset: 32,
});

function createTemperatureSpec(unit: Unit): NumberSpec {
  return {
    min: -20,
    max: 50,
    // Two decimals of °C convert back to the same tenth of °F.
    decimals: 2,
    unit: { ...unit, aliases: [...unit.aliases, '°', 'º', '˚'] },
    otherUnits: [CELSIUS, FAHRENHEIT],
  };
}

/** A temperature stored in °C that can be typed in either unit. */
export const TEMPERATURE_SPECS: Record<TemperatureUnit, NumberSpec> = {
  celsius: createTemperatureSpec(CELSIUS),
  fahrenheit: createTemperatureSpec(FAHRENHEIT),
};

export const TEMPERATURE_UNIT_OPTIONS = [
  { value: 'celsius', label: CELSIUS.symbol },
  { value: 'fahrenheit', label: FAHRENHEIT.symbol },
] as const;
