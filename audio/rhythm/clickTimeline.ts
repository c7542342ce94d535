import type { BeatEmphasis } from './beatEmphasis';
import type { ClickSound } from './clickSound';
import { getBeatsPerBar, type Meter } from './meter';
import { computeRampBpm, type Ramp } from './ramp';
import { getPulsePattern, type Subdivision } from './subdivision';
import { clampBpm } from './tempo';

export interface ClickSettings {
  /** Ignored while `ramp` is set. */
  readonly bpm: number;
  readonly meter: Meter;
  readonly subdivision: Subdivision;
  /** One entry per beat of the bar. */
  readonly emphases: readonly BeatEmphasis[];
  readonly ramp: Ramp | null;
  /** Bars of undivided beats before the subdivision starts. Defaults to 0. */
  readonly countInBarCount?: number;
  /** Bars, including the count-in, after which beats are silent. Unlimited by default. */
  readonly totalBarCount?: number;
}

export interface Click {
  /** Seconds from the start of the timeline. */
  readonly timeS: number;
  readonly sound: ClickSound;
}

interface BeatPosition {
  readonly startS: number;
  readonly barIndex: number;
  /** Index within the bar. */
  readonly beatIndex: number;
}

/**
 * Times stay unrounded and are converted to frames only when rendered, so
 * rounding error does not accumulate.
 */
export interface Beat extends BeatPosition {
  readonly endS: number;
  readonly bpm: number;
  readonly clicks: readonly Click[];
}

/** The sound of each pulse of the beat at `position`; null is a rest. */
function listPulseSounds(
  { barIndex, beatIndex }: BeatPosition,
  settings: ClickSettings,
): (ClickSound | null)[] {
  const { meter, subdivision, emphases } = settings;
  const { countInBarCount = 0, totalBarCount = Infinity } = settings;
  if (emphases[beatIndex] === 'mute' || barIndex >= totalBarCount) {
    return [];
  }
  const isCountIn = barIndex < countInBarCount;
  const { pulses, pulsesPerBeat } = getPulsePattern(
    isCountIn ? 'quarter' : subdivision,
    meter,
  );
  const patternBarIndex = isCountIn ? 0 : barIndex - countInBarCount;
  const elapsedBeatCount = patternBarIndex * getBeatsPerBar(meter) + beatIndex;
  const firstPulseIndex = (elapsedBeatCount * pulsesPerBeat) % pulses.length;
  const sounds = pulses.slice(firstPulseIndex, firstPulseIndex + pulsesPerBeat);

  // A syncopated pattern can rest on the beat, so the accent takes its first click.
  const accentIndex =
    emphases[beatIndex] === 'accent'
      ? sounds.findIndex(sound => sound !== null)
      : -1;
  return sounds.map((sound, index) =>
    index === accentIndex ? 'accent' : sound,
  );
}

function createBeat(position: BeatPosition, settings: ClickSettings): Beat {
  const bpm = settings.ramp
    ? computeRampBpm(settings.ramp, position.barIndex)
    : clampBpm(settings.bpm);
  const durationS = 60 / bpm;
  const sounds = listPulseSounds(position, settings);
  const clicks = sounds.flatMap((sound, pulseIndex) => {
    const timeS = position.startS + (durationS * pulseIndex) / sounds.length;
    return sound ? [{ timeS, sound }] : [];
  });
  return { ...position, endS: position.startS + durationS, bpm, clicks };
}

export function createFirstBeat(settings: ClickSettings): Beat {
  return createBeat({ startS: 0, barIndex: 0, beatIndex: 0 }, settings);
}

/** `settings` may differ from those of `previous`: the change starts on this beat. */
export function createNextBeat(previous: Beat, settings: ClickSettings): Beat {
  const isNewBar = previous.beatIndex + 1 >= getBeatsPerBar(settings.meter);
  return createBeat(
    {
      startS: previous.endS,
      barIndex: isNewBar ? previous.barIndex + 1 : previous.barIndex,
      beatIndex: isNewBar ? 0 : previous.beatIndex + 1,
    },
    settings,
  );
}

/** The beats of the first `barCount` bars. */
export function listBeats(settings: ClickSettings, barCount: number): Beat[] {
  const beats: Beat[] = [];
  let beat = createFirstBeat(settings);
  while (beat.barIndex < barCount) {
    beats.push(beat);
    beat = createNextBeat(beat, settings);
  }
  return beats;
}
