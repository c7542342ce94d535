import {
  computeMean,
  computeMedian,
  computeStandardDeviation,
} from '../../../audio/statistics';

describe('statistics', () => {
  it.each([
    [[10, 2, 9], 9],
    [[10, 2, 9, 1], 5.5],
  ])('computes the median of %j as %d', (values, expected) => {
    expect(computeMedian(values)).toBe(expected);
  });

  it('computes the population standard deviation', () => {
    expect(computeStandardDeviation([2, 4, 4, 4, 5, 5, 7, 9])).toBe(2);
  });

  it.each([computeMean, computeMedian, computeStandardDeviation])(
    'returns NaN from %p for no values',
    computeStatistic => {
      expect(computeStatistic([])).toBeNaN();
    },
  );
});
