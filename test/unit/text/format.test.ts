import { formatDateTime } from '../../../text/formatDate';
import { formatSigned, roundTo } from '../../../text/formatNumber';

test.each([
  [7.2, '+7'],
  [-20, '−20'],
  [-0.2, '0'],
])('formatSigned(%d) is %s', (value, expected) => {
  expect(formatSigned(value)).toBe(expected);
});

test.each([
  [1.005, 1.01],
  [-1.005, -1.01],
])('roundTo rounds %d away from zero', (value, expected) => {
  expect(roundTo(value, 2)).toBe(expected);
});

test.each([
  ['2027-01-08T08:10', 'Today, 08:10'],
  ['2027-01-07T23:59', 'Yesterday, 23:59'],
  ['2027-01-05T09:02', '5 Jan, 09:02'],
  ['2026-12-27T09:02', '27 Dec 2026, 09:02'],
])('formatDateTime formats %s as "%s"', (localTime, expected) => {
  expect(
    formatDateTime(Date.parse(localTime), Date.parse('2027-01-08T12:00')),
  ).toBe(expected);
});
