import { createDefaultEmphases } from '../rhythm/beatEmphasis';
import { getClickFrequencyHz } from '../rhythm/clickSound';
import {
  listBeats,
  type Beat,
  type ClickSettings,
} from '../rhythm/clickTimeline';
import { getBeatsPerBar, type Meter } from '../rhythm/meter';
import {
  getPulsePattern,
  listSubdivisions,
  type Subdivision,
} from '../rhythm/subdivision';
import type { PitchedClick } from './clickDetector';

export const TAKE_METER: Meter = '4/4';
const TAKE_BEATS_PER_BAR = getBeatsPerBar(TAKE_METER);
export const TAKE_BAR_COUNTS = [4, 8, 16, 32] as const;

/**
 * At 60 ms every note would be in the pocket, and below this the onset detector
 * starts to merge consecutive notes into a strum.
 */
const MIN_PULSE_S = 0.1;

export interface TakeSettings {
  readonly bpm: number;
  readonly subdivision: Subdivision;
  /** Scored bars, after the count-in bar. */
  readonly barCount: number;
}

/** The times that notes are scored against. */
export interface Grid {
  /** The pattern's clicks after the count-in, in timeline time. */
  readonly clicks: readonly PitchedClick[];
  /** The pattern's underlying pulse, such as the sixteenth of a clave. */
  readonly pulseS: number;
  /** The scored bars, moved half a pulse earlier so that each pulse is centered. */
  readonly startS: number;
  readonly endS: number;
}

export interface TakePlan {
  readonly clickSettings: ClickSettings;
  readonly countInClicks: readonly PitchedClick[];
  readonly grid: Grid;
}

function computePulseS(bpm: number, subdivision: Subdivision): number {
  return 60 / (bpm * getPulsePattern(subdivision, TAKE_METER).pulsesPerBeat);
}

function listClicks(beats: readonly Beat[]): PitchedClick[] {
  return beats
    .flatMap(beat => beat.clicks)
    .map(({ timeS, sound }) => ({
      timeS,
      frequencyHz: getClickFrequencyHz(sound),
    }));
}

/** The subdivisions whose grid is sparse enough to score at `bpm`. */
export function listScorableSubdivisions(bpm: number): Subdivision[] {
  return listSubdivisions(TAKE_METER).filter(
    subdivision => computePulseS(bpm, subdivision) >= MIN_PULSE_S,
  );
}

export function createTakePlan({
  bpm,
  subdivision,
  barCount,
}: TakeSettings): TakePlan {
  const clickSettings: ClickSettings = {
    bpm,
    subdivision,
    meter: TAKE_METER,
    emphases: createDefaultEmphases(TAKE_METER),
    ramp: null,
    countInBarCount: 1,
    totalBarCount: 1 + barCount,
  };
  const beats = listBeats(clickSettings, 1 + barCount);
  const pulseS = computePulseS(bpm, subdivision);
  return {
    clickSettings,
    countInClicks: listClicks(beats.slice(0, TAKE_BEATS_PER_BAR)),
    grid: {
      clicks: listClicks(beats.slice(TAKE_BEATS_PER_BAR)),
      pulseS,
      startS: beats[TAKE_BEATS_PER_BAR - 1].endS - pulseS / 2,
      endS: beats[beats.length - 1].endS - pulseS / 2,
    },
  };
}
