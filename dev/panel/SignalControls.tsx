import { useState } from 'react';
import { isValidNote, noteToMidi } from '../../theory/notes';
import { midiToFrequency } from '../../theory/pitch';
import { generateStrum } from '../signals/strings';

const SAMPLE_RATE_HZ = 48000;
const A4_HZ = 440;

const PRESETS = [
  {
    name: 'Strum, low E flat',
    notes: 'E2 A2 D3 G3 B3 E4',
    offsets: '-20 1 -2 7 0 0',
  },
  { name: 'Strum, in tune', notes: 'E2 A2 D3 G3 B3 E4', offsets: '' },
  { name: 'One note', notes: 'G3', offsets: '4.6' },
  { name: 'Am7 chord', notes: 'A2 E3 G3 C4 E4', offsets: '' },
  { name: 'D chord', notes: 'D3 A3 D4 F#4', offsets: '' },
];

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

interface SignalControlsProps {
  onPlay(samples: Float32Array, sampleRate: number): void;
}

/** Plays generated strings into the app's microphone input. */
export function SignalControls({ onPlay }: SignalControlsProps) {
  const [form, setForm] = useState(PRESETS[0]);
  const notes = splitWords(form.notes);
  const offsets = splitWords(form.offsets).map(word =>
    Number(word.replace(',', '.')),
  );
  const isValid =
    notes.length > 0 &&
    notes.every(isValidNote) &&
    offsets.every(Number.isFinite);

  function playSignal() {
    const samples = generateStrum({
      targetsHz: notes.map(note => midiToFrequency(noteToMidi(note), A4_HZ)),
      offsetsCents: notes.map((_note, index) => offsets[index] ?? 0),
      sampleRateHz: SAMPLE_RATE_HZ,
      durationSeconds: 3,
    });
    onPlay(samples, SAMPLE_RATE_HZ);
  }

  return (
    <fieldset>
      <legend>Guitar</legend>
      <label>
        Preset
        <select
          onChange={event => setForm(PRESETS[event.target.selectedIndex])}
        >
          {PRESETS.map(({ name }) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label>
        Notes
        <input
          value={form.notes}
          onChange={event => setForm({ ...form, notes: event.target.value })}
        />
      </label>
      <label>
        Cents off
        <input
          value={form.offsets}
          onChange={event => setForm({ ...form, offsets: event.target.value })}
        />
      </label>
      {!isValid && (
        <p role="alert">
          Enter notes such as F#3 and offsets such as -20, separated by spaces.
        </p>
      )}
      <button disabled={!isValid} onClick={playSignal}>
        Play into the microphone
      </button>
    </fieldset>
  );
}
