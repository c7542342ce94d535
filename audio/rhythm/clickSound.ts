const HIGH_HZ = 3136;
const MIDDLE_HZ = 2637;
const LOW_HZ = 2349;

export const CLICK_FREQUENCIES_HZ = [LOW_HZ, MIDDLE_HZ, HIGH_HZ] as const;

/** Outside this band every click is over 45 dB down, so onset detection can ignore it. */
export const CLICK_BAND = { minHz: 1900, maxHz: 3600 } as const;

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
const CLICK_DURATION_S = 0.025;

export const CLICK_PEAK_S = 0.004;
const ENVELOPE_ORDER = 4;

/** A gamma envelope with a peak of 1. Its smooth attack keeps the spectrum narrow. */
export function computeClickEnvelope(timeS: number): number {
  const ratio = timeS / CLICK_PEAK_S;
  return (ratio * Math.exp(1 - ratio)) ** ENVELOPE_ORDER;
}

export function getClickFrequencyHz(sound: ClickSound): number {
  return CLICK_SOUNDS[sound].frequencyHz;
}

/**
 * A tone burst in the range of wooden claves, where small speakers are
 * efficient and a guitar has little energy.
 */
export function synthesizeClick(
  sound: ClickSound,
  sampleRateHz: number,
): Float32Array {
  const { frequencyHz, gain } = CLICK_SOUNDS[sound];
  const samples = new Float32Array(Math.round(CLICK_DURATION_S * sampleRateHz));
  for (let index = 0; index < samples.length; index++) {
    const timeS = index / sampleRateHz;
    const carrier = Math.sin(2 * Math.PI * frequencyHz * timeS);
    samples[index] = gain * computeClickEnvelope(timeS) * carrier;
  }
  return samples;
}
