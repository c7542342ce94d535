import { removeBackgroundHum, selectRisenPeaks } from '../background';
import { DiscontinuityDetector } from '../discontinuityDetector';
import { PeakFinder, sumPower } from '../peakFinder';
import { findSeparableStrings } from '../separability';
import type { Attack, TunerInput } from '../tunerInput';
import { isRinging, selectStrummedStrings } from './soundClassifier';
import { computeOffsetCents, fitStrings } from './strumFit';
import { createStrumSpectrum } from './strumSpectrum';

export interface StrumResult {
  /** Per string; null when unheard or inseparable. */
  cents: (number | null)[];
  /** False when the sound was already there before the attack. */
  isNewSound: boolean;
}

const FFT_SIZE = 16384;
// The attack is noisy, and sharp while the strings swing widely.
const SKIPPED_ATTACK_SECONDS = 0.12;
const FITS_PER_HOP = 10;
const MIN_RISEN_POWER_SHARE = 0.3;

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
    { startSeconds, background }: Attack,
    endSeconds: number,
  ): Generator<void, StrumResult | null> {
    const frame = this.input.getFrame(
      startSeconds + SKIPPED_ATTACK_SECONDS,
      endSeconds,
      FFT_SIZE,
    );
    const peaks = removeBackgroundHum(
      yield* this.findUnbrokenPeaks(frame),
      background,
    );
    if (peaks.length === 0) {
      return null;
    }
    yield;

    const spectrum = createStrumSpectrum(
      peaks,
      this.targetsHz,
      this.finder.getResolutionHz(),
    );
    if (!isRinging(spectrum)) {
      return null;
    }
    const states = yield* batchSteps(
      fitStrings(spectrum, this.targetsHz),
      FITS_PER_HOP,
    );
    const separable = findSeparableStrings(this.targetsHz);
    const risenPower = background
      ? sumPower(selectRisenPeaks(peaks, background))
      : 0;
    return {
      cents: selectStrummedStrings(spectrum, states).map((fit, index) =>
        fit && separable[index] ? computeOffsetCents(fit) : null,
      ),
      isNewSound: risenPower > MIN_RISEN_POWER_SHARE * sumPower(peaks),
    };
  }

  /** The peaks of `frame`, or of its longer part if the waveform has a break. */
  private *findUnbrokenPeaks(frame: Float64Array) {
    const peaks = this.finder.findPeaks(frame);
    const position = this.discontinuityDetector.findBreak();
    if (position === null) {
      return peaks;
    }
    yield;
    const index = Math.round(position * frame.length);
    return this.finder.findPeaks(
      position < 0.5 ? frame.subarray(index) : frame.subarray(0, index),
    );
  }
}
