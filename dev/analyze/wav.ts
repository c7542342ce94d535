import { readFileSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { z } from 'zod';

interface Recording {
  samples: Float32Array;
  sampleRateHz: number;
}

const formatSchema = z.object({
  numChannels: z.literal(1),
  bitsPerSample: z.literal(16),
  sampleRate: z.number(),
});

const FULL_SCALE = 32768;

/** Reads a mono 16-bit WAV file. */
export function readWav(path: string): Recording {
  const wav = new WaveFile(readFileSync(path));
  const { sampleRate } = formatSchema.parse(wav.fmt);
  return {
    samples: new Float32Array(wav.getSamples()).map(
      value => value / FULL_SCALE,
    ),
    sampleRateHz: sampleRate,
  };
}

/** Writes a mono 16-bit WAV file. */
export function writeWav(path: string, recording: Recording): void {
  const wav = new WaveFile();
  wav.fromScratch(1, recording.sampleRateHz, '32f', recording.samples);
  wav.toBitDepth('16');
  writeFileSync(path, wav.toBuffer());
}
