import { getBeatsPerBar, type Meter } from './meter';

export const BEAT_EMPHASES = ['normal', 'accent', 'mute'] as const;

export type BeatEmphasis = (typeof BEAT_EMPHASES)[number];

/** One entry per beat of `meter`, with the downbeat accented. */
export function createDefaultEmphases(meter: Meter): BeatEmphasis[] {
  return Array.from({ length: getBeatsPerBar(meter) }, (_, beatIndex) =>
    beatIndex === 0 ? 'accent' : 'normal',
  );
}

/** Advances the beat at `beatIndex` through normal, accent and mute. */
export function cycleEmphasis(
  emphases: readonly BeatEmphasis[],
  beatIndex: number,
): BeatEmphasis[] {
  const nextIndex =
    (BEAT_EMPHASES.indexOf(emphases[beatIndex]) + 1) % BEAT_EMPHASES.length;
  return emphases.map((emphasis, index) =>
    index === beatIndex ? BEAT_EMPHASES[nextIndex] : emphasis,
  );
}
