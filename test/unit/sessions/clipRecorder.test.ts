import { WaveFile } from 'wavefile';
import { ClipRecorder } from '../../../audio/ClipRecorder';

test('encodes a mono 16-bit WAV file with clipped samples', () => {
  const recorder = new ClipRecorder(44100);
  recorder.push(new Float32Array([0, 0.5, -2]));

  const wav = new WaveFile(recorder.encodeWav());

  expect(wav.fmt).toMatchObject({
    sampleRate: 44100,
    numChannels: 1,
    bitsPerSample: 16,
  });
  expect([...wav.getSamples()]).toEqual([0, 16384, -32767]);
});

test('truncates the block that crosses 60 s', () => {
  const recorder = new ClipRecorder(100);
  recorder.push(new Float32Array(5990));

  recorder.push(new Float32Array(64));

  expect(recorder.durationS).toBe(60);
});
