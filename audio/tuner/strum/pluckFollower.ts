import { computeCents, shiftByCents } from '../../../theory/pitch';
import { PITCH_PARTIAL_COUNT } from '../partials';
import type { Peak } from '../peakFinder';
import type { ActiveString } from '../readings';
import { findSeparableStrings } from '../separability';
import { computePurity } from '../single/noteIdentifier';
import { NoteTracker } from '../single/noteTracker';
import type { Attack, TunerInput } from '../tunerInput';
import { MAX_OFFSET_CENTS } from '../stiffString';

interface FollowedPluck extends ActiveString {
  cents: number;
}

interface LonePluck {
  startSeconds: number;
  openingHz: number[];
  hasSettled: boolean;
}

// Low E alone explains B and high E too, which is up to two thirds of a strum.
const MIN_PURITY = 0.85;
// A string holds its pitch from the first frames, where a voice glides.
const OPENING_FRAME_COUNT = 3;
const MAX_OPENING_GLIDE_CENTS = 6;

function isSteady({ openingHz, hasSettled }: LonePluck): boolean {
  const glideCents = computeCents(
    Math.max(...openingHz),
    Math.min(...openingHz),
  );
  return (
    hasSettled ||
    (openingHz.length === OPENING_FRAME_COUNT &&
      glideCents < MAX_OPENING_GLIDE_CENTS)
  );
}

function selectPeaksOfOtherStrings(
  peaks: readonly Peak[],
  targetsHz: readonly number[],
  noteHz: number,
): Peak[] {
  const isNear = (frequencyHz: number, nominalHz: number) =>
    Math.abs(computeCents(frequencyHz, nominalHz)) <= MAX_OFFSET_CENTS;
  const othersHz = targetsHz.filter(targetHz => !isNear(noteHz, targetHz));
  return peaks.filter(({ frequencyHz }) =>
    othersHz.some(targetHz => {
      const harmonic = Math.round(frequencyHz / targetHz);
      return (
        harmonic <= PITCH_PARTIAL_COUNT &&
        isNear(frequencyHz, harmonic * targetHz)
      );
    }),
  );
}

/** Follows one open string that is plucked alone, even while the others still ring. */
export class PluckFollower {
  private readonly input: TunerInput;
  private readonly targetsHz: readonly number[];
  private readonly separable: readonly boolean[];
  private readonly tracker: NoteTracker;
  private pluck: LonePluck | null = null;

  constructor(input: TunerInput, targetsHz: readonly number[]) {
    this.input = input;
    this.targetsHz = targetsHz;
    this.separable = findSeparableStrings(targetsHz);
    const range = {
      minHz: shiftByCents(Math.min(...targetsHz), -MAX_OFFSET_CENTS),
      maxHz: shiftByCents(Math.max(...targetsHz), MAX_OFFSET_CENTS),
    };
    this.tracker = new NoteTracker(
      input,
      range,
      ({ peaks, humPeaks }, noteHz) => [
        ...humPeaks,
        ...selectPeaksOfOtherStrings(peaks, targetsHz, noteHz),
      ],
    );
  }

  /** Whether `attack` was one note, on an open string or not. */
  isLonePluck(attack: Attack): boolean {
    return attack.startSeconds === this.pluck?.startSeconds;
  }

  /** Advances by one hop. Returns null unless the latest attack was one string that still sounds. */
  update(): FollowedPluck | null {
    this.tracker.update();
    const { note, reading } = this.tracker;
    if (!note || !reading?.isLive) {
      return null;
    }
    if (computePurity(note) < MIN_PURITY) {
      this.pluck = null;
      this.tracker.endNote();
      return null;
    }
    if (this.pluck?.startSeconds !== note.startSeconds) {
      this.pluck = {
        startSeconds: note.startSeconds,
        openingHz: [],
        hasSettled: false,
      };
    }
    const { pluck } = this;
    const { frequencyHz, isSettled } = reading;
    pluck.hasSettled ||= isSettled;
    if (pluck.openingHz.length < OPENING_FRAME_COUNT) {
      pluck.openingHz.push(frequencyHz);
    }

    const index = this.findString(frequencyHz);
    if (
      index === null ||
      pluck.startSeconds !== this.input.attack?.startSeconds ||
      !isSteady(pluck)
    ) {
      return null;
    }
    const cents = computeCents(frequencyHz, this.targetsHz[index]);
    return { index, cents, isSettled };
  }

  private findString(frequencyHz: number): number | null {
    const distances = this.targetsHz.map(targetHz =>
      Math.abs(computeCents(frequencyHz, targetHz)),
    );
    const index = distances.indexOf(Math.min(...distances));
    return this.separable[index] && distances[index] <= MAX_OFFSET_CENTS
      ? index
      : null;
  }
}
