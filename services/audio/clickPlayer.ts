import { ClickRenderer } from '../../audio/rhythm/clickRenderer';
import {
  createFirstBeat,
  createNextBeat,
  type Beat,
  type ClickSettings,
} from '../../audio/rhythm/clickTimeline';
import type { OutputStream } from '../AudioOutput';

/** Time allowed for scheduling the first beat before it is due. */
const START_DELAY_S = 0.15;
/** Audio queued beyond the next refill; a JavaScript stall up to this long drops nothing. */
const LOOKAHEAD_S = 1.5;
/** A beat due sooner than this cannot be replaced in time. */
const SCHEDULING_MARGIN_S = 0.03;

interface ClickPlayerOptions {
  /** Called from an audio event as each beat starts. */
  onBeat?(beat: Beat): void;
  /** Continues the bar count and ramp from this beat of an earlier player. */
  previousBeat?: Beat;
}

export interface ClickPlayer {
  /** The output frame of time 0 on the click timeline. */
  readonly startFrame: number;
  /** Applies `settings` from the next beat. */
  updateSettings(settings: ClickSettings): void;
  /** Cancels the queued beats and leaves the stream open. */
  stop(): void;
}

interface QueuedBeat {
  beat: Beat;
  cancel(): void;
}

/** Plays the click as one buffer per beat, and refills the queue as each one ends. */
export function startClickPlayer(
  stream: OutputStream,
  initialSettings: ClickSettings,
  { onBeat, previousBeat }: ClickPlayerOptions = {},
): ClickPlayer {
  const { sampleRate } = stream;
  const renderer = new ClickRenderer(sampleRate);
  const startFrame =
    stream.getCurrentFrame() + Math.round(START_DELAY_S * sampleRate);
  let settings = initialSettings;
  let queue: QueuedBeat[] = [];
  const firstBeat = previousBeat
    ? createNextBeat({ ...previousBeat, endS: 0 }, settings)
    : createFirstBeat(settings);
  let lastBeat = firstBeat;

  function getPositionS(): number {
    return (stream.getCurrentFrame() - startFrame) / sampleRate;
  }

  function scheduleBeat(beat: Beat) {
    const cancel = stream.schedule(
      renderer.renderBeats([beat]),
      startFrame + renderer.computeFrameIndex(beat.startS),
      () => {
        queue = queue.filter(queued => queued.beat !== beat);
        fillQueue();
        onBeat?.(queue[0].beat);
      },
    );
    queue.push({ beat, cancel });
  }

  function fillQueue() {
    const positionS = getPositionS();
    while (
      queue.length === 0 ||
      lastBeat.endS < queue[0].beat.endS + LOOKAHEAD_S
    ) {
      lastBeat = createNextBeat(lastBeat, settings);
      // After a stall longer than LOOKAHEAD_S, skipping overdue beats keeps the phase.
      if (lastBeat.startS >= positionS) {
        scheduleBeat(lastBeat);
      }
    }
  }

  scheduleBeat(firstBeat);
  fillQueue();
  // No buffer precedes the first beat, so one silent frame provides its event.
  const cancelStartEvent = stream.schedule(
    new Float32Array(1),
    startFrame - 1,
    () => onBeat?.(firstBeat),
  );

  return {
    startFrame,
    updateSettings(newSettings) {
      settings = newSettings;
      const earliestStartS = getPositionS() + SCHEDULING_MARGIN_S;
      while (queue.length > 1 && lastBeat.startS >= earliestStartS) {
        queue.pop()?.cancel();
        lastBeat = queue[queue.length - 1].beat;
      }
      fillQueue();
    },
    stop() {
      cancelStartEvent();
      queue.forEach(queued => queued.cancel());
    },
  };
}
