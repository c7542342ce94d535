import {
  computeTotalMa,
  formatHeadroom,
  formatVoltageSubtotals,
  isOverSupply,
} from '../../../model/boardPower';

const MIXED_LOADS = [
  { currentMa: 30, voltage: 18 },
  { currentMa: 100, voltage: 9 },
  { currentMa: 10, voltage: 9 },
];

test('the total is the plain sum across voltages', () => {
  expect(computeTotalMa(MIXED_LOADS)).toBe(140);
});

test.each([
  [499, 500, false, '1 under the 500 mA supply'],
  [500, 500, false, 'Nothing spare on the 500 mA supply'],
  [501, 500, true, '1 over the 500 mA supply'],
  [9000, null, false, 'No supply set'],
])(
  '%i mA on a supply of %s has the over-supply status %s',
  (totalMa, supplyMa, expectedStatus, expectedText) => {
    expect(isOverSupply(totalMa, supplyMa)).toBe(expectedStatus);
    expect(formatHeadroom(totalMa, supplyMa)).toBe(expectedText);
  },
);

test('subtotals are listed by ascending voltage', () => {
  expect(formatVoltageSubtotals(MIXED_LOADS)).toBe(
    '110 mA at 9 V, 30 mA at 18 V',
  );
});

test('a passive pedal does not count as a second voltage', () => {
  expect(
    formatVoltageSubtotals([
      { currentMa: 0, voltage: 9 },
      { currentMa: 30, voltage: 18 },
    ]),
  ).toBeNull();
});
