import { computeCents, shiftByCents } from '../../../theory/pitch';
import { removeBackgroundHum, type Background } from '../background';
import { combinePartials } from '../partials';
import type { Peak } from '../peakFinder';
import type { SingleReading } from '../readings';
import type { TunerInput } from '../tunerInput';
import {
  collectSeries,
  type FrequencyRange,
  type HarmonicPeak,
} from './harmonicSeries';
import {
  identifyPluckedNote,
  identifySustainedNote,
  type IdentifiedNote,
} from './noteIdentifier';
import { PartialMeter, REFERENCE_HZ } from './partialMeter';
import { PitchSmoother } from './pitchSmoother';

/** Selects the peaks of `background` that go on sounding under a note. */
type InterferenceSelector = (
  background: Background,
  noteHz: number,
) => readonly Peak[];

interface Note extends IdentifiedNote {
  startSeconds: number;
  minVariance: number;
  series: readonly HarmonicPeak[];
}

const MIN_FRAME_SECONDS = 0.12;
// After this the note is only followed, so its octave cannot flip as partials die.
const IDENTIFICATION_SECONDS = 0.45;
// Bowed and slurred notes have no attack, so the tracker also looks for them at intervals.
const PROBE_INTERVAL_SECONDS = 0.3;
// Anything weaker than this, against the last note, is a string ringing in sympathy.
const MIN_PROBE_POWER_RATIO = 0.03;
const SAME_NOTE_CENTS = 50;
const MIN_CORRECTION_POWER_RATIO = 0.6;
// A high floor keeps the weights, and so the reading, steady while partials decay.
const VARIANCE_FLOOR = 25;
// A larger step between frames is checked for a break in the waveform.
const MAX_STEADY_STEP_CENTS = 0.5;
// A note ends when noise makes it this imprecise, in cents² and relative to its best.
const MAX_VARIANCE = 2;
const MAX_VARIANCE_GROWTH = 30;

/** Identifies each new note, then follows its pitch until it dies. */
export class NoteTracker {
  reading: SingleReading | null = null;
  note: Note | null = null;
  private readonly input: TunerInput;
  private readonly range: FrequencyRange;
  private readonly selectInterference: InterferenceSelector;
  private readonly meter: PartialMeter;
  private readonly smoother = new PitchSmoother();
  private pluckCount = 0;
  private lastNotePower = 0;
  private breakSeconds = 0;
  private nextProbeSeconds = PROBE_INTERVAL_SECONDS;

  constructor(
    input: TunerInput,
    range: FrequencyRange,
    selectInterference: InterferenceSelector = ({ humPeaks }) => humPeaks,
  ) {
    this.input = input;
    this.range = range;
    this.selectInterference = selectInterference;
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
      this.measureNote(
        this.note,
        peaks,
        attack.background
          ? this.selectInterference(attack.background, this.note.frequencyHz)
          : [],
      );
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

  private identifyPluck(
    peaks: readonly Peak[],
    background: Background,
    startSeconds: number,
  ): void {
    const found = identifyPluckedNote(peaks, this.range, background);
    if (!found) {
      return;
    }
    const { note } = this;
    if (note?.startSeconds !== startSeconds) {
      this.startNote(found, startSeconds);
      return;
    }
    // As the pluck decays, beats among older strings can pass for a new note, but only for a weak one.
    const isOtherNote =
      Math.abs(computeCents(found.frequencyHz, note.frequencyHz)) >
      SAME_NOTE_CENTS;
    if (isOtherNote && found.power > MIN_CORRECTION_POWER_RATIO * note.power) {
      this.startNote(found, startSeconds);
    } else {
      note.power = Math.max(note.power, found.power);
      note.residualPower = found.residualPower;
    }
  }

  private probeForNote(peaks: readonly Peak[]): void {
    const found = identifySustainedNote(
      peaks,
      this.range,
      this.note?.frequencyHz,
    );
    if (found && found.power > MIN_PROBE_POWER_RATIO * this.lastNotePower) {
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
    interferingPeaks: readonly Peak[],
  ): void {
    const { meter, smoother } = this;
    note.series = collectSeries(peaks, note.frequencyHz);
    const partials = meter.measurePartials(note.series, interferingPeaks);
    const pitch =
      partials.length > 0 ? combinePartials(partials, VARIANCE_FLOOR) : null;
    const isSteady =
      pitch &&
      Math.abs(pitch.cents - computeCents(note.frequencyHz, REFERENCE_HZ)) <
        MAX_STEADY_STEP_CENTS;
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
