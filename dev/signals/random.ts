/** Returns a uniform value in (0, 1) on each call. */
type Random = () => number;

// The Park-Miller generator: every product is exact in a double.
const MODULUS = 2147483647;
const MULTIPLIER = 48271;
const WARM_UP_COUNT = 4;

export function createRandom(seed: number): Random {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
  const drawUniform = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  // The first values from a small seed are small too.
  for (let index = 0; index < WARM_UP_COUNT; index++) {
    drawUniform();
  }
  return drawUniform;
}

export function drawBetween(random: Random, min: number, max: number): number {
  return min + (max - min) * random();
}
