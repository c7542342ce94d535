import { computeCents, shiftByCents } from '../../../theory/pitch';
import type { ActiveString } from '../readings';
import { findSeparableStrings } from '../separability';
import { NoteTracker } from '../single/noteTracker';
import type { Attack, TunerInput } from '../tunerInput';
import { MAX_OFFSET_CENTS } from '../stiffString';

export interface FollowedPluck extends ActiveString {
  cents: number;
}

// Low E alone explains B and high E too, which is up to two thirds of a strum.
const MIN_PURITY = 0.85;

/** Follows one open string that is plucked alone, even while the others still ring. */
export class PluckFollower {
  private readonly input: TunerInput;
  private readonly targetsHz: readonly number[];
  private readonly separable: readonly boolean[];
  private readonly tracker: NoteTracker;
  private lonePluckSeconds: number | null = null;

  constructor(input: TunerInput, targetsHz: readonly number[]) {
    this.input = input;
    this.targetsHz = targetsHz;
    this.separable = findSeparableStrings(targetsHz);
    this.tracker = new NoteTracker(input, {
      minHz: shiftByCents(Math.min(...targetsHz), -MAX_OFFSET_CENTS),
      maxHz: shiftByCents(Math.max(...targetsHz), MAX_OFFSET_CENTS),
    });
  }

  /** Whether `attack` was one note, on an open string or not. */
  isLonePluck(attack: Attack): boolean {
    return attack.startSeconds === this.lonePluckSeconds;
  }

  /** Advances by one hop. Returns null unless the latest attack was one string that still sounds. */
  update(): FollowedPluck | null {
    this.tracker.update();
    const { note, reading } = this.tracker;
    if (!note || !reading?.isLive) {
      return null;
    }
    this.lonePluckSeconds = note.purity < MIN_PURITY ? null : note.startSeconds;
    if (this.lonePluckSeconds === null) {
      this.tracker.endNote();
      return null;
    }
    const offsets = this.targetsHz.map(targetHz =>
      computeCents(reading.frequencyHz, targetHz),
    );
    const distances = offsets.map(Math.abs);
    const index = distances.indexOf(Math.min(...distances));
    const isFollowed =
      note.startSeconds === this.input.attack?.startSeconds &&
      this.separable[index] &&
      distances[index] <= MAX_OFFSET_CENTS;
    return isFollowed
      ? { index, cents: offsets[index], isSettled: reading.isSettled }
      : null;
  }
}
