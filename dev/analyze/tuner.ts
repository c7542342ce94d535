import { z } from 'zod';
import { SingleTuner } from '../../audio/tuner/singleTuner';
import { StrumTuner } from '../../audio/tuner/strumTuner';
import { noteToMidi } from '../../theory/notes';
import { midiToFrequency } from '../../theory/pitch';
import { splitIntoBlocks } from '../signals/blocks';
import type { Job } from './job';
import { readWav } from './wav';

const A4_HZ = 440;

const strumJobSchema = z.object({ notes: z.array(z.string()) });

export function analyzeStrum(job: Job) {
  const { notes } = strumJobSchema.parse(job);
  const { samples, sampleRateHz } = readWav(job.file);
  const tuner = new StrumTuner(
    sampleRateHz,
    notes.map(note => midiToFrequency(noteToMidi(note), A4_HZ)),
  );
  const readings = splitIntoBlocks(samples).map(block => tuner.push(block));
  return { cents: readings.at(-1)?.cents ?? notes.map(() => null) };
}

export function analyzeSingle(job: Job) {
  const { samples, sampleRateHz } = readWav(job.file);
  const tuner = new SingleTuner(sampleRateHz);
  const readings = splitIntoBlocks(samples).map(block => tuner.push(block));
  return { hz: readings.at(-1)?.frequencyHz ?? null };
}
