import { createTakePlan, type TakeSettings } from '../../audio/lockIn/takePlan';
import { addPluck } from '../../audio/pluckedString';
import { ClickRenderer } from '../../audio/rhythm/clickRenderer';
import { listBeats } from '../../audio/rhythm/clickTimeline';
import { addNoise } from './noise';
import { generateSilence } from './strings';

const MELODY_HZ = [196, 247, 330, 147, 220];
const NOTE_DECAY_S = 0.12;
const NOTE_DURATION_S = 10 * NOTE_DECAY_S;
const TAIL_S = 0.5;
const NOISE_RMS = 0.0003;

export interface TakeRecordingOptions {
  /** Per grid click; null is a rest. */
  offsetsMs?: readonly (number | null)[];
  /** When the first click starts in the recording. */
  delayS?: number;
  /** Zero for headphones. */
  clickGain?: number;
  sampleRateHz?: number;
}

/** Lock-In's click, from the first sample of the count-in to the end of the last bar. */
export function generateTakeClick(
  settings: TakeSettings,
  sampleRateHz: number,
): Float32Array {
  const { clickSettings } = createTakePlan(settings);
  return new ClickRenderer(sampleRateHz).renderBeats(
    listBeats(clickSettings, 1 + settings.barCount),
  );
}

/** What a microphone captures during a take: the click, plucked notes and noise. */
export function generateTakeRecording(
  settings: TakeSettings,
  options: TakeRecordingOptions = {},
): Float32Array {
  const {
    offsetsMs = [],
    delayS = 0,
    clickGain = 0.3,
    sampleRateHz = 48000,
  } = options;
  const click = generateTakeClick(settings, sampleRateHz);
  const track = generateSilence(
    delayS + click.length / sampleRateHz + TAIL_S,
    sampleRateHz,
  );
  track.set(
    click.map(sample => clickGain * sample),
    Math.round(delayS * sampleRateHz),
  );

  const { clicks } = createTakePlan(settings).grid;
  offsetsMs.forEach((offsetMs, index) => {
    if (offsetMs !== null) {
      const startS = delayS + clicks[index].timeS + offsetMs / 1000;
      const endIndex = Math.round((startS + NOTE_DURATION_S) * sampleRateHz);
      addPluck(track.subarray(0, endIndex), sampleRateHz, {
        frequencyHz: MELODY_HZ[index % MELODY_HZ.length],
        startSeconds: startS,
        decaySeconds: NOTE_DECAY_S,
      });
    }
  });
  return addNoise(track, NOISE_RMS);
}
