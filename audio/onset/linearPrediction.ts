// White noise 40 dB down keeps the recursion stable on pure tones and on silence.
const NOISE_RATIO = 1e-4;
const MIN_ENERGY = 1e-14;

function computeAutocorrelation(
  samples: Float64Array,
  maxLag: number,
): Float64Array {
  const { length } = samples;
  const windowed = samples.map(
    (sample, index) => sample * Math.sin((Math.PI * index) / length) ** 2,
  );
  return new Float64Array(maxLag + 1).map((_, lag) => {
    let sum = 0;
    for (let index = lag; index < length; index++) {
      sum += windowed[index] * windowed[index - lag];
    }
    return sum;
  });
}

/** The prediction-error filter for `samples`, by Levinson-Durbin recursion. Tap 0 is 1. */
export function fitErrorFilter(
  samples: Float64Array,
  order: number,
): Float64Array {
  const autocorrelation = computeAutocorrelation(samples, order);
  const taps = new Float64Array(order + 1);
  taps[0] = 1;
  let errorEnergy = autocorrelation[0] * (1 + NOISE_RATIO) + MIN_ENERGY;

  for (let step = 1; step <= order; step++) {
    let correlation = 0;
    for (let index = 0; index < step; index++) {
      correlation += taps[index] * autocorrelation[step - index];
    }
    const reflection = -correlation / errorEnergy;
    const previousTaps = taps.slice(0, step);
    for (let index = 1; index <= step; index++) {
      taps[index] += reflection * previousTaps[step - index];
    }
    errorEnergy *= 1 - reflection ** 2;
  }
  return taps;
}

/** The prediction error of every sample after the first `taps.length - 1`. */
export function computeResidual(
  samples: Float64Array,
  taps: Float64Array,
): Float64Array {
  const order = taps.length - 1;
  return new Float64Array(samples.length - order).map((_, index) => {
    let sum = 0;
    for (let lag = 0; lag <= order; lag++) {
      sum += taps[lag] * samples[index + order - lag];
    }
    return sum;
  });
}
