import { midiToFrequency } from '../theory/pitch';
import { addPluck } from './pluckedString';

// Enough for six partials of a guitar's highest notes, and cheap to render on Hermes.
const SAMPLE_RATE_HZ = 16000;
const STRUM_STEP_SECONDS = 0.035;
const STRUM_SECONDS = 2;
const RUN_STEP_SECONDS = 0.3;
const RUN_LAST_NOTE_SECONDS = 1;
const RELEASE_SECONDS = 0.03;
const DECAY_SECONDS = 0.7;
/** A pluck peaks below three times its amplitude, so this total never clips. */
const TOTAL_AMPLITUDE = 0.3;

/** Fades the end of `samples` in place, since a cut-off string clicks. */
function applyRelease(samples: Float32Array): void {
  const releaseLength = RELEASE_SECONDS * SAMPLE_RATE_HZ;
  for (let index = 0; index < releaseLength; index++) {
    samples[samples.length - 1 - index] *= index / releaseLength;
  }
}

/** Plays `midis` in quick succession and lets them ring together. */
export function renderStrum(midis: number[], a4Hz: number) {
  const samples = new Float32Array(STRUM_SECONDS * SAMPLE_RATE_HZ);
  midis.forEach((midi, index) =>
    addPluck(samples, SAMPLE_RATE_HZ, {
      frequencyHz: midiToFrequency(midi, a4Hz),
      startSeconds: index * STRUM_STEP_SECONDS,
      amplitude: TOTAL_AMPLITUDE / midis.length,
      decaySeconds: DECAY_SECONDS,
    }),
  );
  applyRelease(samples);
  return { samples, sampleRate: SAMPLE_RATE_HZ };
}

/** Plays `midis` one at a time and holds the last. */
export function renderRun(midis: number[], a4Hz: number) {
  const stepLength = RUN_STEP_SECONDS * SAMPLE_RATE_HZ;
  const lastIndex = midis.length - 1;
  const samples = new Float32Array(
    lastIndex * stepLength + RUN_LAST_NOTE_SECONDS * SAMPLE_RATE_HZ,
  );
  midis.forEach((midi, index) => {
    const end = index === lastIndex ? samples.length : (index + 1) * stepLength;
    const note = samples.subarray(index * stepLength, end);
    addPluck(note, SAMPLE_RATE_HZ, {
      frequencyHz: midiToFrequency(midi, a4Hz),
      amplitude: TOTAL_AMPLITUDE / 2,
      decaySeconds: DECAY_SECONDS,
    });
    applyRelease(note);
  });
  return { samples, sampleRate: SAMPLE_RATE_HZ };
}
