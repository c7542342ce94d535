import { listBeats } from '../../../audio/rhythm/clickTimeline';
import { DEFAULT_METRONOME_SETTINGS as DEFAULTS } from '../../../model/metronomeSettings';
import { formatProgress, formatRamp } from '../../../text/metronome';

const RAMP = { startBpm: 100, endBpm: 88, stepBpm: 5, barsPerStep: 1 };

test('a descending ramp is formatted with a negative step', () => {
  expect(formatRamp(RAMP)).toBe('100 to 88 BPM, −5 every bar');
});

test('progress announces a shortened last step, then the held tempo', () => {
  const downbeats = listBeats({ ...DEFAULTS, ramp: RAMP }, 4).filter(
    beat => beat.beatIndex === 0,
  );

  expect(downbeats.map(beat => formatProgress(beat, RAMP))).toEqual([
    'Bar 1 · 95 in 1 bar',
    'Bar 2 · 90 in 1 bar',
    'Bar 3 · 88 in 1 bar',
    'Bar 4 · holding 88',
  ]);
});
