import { createRandom, drawBetween } from './random';

const HUM_HARMONIC_COUNT = 5;

/** Mixes white noise into `track` and returns `track`. */
export function addNoise(
  track: Float32Array,
  rms: number,
  seed = 1,
): Float32Array {
  const random = createRandom(seed);
  const peak = rms * Math.sqrt(3);
  for (let index = 0; index < track.length; index++) {
    track[index] += drawBetween(random, -peak, peak);
  }
  return track;
}

/** Mixes mains hum and its harmonics into `track` and returns `track`. */
export function addHum(
  track: Float32Array,
  sampleRateHz: number,
  mainsHz: number,
  amplitude: number,
): Float32Array {
  for (let harmonic = 1; harmonic <= HUM_HARMONIC_COUNT; harmonic++) {
    const step = (2 * Math.PI * harmonic * mainsHz) / sampleRateHz;
    for (let index = 0; index < track.length; index++) {
      track[index] +=
        (amplitude / harmonic) * Math.sin(step * index + harmonic ** 2);
    }
  }
  return track;
}
