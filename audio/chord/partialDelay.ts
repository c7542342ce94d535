import { Spectrum } from '../dsp/spectrum';
import { computeMean } from '../statistics';

const PARTIAL_COUNT = 10;
const FFT_SIZE = 256;
// Just long enough to separate the note's partials from those of the octave below.
const PERIODS_PER_FRAME = 4;
const HOP_SECONDS = 0.008;
// A partial has arrived at this share of its rise; the rest is often beating.
const ARRIVAL_RATIO = 0.6;

/**
 * The seconds by which the even partials of `frequencyHz` arrive after the odd
 * ones in `attack`. One string starts all its partials together, so a delay
 * reveals a second string, an octave higher, that the spectrum alone hides.
 */
export function measureEvenPartialDelay(
  attack: Float64Array,
  rateHz: number,
  frequencyHz: number,
): number {
  const envelopes = computeEnvelopes(attack, rateHz, frequencyHz);
  const startIndex = findRiseStart(envelopes);
  const arrivals = envelopes.map(envelope =>
    computeArrivalIndex(envelope.slice(startIndex)),
  );
  const oddArrivals = arrivals.filter((_, index) => index % 2 === 0);
  const evenArrivals = arrivals.filter((_, index) => index % 2 === 1);
  return HOP_SECONDS * (computeMean(evenArrivals) - computeMean(oddArrivals));
}

/** Per partial, its amplitude at each hop, relative to its maximum. */
function computeEnvelopes(
  samples: Float64Array,
  rateHz: number,
  frequencyHz: number,
): number[][] {
  const spectrum = new Spectrum(FFT_SIZE, rateHz);
  const frameLength = Math.min(
    FFT_SIZE,
    Math.round((PERIODS_PER_FRAME * rateHz) / frequencyHz),
  );
  const hopLength = Math.round(HOP_SECONDS * rateHz);
  const envelopes = Array.from({ length: PARTIAL_COUNT }, (): number[] => []);
  for (let end = frameLength; end <= samples.length; end += hopLength) {
    spectrum.compute(samples.subarray(end - frameLength, end));
    envelopes.forEach((envelope, index) => {
      const bin = Math.round(((index + 1) * frequencyHz) / spectrum.binHz);
      envelope.push(Math.sqrt(spectrum.power[bin]));
    });
  }
  return envelopes.map(envelope => {
    const maxAmplitude = Math.max(...envelope);
    return envelope.map(amplitude => amplitude / maxAmplitude);
  });
}

/** The quietest hop before the loudest, which skips what remains of an earlier strum. */
function findRiseStart(envelopes: number[][]): number {
  const totals = envelopes[0].map((_, index) =>
    envelopes.reduce((sum, envelope) => sum + envelope[index], 0),
  );
  const rise = totals.slice(0, totals.indexOf(Math.max(...totals)) + 1);
  return rise.indexOf(Math.min(...rise));
}

/** The mean index at which `envelope` rises above its first value; NaN if it never does. */
function computeArrivalIndex(envelope: number[]): number {
  const arrivalRise = ARRIVAL_RATIO * (Math.max(...envelope) - envelope[0]);
  let rise = 0;
  let arrivalIndex = 0;
  for (const amplitude of envelope) {
    rise = Math.max(rise, amplitude - envelope[0]);
    arrivalIndex += Math.max(0, 1 - rise / arrivalRise);
  }
  return arrivalIndex;
}
