import {
  removeBackgroundHum,
  selectRisenPeaks,
  type Background,
} from '../background';
import { DiscontinuityDetector } from '../discontinuityDetector';
import { PeakFinder, sumPower } from '../peakFinder';
import { findSeparableStrings } from '../separability';
import type { TunerInput } from '../tunerInput';
import { isOpenStrum, isRinging } from './soundClassifier';
import { isFitted } from './stringFit';
import { computeOffsetCents } from './stringOffset';
import { fitStrings } from './strumFit';
import { createStrumSpectrum } from './strumSpectrum';

export interface StrumResult {
  /** Per string; null when unheard or inseparable. */
  cents: (number | null)[];
  /** False when the sound was already there before the attack. */
  isNewSound: boolean;
  /** The time of a break in the waveform, of which only one side was read. */
  breakSeconds: number | null;
}

const FFT_SIZE = 16384;

// Six strings then take three hops, each about as long as the transform.
const FITS_PER_HOP = 13;
const MIN_RISEN_POWER_SHARE = 0.3;

function selectLongerSide(frame: Float64Array, position: number): Float64Array {
  const index = Math.round(position * frame.length);
  return position < 0.5 ? frame.subarray(index) : frame.subarray(0, index);
}

/** Runs `task`, passing on only every `batchSize`th of its yields. */
function* batchSteps<Result>(
  task: Generator<void, Result>,
  batchSize: number,
): Generator<void, Result> {
  for (let stepCount = 1; ; stepCount++) {
    const step = task.next();
    if (step.done) {
      return step.value;
    }
    if (stepCount % batchSize === 0) {
      yield;
    }
  }
}

/** Reads the strings from the sound that follows an attack. */
export class StrumAnalyzer {
  private readonly input: TunerInput;
  private readonly targetsHz: readonly number[];
  private readonly finder: PeakFinder;
  private readonly discontinuityDetector: DiscontinuityDetector;

  constructor(input: TunerInput, targetsHz: readonly number[]) {
    this.input = input;
    this.targetsHz = targetsHz;
    this.finder = new PeakFinder(FFT_SIZE, input.rateHz);
    this.discontinuityDetector = new DiscontinuityDetector(
      this.finder.spectrum,
    );
  }

  /**
   * Yields wherever the work should pause until the next hop, so that no block
   * takes long. Returns null for a sound that is not ringing strings.
   */
  *analyze(
    startSeconds: number,
    endSeconds: number,
    background: Background | null,
  ): Generator<void, StrumResult | null> {
    const { finder } = this;
    const frame = this.input.getFrame(startSeconds, endSeconds, FFT_SIZE);
    let framePeaks = finder.findPeaks(frame);
    const breakPosition = this.discontinuityDetector.findBreak();
    if (breakPosition !== null) {
      yield;
      framePeaks = finder.findPeaks(selectLongerSide(frame, breakPosition));
    }
    const peaks = removeBackgroundHum(framePeaks, background);
    if (peaks.length === 0) {
      return null;
    }
    const spectrum = createStrumSpectrum(
      peaks,
      this.targetsHz,
      finder.getResolutionHz(),
    );
    const humPower = sumPower(framePeaks) - sumPower(peaks);
    if (!isRinging(spectrum, finder.computeTotalPower() - humPower)) {
      return null;
    }
    yield;

    const states = yield* batchSteps(
      fitStrings(spectrum, this.targetsHz),
      FITS_PER_HOP,
    );
    const isOpen = isOpenStrum(spectrum, states);
    const separable = findSeparableStrings(this.targetsHz);
    const risenPower = background
      ? sumPower(selectRisenPeaks(peaks, background))
      : 0;
    return {
      cents: states.map((state, index) =>
        isOpen && separable[index] && isFitted(state)
          ? computeOffsetCents(state)
          : null,
      ),
      isNewSound: risenPower > MIN_RISEN_POWER_SHARE * sumPower(peaks),
      breakSeconds:
        breakPosition === null
          ? null
          : startSeconds + breakPosition * (endSeconds - startSeconds),
    };
  }
}
