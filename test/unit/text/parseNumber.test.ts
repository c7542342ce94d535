import fc from 'fast-check';
import {
  createInputSchema,
  createOptionalInputSchema,
} from '../../../model/fields';
import { formatQuantity } from '../../../text/formatNumber';
import { parseNumber } from '../../../text/parseNumber';
import { defineUnit } from '../../../text/units';

const INCH = defineUnit('in', {
  aliases: ['"'],
  scale: 25.4,
  displayDecimals: 3,
});
const LENGTH = {
  min: 0,
  max: 10,
  decimals: 2,
  unit: defineUnit('mm', { displayDecimals: 2 }),
  otherUnits: [INCH],
  fractionUnit: INCH,
};
const CURRENT = {
  min: 0,
  max: 5000,
  decimals: 0,
  unit: defineUnit('mA'),
  otherUnits: [defineUnit('A', { scale: 1000 })],
};
const TEMPERATURE = {
  min: -20,
  max: 50,
  decimals: 2,
  unit: defineUnit('°F', { scale: 5 / 9, offset: 32 }),
};

test.each([
  ['2.4', LENGTH, 2.4],
  ['2,4', LENGTH, 2.4],
  [' 2, 4  MM ', LENGTH, 2.4],
  ['1,250', LENGTH, 1.25],
  ['2.', LENGTH, 2],
  ['.010"', LENGTH, 0.25],
  ['0.1 in.', LENGTH, 2.54],
  ['4/64', LENGTH, 1.59],
  ['4 / 64 in', LENGTH, 1.59],
  ['1 1/2 mm', LENGTH, 1.5],
  ['1,200', CURRENT, 1200],
  ['1 200 mA', CURRENT, 1200],
  ['1.200 A', CURRENT, 1200],
  ['0,3a', CURRENT, 300],
  ['−4', TEMPERATURE, -20],
  ['122 °f', TEMPERATURE, 50],
])('parses %j to its base-unit value', (input, spec, expected) => {
  expect(parseNumber(input, spec)).toMatchObject({
    status: 'valid',
    value: expected,
  });
});

test.each([
  ['10.01', LENGTH, 'Enter 0 to 10 mm.'],
  ['1/2', LENGTH, 'That is 12.7 mm. Enter 0 to 10 mm.'],
  [
    '2 kg',
    LENGTH,
    '“kg” isn’t a unit for this. Enter a number from 0 to 10 mm.',
  ],
  ['1.2.3', LENGTH, 'Enter a number from 0 to 10 mm.'],
  ['1/0', LENGTH, 'Enter a number from 0 to 10 mm.'],
  ['4 5', CURRENT, 'Enter a number from 0 to 5000 mA.'],
  ['1e3', CURRENT, 'Enter a number from 0 to 5000 mA.'],
  ['12.5', CURRENT, 'Enter a whole number.'],
  ['123', TEMPERATURE, 'Enter −4 to 122 °F.'],
])('rejects %j with a message that names the cause', (input, spec, message) => {
  expect(parseNumber(input, spec)).toEqual({ status: 'invalid', message });
});

test('an empty optional field parses to null', () => {
  expect(createOptionalInputSchema(LENGTH).parse('  ')).toBeNull();
});

test('an empty required field reports the allowed range', () => {
  const { error } = createInputSchema(LENGTH).safeParse('');

  expect(error.issues[0].message).toBe('Enter a number from 0 to 10 mm.');
});

test('parsing inverts formatting', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1000 }), hundredths => {
      const value = hundredths / 100;
      expect(
        parseNumber(formatQuantity(value, LENGTH.unit), LENGTH),
      ).toMatchObject({ value });
    }),
    { seed: 1 },
  );
});

test('no input parses to a value outside the range', () => {
  const inputs = fc.string({
    unit: fc.constantFrom(...'0123456789.,/ -"m'),
    maxLength: 6,
  });
  fc.assert(
    fc.property(inputs, input => {
      const parsed = parseNumber(input, LENGTH);
      return (
        parsed.status !== 'valid' || (parsed.value >= 0 && parsed.value <= 10)
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
