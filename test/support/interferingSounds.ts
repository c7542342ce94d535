import { addPluck } from '../../audio/pluckedString';
import { createRandom, drawBetween } from '../../dev/signals/random';

const SAMPLE_RATE_HZ = 48000;
const VOICE_HARMONIC_COUNT = 12;
const FORMANT_WIDTH_HZ = 200;
const BODY_RESONANCES_HZ = [102, 196, 247, 330, 410];

function addSyllable(
  output: Float32Array,
  startHz: number,
  glide: number,
  formantHz: number,
): void {
  const { sin, PI } = Math;
  let phase = 0;
  for (let index = 0; index < output.length; index++) {
    const progress = index / output.length;
    const pitchHz = startHz * (1 + glide * progress + 0.02 * sin(9 * progress));
    const envelope = 0.05 * sin(PI * progress) ** 0.5;
    phase += (2 * PI * pitchHz) / SAMPLE_RATE_HZ;
    for (let harmonic = 1; harmonic <= VOICE_HARMONIC_COUNT; harmonic++) {
      const formantGain =
        1 +
        4 / (1 + ((harmonic * pitchHz - formantHz) / FORMANT_WIDTH_HZ) ** 2);
      output[index] +=
        (envelope * formantGain * sin(harmonic * phase)) / harmonic;
    }
  }
}

/** Mixes voiced syllables with gliding pitch into a 48 kHz `track` and returns `track`. */
export function addSpeech(
  track: Float32Array,
  startSeconds: number,
  seed: number,
): Float32Array {
  const random = createRandom(seed);
  const voiceHz = drawBetween(random, 85, 220);
  let start = Math.round(startSeconds * SAMPLE_RATE_HZ);
  while (start < track.length) {
    const length = Math.round(drawBetween(random, 0.15, 0.45) * SAMPLE_RATE_HZ);
    addSyllable(
      track.subarray(start, start + length),
      voiceHz * drawBetween(random, 0.85, 1.2),
      drawBetween(random, -0.2, 0.2),
      drawBetween(random, 300, 900),
    );
    start += length;
  }
  return track;
}

/** Mixes a knock on a guitar's body into a 48 kHz `track` and returns `track`. */
export function addKnock(
  track: Float32Array,
  startSeconds: number,
): Float32Array {
  for (const frequencyHz of BODY_RESONANCES_HZ) {
    addPluck(track, SAMPLE_RATE_HZ, {
      frequencyHz,
      startSeconds,
      partialAmplitudes: [1],
      decaySeconds: 0.04,
    });
  }
  return track;
}
