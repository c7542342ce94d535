import { subDays } from 'date-fns/subDays';
import fc from 'fast-check';
import {
  CLIMATE_PERIODS,
  computePeriodStart,
  extendPeriod,
  resolveClimateFilter,
} from '../../../model/climateFilter';

const NOW = new Date(2026, 0, 20, 12).getTime();
const SUMMARIES = [
  { place: 'Studio', lastTakenAt: NOW },
  { place: 'Loft', lastTakenAt: subDays(NOW, 60).getTime() },
];

test('a period starts at local midnight', () => {
  expect(computePeriodStart('twoWeeks', NOW)).toBe(
    new Date(2026, 0, 6).getTime(),
  );
});

test('an extended period contains the original period and the timestamp', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...CLIMATE_PERIODS),
      fc.nat(500),
      (period, ageDays) => {
        const timestamp = subDays(NOW, ageDays).getTime();
        const startTime = computePeriodStart(
          extendPeriod(period, timestamp, NOW),
          NOW,
        );
        expect(startTime).toBeLessThanOrEqual(
          Math.min(timestamp, computePeriodStart(period, NOW)),
        );
      },
    ),
    { seed: 8 },
  );
});

test.each([
  [{}, { place: 'Studio', period: 'twoWeeks' }],
  [{ place: 'Loft' }, { place: 'Loft', period: 'threeMonths' }],
  [
    { place: 'Loft', period: 'month' },
    { place: 'Loft', period: 'month' },
  ],
  [{ place: 'Deleted' }, { place: 'Studio', period: 'twoWeeks' }],
  [{ place: null }, { place: null, period: 'twoWeeks' }],
])('filter %j resolves to %j', (requested, expected) => {
  expect(resolveClimateFilter(requested, SUMMARIES, NOW)).toEqual(expected);
});

test('a request for all places resolves to the only place', () => {
  expect(
    resolveClimateFilter({ place: null }, SUMMARIES.slice(0, 1), NOW).place,
  ).toBe('Studio');
});
