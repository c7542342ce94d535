import { computeCents, shiftByCents } from '../../../theory/pitch';
import {
  removeBackgroundHum,
  selectRisenPeaks,
  type Background,
} from '../background';
import { isMainsHarmonic, WIDE_HUM_TOLERANCE_HZ } from '../hum';
import { combinePartials } from '../partials';
import { isClearOfNoise, sumPower, type Peak } from '../peakFinder';
import type { SingleReading } from '../readings';
import type { TunerInput } from '../tunerInput';
import {
  collectSeries,
  type FrequencyRange,
  type HarmonicPeak,
} from './noteFinder';
import { identifyNote, type IdentifiedNote } from './noteIdentifier';
import { PartialMeter, REFERENCE_HZ } from './partialMeter';
import { PitchSmoother } from './pitchSmoother';

interface Note extends IdentifiedNote {
  startSeconds: number;
  minVariance: number;
  series: readonly HarmonicPeak[];
}

const MIN_FRAME_SECONDS = 0.12;
// After this the note is only followed, so its octave cannot flip as partials die.
const IDENTIFICATION_SECONDS = 0.45;
const MIN_PLUCK_POWER_SHARE = 0.1;
// Bowed and slurred notes have no attack, so the tracker also looks for them at intervals.
const PROBE_INTERVAL_SECONDS = 0.3;
const MIN_PROBE_PURITY = 0.7;
const MIN_PROBE_POWER_RATIO = 0.03;
const SAME_NOTE_CENTS = 50;
const SUSPECT_JUMP_CENTS = 0.5;
// A note ends when noise makes it this imprecise, in cents² and relative to its best.
const MAX_VARIANCE = 2;
const MAX_VARIANCE_GROWTH = 30;

/** Identifies each new note, then follows its pitch until it dies. */
export class NoteTracker {
  reading: SingleReading | null = null;
  note: Note | null = null;
  private readonly input: TunerInput;
  private readonly range: FrequencyRange;
  private readonly meter: PartialMeter;
  private readonly smoother = new PitchSmoother();
  private pluckCount = 0;
  private lastNotePower = 0;
  private breakSeconds = 0;
  private nextProbeSeconds = PROBE_INTERVAL_SECONDS;

  constructor(input: TunerInput, range: FrequencyRange) {
    this.input = input;
    this.range = range;
    this.meter = new PartialMeter(input);
  }

  /** Advances by one hop. */
  update(): void {
    const { attack } = this.input;
    const nowSeconds = this.input.getTimeSeconds();
    if (this.input.isDamped()) {
      this.breakSeconds = nowSeconds;
      this.endNote();
    }
    const frameStartSeconds = Math.max(
      attack?.startSeconds ?? 0,
      this.breakSeconds,
    );
    if (!attack || nowSeconds - frameStartSeconds < MIN_FRAME_SECONDS) {
      return;
    }
    const background =
      nowSeconds - attack.startSeconds < IDENTIFICATION_SECONDS
        ? attack.background
        : null;
    const isProbeDue = nowSeconds >= this.nextProbeSeconds;
    if (!this.note && !background && !isProbeDue) {
      return;
    }

    const peaks = removeBackgroundHum(
      this.meter.analyzeFrame(frameStartSeconds),
      attack.background,
    );
    if (background) {
      this.identifyPluck(peaks, background, attack.startSeconds);
    } else if (isProbeDue && this.meter.isFrameFull) {
      this.nextProbeSeconds = nowSeconds + PROBE_INTERVAL_SECONDS;
      this.probeForNote(peaks);
    }
    if (this.note) {
      this.measureNote(this.note, peaks, attack.background?.humPeaks ?? []);
    }
  }

  measureFirstPartialHz(): number | null {
    const { note } = this;
    return note && this.meter.fitFirstPartialHz(note.series, note.frequencyHz);
  }

  endNote(): void {
    this.note = null;
    if (this.reading?.isLive) {
      this.reading = { ...this.reading, isLive: false };
    }
  }

  // Only what grew at the attack counts, which leaves out hum and strings that still ring.
  private identifyPluck(
    peaks: readonly Peak[],
    background: Background,
    startSeconds: number,
  ): void {
    const found = identifyNote(selectRisenPeaks(peaks, background), this.range);
    if (!found || found.power < MIN_PLUCK_POWER_SHARE * sumPower(peaks)) {
      return;
    }
    const { note } = this;
    if (
      note?.startSeconds === startSeconds &&
      Math.abs(computeCents(found.frequencyHz, note.frequencyHz)) <
        SAME_NOTE_CENTS
    ) {
      note.purity = found.purity;
    } else {
      this.startNote(found, startSeconds);
    }
  }

  private probeForNote(peaks: readonly Peak[]): void {
    const followedPower = this.note
      ? sumPower(collectSeries(peaks, this.note.frequencyHz))
      : 0;
    const hasTone = peaks.some(
      peak =>
        isClearOfNoise(peak) &&
        !isMainsHarmonic(peak.frequencyHz, WIDE_HUM_TOLERANCE_HZ),
    );
    if (!hasTone || followedPower > (1 - MIN_PROBE_PURITY) * sumPower(peaks)) {
      return;
    }
    const found = identifyNote(peaks, this.range);
    if (
      found &&
      found.purity > MIN_PROBE_PURITY &&
      found.power > MIN_PROBE_POWER_RATIO * this.lastNotePower
    ) {
      this.startNote(
        found,
        this.input.getTimeSeconds() - PROBE_INTERVAL_SECONDS,
      );
    }
  }

  private startNote(found: IdentifiedNote, startSeconds: number): void {
    this.note = { ...found, startSeconds, minVariance: Infinity, series: [] };
    this.lastNotePower = found.power;
    this.pluckCount++;
    this.smoother.reset();
  }

  private measureNote(
    note: Note,
    peaks: readonly Peak[],
    humPeaks: readonly Peak[],
  ): void {
    const { meter, smoother } = this;
    note.series = collectSeries(peaks, note.frequencyHz);
    const partials = meter.measurePartials(note.series, humPeaks);
    const pitch = partials.length > 0 ? combinePartials(partials) : null;
    const isSteady =
      pitch &&
      Math.abs(pitch.cents - computeCents(note.frequencyHz, REFERENCE_HZ)) <
        SUSPECT_JUMP_CENTS;
    const isAudible =
      pitch &&
      pitch.variance <
        Math.max(MAX_VARIANCE, MAX_VARIANCE_GROWTH * note.minVariance);
    const breakSeconds =
      isSteady && isAudible ? null : meter.findBreakSeconds();
    if (breakSeconds !== null) {
      this.breakSeconds = breakSeconds;
      return;
    }
    if (!isAudible) {
      this.endNote();
      return;
    }

    note.frequencyHz = shiftByCents(REFERENCE_HZ, pitch.cents);
    note.minVariance = Math.min(note.minVariance, pitch.variance);
    if (!meter.hasPhaseReference) {
      smoother.reset();
    }
    const { cents, isSettled } = smoother.addFrame(pitch);
    this.reading = {
      frequencyHz: shiftByCents(REFERENCE_HZ, cents),
      isLive: true,
      isSettled,
      ageSeconds: this.input.getTimeSeconds() - note.startSeconds,
      pluckCount: this.pluckCount,
    };
  }
}
