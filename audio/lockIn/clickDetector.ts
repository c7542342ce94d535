import type { FrameStream } from '../onset/frameStream';
import { appendToWindow } from '../onset/slidingWindow';
import { CLICK_FREQUENCIES_HZ, CLICK_PEAK_S } from '../rhythm/clickSound';
import { ClickFilter } from './clickFilter';

export interface PitchedClick {
  readonly timeS: number;
  readonly frequencyHz: number;
}

/** Frames this far from a click's center do not overlap it. */
const BURST_RADIUS_FRAMES = 3;
const MIN_BURST_POWER = 1e-9;
const MIN_RISE_RATIO = 10;
/** Lower than the rise, because the room's reverberation follows a click. */
const MIN_FALL_RATIO = 3;
const SEARCH_RADIUS_S = 0.008;
/** How much more a click excites its own filter than the others; a pick attack is broadband. */
const MIN_SELECTIVITY = 2.5;

/** Whether the middle of `powers` is a short, isolated peak. */
function isBurst(powers: Float64Array): boolean {
  const power = powers[BURST_RADIUS_FRAMES];
  return (
    power > MIN_BURST_POWER &&
    power > powers[BURST_RADIUS_FRAMES - 1] &&
    power >= powers[BURST_RADIUS_FRAMES + 1] &&
    power > MIN_RISE_RATIO * powers[0] &&
    power > MIN_FALL_RATIO * powers[powers.length - 1]
  );
}

/** Finds sounds like the metronome's click in the microphone stream. */
export class ClickDetector {
  private readonly channels: {
    filter: ClickFilter;
    bin: number;
    powers: Float64Array;
  }[];

  constructor(private readonly frames: FrameStream) {
    this.channels = CLICK_FREQUENCIES_HZ.map(frequencyHz => ({
      filter: new ClickFilter(frequencyHz, frames.samples.rateHz),
      bin: Math.round(frequencyHz / frames.spectrum.binHz),
      powers: new Float64Array(2 * BURST_RADIUS_FRAMES + 1),
    }));
  }

  /** Call once per frame. The result's `timeS` is the stream time of the click's start. */
  processFrame(): PitchedClick | null {
    let click: PitchedClick | null = null;
    for (const { filter, bin, powers } of this.channels) {
      appendToWindow(powers, this.frames.spectrum.power[bin]);
      if (isBurst(powers)) {
        click ??= this.locateClick(filter);
      }
    }
    return click;
  }

  private locateClick(filter: ClickFilter): PitchedClick | null {
    const { history, rateHz } = this.frames.samples;
    const estimateS =
      this.frames.getFrameTimeS(BURST_RADIUS_FRAMES) - CLICK_PEAK_S;
    const startIndex = filter.findPeakIndex(
      history,
      Math.round(estimateS * rateHz),
      SEARCH_RADIUS_S * rateHz,
    );
    const maxOtherResponse =
      filter.computeResponse(history, startIndex) / MIN_SELECTIVITY;
    const isNarrowBand = this.channels.every(
      other =>
        other.filter === filter ||
        other.filter.computeResponse(history, startIndex) < maxOtherResponse,
    );
    return isNarrowBand
      ? { timeS: startIndex / rateHz, frequencyHz: filter.frequencyHz }
      : null;
  }
}
