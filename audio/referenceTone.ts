import { renderStrum } from './pluckedPhrase';

// Longer than the delay of a Bluetooth speaker plus the echo of a room.
const TRAILING_SILENCE_SECONDS = 0.5;

/** A plucked note followed by silence, so that it is inaudible by the time playback ends. */
export function renderReferenceTone(midi: number, a4Hz: number) {
  const { samples: note, sampleRate } = renderStrum([midi], a4Hz);
  const samples = new Float32Array(
    note.length + TRAILING_SILENCE_SECONDS * sampleRate,
  );
  samples.set(note);
  return { samples, sampleRate };
}
