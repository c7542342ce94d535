const HIGH_HZ = 3136;
const MIDDLE_HZ = 2637;
const LOW_HZ = 2349;

const CLICK_SOUNDS = {
  accent: { frequencyHz: HIGH_HZ, gain: 0.95 },
  beat: { frequencyHz: MIDDLE_HZ, gain: 0.8 },
  offbeat: { frequencyHz: LOW_HZ, gain: 0.45 },
  rightAccent: { frequencyHz: MIDDLE_HZ, gain: 0.8 },
  right: { frequencyHz: MIDDLE_HZ, gain: 0.35 },
  leftAccent: { frequencyHz: LOW_HZ, gain: 0.8 },
  left: { frequencyHz: LOW_HZ, gain: 0.35 },
} as const;

export type ClickSound = keyof typeof CLICK_SOUNDS;

/** Shorter than the shortest pulse (50 ms), so that clicks never overlap. */
export const CLICK_DURATION_S = 0.025;

const ENVELOPE_PEAK_S = 0.004;
const ENVELOPE_ORDER = 4;

/** A gamma envelope with a peak of 1. Its smooth attack keeps the spectrum narrow. */
function computeClickEnvelope(timeS: number): number {
  const ratio = timeS / ENVELOPE_PEAK_S;
  return (ratio * Math.exp(1 - ratio)) ** ENVELOPE_ORDER;
}

/**
 * A tone burst in the range of wooden claves, where small speakers are
 * efficient and a guitar has little energy.
 */
export function synthesizeClick(
  sound: ClickSound,
  sampleRate: number,
): Float32Array {
  const { frequencyHz, gain } = CLICK_SOUNDS[sound];
  const samples = new Float32Array(Math.round(CLICK_DURATION_S * sampleRate));
  for (let index = 0; index < samples.length; index++) {
    const timeS = index / sampleRate;
    const carrier = Math.sin(2 * Math.PI * frequencyHz * timeS);
    samples[index] = gain * computeClickEnvelope(timeS) * carrier;
  }
  return samples;
}
