/** Returns NaN when `values` is empty. */
export function computeMean(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) {
    sum += values[index];
  }
  return sum / values.length;
}

/** Returns NaN when `values` is empty. */
export function computeMedian(values: ArrayLike<number>): number {
  const sorted = Float64Array.from(values).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** The population standard deviation. Returns NaN when `values` is empty. */
export function computeStandardDeviation(values: ArrayLike<number>): number {
  const mean = computeMean(values);
  return Math.sqrt(
    computeMean(Array.from(values, value => (value - mean) ** 2)),
  );
}

/** The root mean square. Returns NaN when `values` is empty. */
export function computeRms(values: ArrayLike<number>): number {
  const count = values.length;
  let sum = 0;
  for (let index = 0; index < count; index++) {
    const value = values[index];
    sum += value * value;
  }
  return Math.sqrt(sum / count);
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
