import { removeHum } from './hum';
import { PeakFinder } from './peakFinder';
import type { StrumReading } from './readings';
import { findSeparableStrings, MIN_STRUM_STRING_COUNT } from './separability';
import { computeOffsetCents, fitStrings } from './strum/strumFit';
import { TunerInput, type Attack } from './tunerInput';

const FFT_SIZE = 16384;
const SKIP_SECONDS = 0.12;
const AGES = [0.6, 1.44];

export class StrumTuner {
  private readonly input: TunerInput;
  private readonly finder: PeakFinder;
  private readonly targetsHz: readonly number[];
  private reading: StrumReading;
  private attack: Attack | null = null;
  private stage = 0;

  constructor(sampleRateHz: number, targetsHz: readonly number[]) {
    this.input = new TunerInput(sampleRateHz);
    this.finder = new PeakFinder(FFT_SIZE, this.input.rateHz);
    this.targetsHz = targetsHz;
    this.reading = {
      status: 'idle',
      cents: targetsHz.map(() => null),
      activeString: null,
    };
  }

  push(block: Float32Array): StrumReading {
    this.input.push(block, () => this.update());
    return this.reading;
  }

  private update(): void {
    const { attack } = this.input;
    if (attack !== this.attack) this.stage = 0;
    this.attack = attack;
    if (
      !attack ||
      !(this.input.getTimeSeconds() - attack.startSeconds >= AGES[this.stage])
    )
      return;
    this.stage++;
    const peaks = removeHum(
      this.finder.findPeaks(
        this.input.getFrame(attack.startSeconds + SKIP_SECONDS, FFT_SIZE),
      ),
      attack.humPeaks,
    );
    const separable = findSeparableStrings(this.targetsHz);
    const cents = fitStrings(
      peaks,
      this.targetsHz,
      this.finder.getResolutionHz(),
    ).map((fit, index) =>
      fit && separable[index]
        ? computeOffsetCents(fit, this.targetsHz[index])
        : null,
    );
    const count = cents.filter(value => value !== null).length;
    if (count > 0)
      this.reading = {
        status:
          count < MIN_STRUM_STRING_COUNT
            ? 'incomplete'
            : this.stage < AGES.length
              ? 'measuring'
              : 'final',
        cents,
        activeString: null,
      };
  }
}
