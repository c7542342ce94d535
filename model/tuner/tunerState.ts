import type {
  SingleReading,
  StrumReading,
  StrumStatus,
} from '../../audio/tuner/readings';
import { isStrumSupported } from '../../audio/tuner/separability';
import {
  computeCents,
  frequencyToMidi,
  midiToFrequency,
} from '../../theory/pitch';
import type { CentsPerString } from '../cents';
import type { StringTarget } from './stringTargets';

/** Four to five seconds of readings. */
export const TRACE_LENGTH = 120;

export type TunerMode = 'strum' | 'single';

export interface TunerConfig {
  targets: readonly StringTarget[];
  a4Hz: number;
}

/** A note played alone. */
export interface Pitch {
  midi: number;
  cents: number;
  /** Null if `midi` is not the target of any string. */
  stringIndex: number | null;
  /** False once the note has died and its last value is held. */
  isLive: boolean;
}

export interface TunerState extends TunerConfig {
  canStrum: boolean;
  mode: TunerMode;
  lockedIndex: number | null;
  strumStatus: StrumStatus;
  /** Each string's latest settled offset, from either mode. */
  settledCents: CentsPerString;
  pitch: Pitch | null;
  /** The recent offsets of `pitch`, oldest first. */
  traceCents: readonly number[];
}

export function createTunerState({ targets, a4Hz }: TunerConfig): TunerState {
  const canStrum = isStrumSupported(targets.map(target => target.frequencyHz));
  return {
    targets,
    a4Hz,
    canStrum,
    mode: canStrum ? 'strum' : 'single',
    lockedIndex: null,
    strumStatus: 'idle',
    settledCents: targets.map(() => null),
    pitch: null,
    traceCents: [],
  };
}

/** Clears all measurements. The mode is kept unless support for strumming changes. */
export function applyConfig(
  state: TunerState,
  config: TunerConfig,
): TunerState {
  const nextState = createTunerState(config);
  return nextState.canStrum === state.canStrum
    ? { ...nextState, mode: state.mode }
    : nextState;
}

export function selectMode(state: TunerState, mode: TunerMode): TunerState {
  return {
    ...state,
    mode,
    lockedIndex: null,
    strumStatus: 'idle',
    pitch: null,
    traceCents: [],
  };
}

export function toggleLock(state: TunerState, stringIndex: number): TunerState {
  const lockedIndex = state.lockedIndex === stringIndex ? null : stringIndex;
  return { ...selectMode(state, 'single'), lockedIndex };
}

/** Keeps the measurements when input stops in the middle of a sound. */
export function holdMeasurements(state: TunerState): TunerState {
  const { mode, pitch, strumStatus } = state;
  return {
    ...state,
    strumStatus: strumStatus === 'measuring' ? 'idle' : strumStatus,
    pitch: mode === 'single' && pitch ? { ...pitch, isLive: false } : null,
  };
}

export function applyStrumReading(
  state: TunerState,
  reading: StrumReading,
): TunerState {
  const { status, cents, activeString } = reading;
  if (status === 'idle') {
    return state;
  }
  const settledCents = state.targets.map(({ isSeparable }, index) => {
    const isUnsettled =
      activeString?.index === index && !activeString.isSettled;
    return isSeparable && !isUnsettled
      ? cents[index]
      : state.settledCents[index];
  });
  return {
    ...state,
    strumStatus: status,
    settledCents,
    pitch: getActivePitch(state, reading),
  };
}

function getActivePitch(
  { targets }: TunerState,
  reading: StrumReading,
): Pitch | null {
  if (reading.activeString === null) {
    return null;
  }
  const stringIndex = reading.activeString.index;
  const cents = reading.cents[stringIndex];
  return cents === null
    ? null
    : { midi: targets[stringIndex].midi, cents, stringIndex, isLive: true };
}

function identifyPitch(
  state: TunerState,
  { frequencyHz, isLive }: SingleReading,
): Pitch {
  const { targets, a4Hz, lockedIndex } = state;
  const midi =
    lockedIndex === null
      ? Math.round(frequencyToMidi(frequencyHz, a4Hz))
      : targets[lockedIndex].midi;
  const stringIndex =
    lockedIndex ?? targets.findIndex(target => target.midi === midi);
  return {
    midi,
    cents: computeCents(frequencyHz, midiToFrequency(midi, a4Hz)),
    stringIndex: stringIndex < 0 ? null : stringIndex,
    isLive,
  };
}

export function applySingleReading(
  state: TunerState,
  reading: SingleReading | null,
): TunerState {
  if (reading === null) {
    return state;
  }
  const pitch = identifyPitch(state, reading);
  const earlierCents = pitch.midi === state.pitch?.midi ? state.traceCents : [];
  return {
    ...state,
    pitch,
    settledCents: state.settledCents.map((cents, index) =>
      reading.isSettled && index === pitch.stringIndex ? pitch.cents : cents,
    ),
    traceCents: [...earlierCents, pitch.cents].slice(-TRACE_LENGTH),
  };
}
