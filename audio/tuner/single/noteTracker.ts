import { computeCents, shiftByCents } from '../../../theory/pitch';
import { isMainsHarmonic, removeHum } from '../hum';
import { sumPower, type Peak } from '../peakFinder';
import type { SingleReading } from '../readings';
import type { Attack, TunerInput } from '../tunerInput';
import {
  collectSeries,
  findFundamentalHz,
  type FrequencyRange,
} from './noteFinder';
import { PartialMeter } from './partialMeter';
import { PitchSmoother } from './pitchSmoother';

const MIN_AGE_SECONDS = 0.12;
const IDENTIFICATION_SECONDS = 0.45;
const MIN_SIGNAL_TO_NOISE = 100;
const REFERENCE_HZ = 440;

export class NoteTracker {
  reading: SingleReading | null = null;
  purity = 0;
  private readonly input: TunerInput;
  private readonly range: FrequencyRange;
  private readonly meter: PartialMeter;
  private readonly smoother = new PitchSmoother();
  private attack: Attack | null = null;
  private pluckCount = 0;

  constructor(input: TunerInput, range: FrequencyRange) {
    this.input = input;
    this.range = range;
    this.meter = new PartialMeter(input);
  }

  update(): void {
    const next = this.measure();
    if (next) {
      this.reading = next;
    } else if (this.reading?.isLive) {
      this.reading = { ...this.reading, isLive: false };
    }
  }

  private measure(): SingleReading | null {
    const { attack } = this.input;
    if (!attack || this.input.isDamped()) return null;
    const ageSeconds = this.input.getTimeSeconds() - attack.startSeconds;
    if (
      ageSeconds < MIN_AGE_SECONDS ||
      (ageSeconds > IDENTIFICATION_SECONDS && !this.reading?.isLive)
    )
      return null;
    const peaks = removeHum(
      this.meter.analyzeFrame(attack.startSeconds),
      attack.humPeaks,
    );
    const noteHz =
      ageSeconds > IDENTIFICATION_SECONDS
        ? this.reading?.frequencyHz
        : this.identify(peaks, attack);
    if (!noteHz) return null;
    const partials = this.meter.measurePartials(
      collectSeries(peaks, noteHz),
      REFERENCE_HZ,
      attack.humPeaks,
    );
    if (partials.length === 0) return null;
    if (!this.meter.hasPhaseReference) this.smoother.reset();
    if (attack !== this.attack) this.pluckCount++;
    this.attack = attack;
    const frequencyHz = shiftByCents(
      REFERENCE_HZ,
      this.smoother.addFrame(partials),
    );
    return {
      frequencyHz,
      isLive: true,
      isSettled: this.smoother.isSettled(),
      ageSeconds,
      pluckCount: this.pluckCount,
    };
  }

  private identify(peaks: Peak[], { priorPower }: Attack): number | null {
    const risen = priorPower
      ? this.meter.selectRisenPeaks(peaks, priorPower)
      : peaks;
    const noteHz = findFundamentalHz(risen, this.range);
    if (noteHz === null || (!priorPower && isMainsHarmonic(noteHz)))
      return null;
    const series = collectSeries(risen, noteHz);
    this.purity = sumPower(series) / sumPower(risen);
    return series.some(
      peak => peak.power > MIN_SIGNAL_TO_NOISE * peak.noisePower,
    )
      ? noteHz
      : null;
  }
}
