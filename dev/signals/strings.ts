import {
  addPluck,
  computePluckAmplitudes,
  type Pluck,
} from '../../audio/pluckedString';
import { shiftByCents } from '../../theory/pitch';

interface TrackOptions {
  sampleRateHz?: number;
  /** The length of the whole track, including the silence before `startSeconds`. */
  durationSeconds?: number;
}

export type PluckOptions = TrackOptions & Pluck;

export interface StrumOptions extends Omit<PluckOptions, 'frequencyHz'> {
  targetsHz: readonly number[];
  /** Per string; null mutes the string. All zero by default. */
  offsetsCents?: readonly (number | null)[];
  /** The delay from one string to the next; negative for an up-strum. */
  stringDelaySeconds?: number;
}

const DEFAULTS = {
  sampleRateHz: 48000,
  durationSeconds: 2,
  startSeconds: 0.3,
  amplitude: 0.05,
  inharmonicity: 4e-5,
  partialAmplitudes: computePluckAmplitudes(16),
};

export function generateSilence(
  durationSeconds: number,
  sampleRateHz: number,
): Float32Array {
  return new Float32Array(Math.round(durationSeconds * sampleRateHz));
}

/** One stiff, decaying string. */
export function generatePluck(options: PluckOptions): Float32Array {
  const { sampleRateHz, durationSeconds, ...pluck } = {
    ...DEFAULTS,
    ...options,
  };
  const track = generateSilence(durationSeconds, sampleRateHz);
  addPluck(track, sampleRateHz, pluck);
  return track;
}

/** Stiff, decaying strings plucked in turn. */
export function generateStrum(options: StrumOptions): Float32Array {
  const {
    sampleRateHz,
    durationSeconds,
    targetsHz,
    offsetsCents,
    stringDelaySeconds = 0.015,
    ...pluck
  } = { ...DEFAULTS, ...options };
  const track = generateSilence(durationSeconds, sampleRateHz);
  const firstIndex = stringDelaySeconds < 0 ? targetsHz.length - 1 : 0;
  targetsHz.forEach((targetHz, index) => {
    const offsetCents = offsetsCents ? offsetsCents[index] : 0;
    if (offsetCents !== null) {
      addPluck(track, sampleRateHz, {
        ...pluck,
        frequencyHz: shiftByCents(targetHz, offsetCents),
        startSeconds:
          pluck.startSeconds + (index - firstIndex) * stringDelaySeconds,
      });
    }
  });
  return track;
}
