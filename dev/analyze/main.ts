// Reads one JSON job per line on standard input and prints one JSON answer per line.
import { createInterface } from 'node:readline';
import { analyzeChord } from './chord';
import { jobSchema, type Job } from './job';
import { analyzeLockIn, analyzeOnsets, writeClick } from './rhythm';
import { analyzeSingle, analyzeStrum } from './tuner';

const HANDLERS: Partial<Record<string, (job: Job) => object>> = {
  strum: analyzeStrum,
  single: analyzeSingle,
  chord: analyzeChord,
  onsets: analyzeOnsets,
  click: writeClick,
  lockin: analyzeLockIn,
};

function processJob(line: string): object {
  const job = jobSchema.parse(JSON.parse(line));
  const handler = HANDLERS[job.mode];
  if (!handler) {
    throw new Error(
      `Unknown mode "${job.mode}"; expected one of ${Object.keys(HANDLERS).join(', ')}`,
    );
  }
  return handler(job);
}

createInterface({ input: process.stdin }).on('line', line => {
  if (line.trim()) {
    console.log(JSON.stringify(processJob(line)));
  }
});
