import { z } from 'zod';
import {
  RhythmDetector,
  type RhythmEvents,
} from '../../audio/lockIn/rhythmDetector';
import { Take } from '../../audio/lockIn/take';
import {
  createTakePlan,
  TAKE_BAR_COUNTS,
  type TakePlan,
} from '../../audio/lockIn/takePlan';
import { SUBDIVISIONS } from '../../audio/rhythm/subdivision';
import { DEFAULT_LOCK_IN_SETTINGS } from '../../model/lockInSettings';
import { splitIntoBlocks } from '../signals/blocks';
import { generateTakeClick } from '../signals/takes';
import type { Job } from './job';
import { readWav, writeWav } from './wav';

const CLICK_SAMPLE_RATE_HZ = 48000;

const patternSchema = z.object({
  bpm: z.number(),
  subdivision: z.enum(SUBDIVISIONS),
});
const clickSchema = patternSchema.extend({ bars: z.int().positive() });

function detectEvents(path: string, plan: TakePlan): RhythmEvents[] {
  const { samples, sampleRateHz } = readWav(path);
  const detector = new RhythmDetector(sampleRateHz, plan.grid.pulseS);
  return splitIntoBlocks(samples).map(block => detector.push(block));
}

export function analyzeOnsets(job: Job) {
  const plan = createTakePlan(DEFAULT_LOCK_IN_SETTINGS);
  return {
    onsets: detectEvents(job.file, plan).flatMap(events => events.onsetTimesS),
  };
}

/** The job's `bars` includes the count-in. */
export function writeClick(job: Job) {
  const { bars, ...pattern } = clickSchema.parse(job);
  writeWav(job.file, {
    samples: generateTakeClick(
      { ...pattern, barCount: bars - 1 },
      CLICK_SAMPLE_RATE_HZ,
    ),
    sampleRateHz: CLICK_SAMPLE_RATE_HZ,
  });
  return {};
}

/** Runs the longest take and stops it when the file ends. */
export function analyzeLockIn(job: Job) {
  const plan = createTakePlan({
    ...patternSchema.parse(job),
    barCount: Math.max(...TAKE_BAR_COUNTS),
  });
  const take = new Take(plan, 0);
  detectEvents(job.file, plan).forEach(events => take.addEvents(events));
  const hits = take.computeResult()?.hits ?? [];
  return { hits: hits.map(hit => [hit.gridIndex, hit.offsetMs]) };
}
