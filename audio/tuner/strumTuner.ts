import type { StrumReading, StrumStatus } from './readings';
import { MIN_STRUM_STRING_COUNT } from './separability';
import { PluckFollower } from './strum/pluckFollower';
import { StrumAnalyzer, type StrumResult } from './strum/strumAnalyzer';
import { TunerInput, type Attack } from './tunerInput';

// The attack is noisy, and sharp while the strings swing widely.
const SKIPPED_ATTACK_SECONDS = 0.16;
// Each analysis of six strings takes three more hops, which must end by 0.7 s and 1.5 s.
const FIRST_ANALYSIS_SECONDS = 0.52;
const FINAL_ANALYSIS_SECONDS = 1.32;
const LATE_DELAY_SECONDS = 0.3;
const LATE_FRAME_SECONDS = 1;

function countHeard(cents: StrumReading['cents']): number {
  return cents.filter(value => value !== null).length;
}

function isCompleteStrum(cents: StrumReading['cents']): boolean {
  return countHeard(cents) >= MIN_STRUM_STRING_COUNT;
}

/** The polyphonic tuner: reads every open string from one strum, then follows single plucks. */
export class StrumTuner {
  private readonly input: TunerInput;
  private readonly analyzer: StrumAnalyzer;
  private readonly follower: PluckFollower;
  private readonly strumTask = this.readStrums();
  private reading: StrumReading;
  /** What the meters return to when a pluck ends. */
  private heldCents: StrumReading['cents'];

  /** With the `previousCents` of a complete strum, the tuner resumes as if it had just heard it. */
  constructor(
    sampleRateHz: number,
    targetsHz: readonly number[],
    previousCents: StrumReading['cents'] = [],
  ) {
    this.input = new TunerInput(sampleRateHz);
    this.analyzer = new StrumAnalyzer(this.input, targetsHz);
    this.follower = new PluckFollower(this.input, targetsHz);
    this.reading = isCompleteStrum(previousCents)
      ? { status: 'final', cents: previousCents, activeString: null }
      : {
          status: 'idle',
          cents: targetsHz.map(() => null),
          activeString: null,
        };
    this.heldCents = this.reading.cents;
  }

  /** Returns the same object until the reading changes. */
  push(block: Float32Array): StrumReading {
    this.input.push(block, () => {
      if (this.reading.status === 'final') {
        this.followPluck();
      }
      this.strumTask.next();
    });
    return this.reading;
  }

  private followPluck(): void {
    const pluck = this.follower.update();
    if (pluck) {
      const { index, isSettled } = pluck;
      const cents = [...this.heldCents];
      cents[index] = pluck.cents;
      if (isSettled) {
        this.heldCents = cents;
      }
      this.reading = {
        status: 'final',
        cents,
        activeString: { index, isSettled },
      };
    } else if (this.reading.activeString) {
      this.reading = {
        status: 'final',
        cents: this.heldCents,
        activeString: null,
      };
    }
  }

  /** A coroutine that is resumed once per hop. */
  private *readStrums(): Generator<void> {
    let lastAttack: Attack | null = null;
    while (true) {
      const { attack } = this.input;
      if (attack && attack !== lastAttack) {
        lastAttack = attack;
        yield* this.readStrum(attack);
      }
      yield;
    }
  }

  private *readStrum(attack: Attack): Generator<void> {
    const { startSeconds } = attack;
    const frameStartSeconds = startSeconds + SKIPPED_ATTACK_SECONDS;
    yield* this.waitUntil(startSeconds + FIRST_ANALYSIS_SECONDS, attack);
    if (attack.endSeconds !== null || this.follower.isLonePluck(attack)) {
      return;
    }
    const first = yield* this.analyzeSince(frameStartSeconds, attack);
    const isAccepted = first !== null && this.canReplaceReading(first);
    const preview = isAccepted && isCompleteStrum(first.cents) ? first : null;
    if (preview) {
      this.showResult(preview, 'measuring');
    }

    yield* this.waitUntil(startSeconds + FINAL_ANALYSIS_SECONDS, attack);
    const result =
      (yield* this.analyzeSince(frameStartSeconds, attack)) ?? preview;
    if (result && (isAccepted || this.canReplaceReading(result))) {
      this.showResult(result, 'final');
      yield* this.readLateStrings(result, attack);
    }
  }

  // A break in the waveform may be the last strings of a slow strum coming in.
  private *readLateStrings(
    { cents, breakSeconds }: StrumResult,
    attack: Attack,
  ): Generator<void> {
    if (breakSeconds === null) {
      return;
    }
    const startSeconds = breakSeconds + LATE_DELAY_SECONDS;
    yield* this.waitUntil(startSeconds + LATE_FRAME_SECONDS, attack);
    const late =
      attack.endSeconds === null
        ? yield* this.analyzeSince(startSeconds, attack)
        : null;
    if (late && countHeard(late.cents) >= countHeard(cents)) {
      this.showResult(late, 'final');
    }
  }

  private showResult(
    { cents }: StrumResult,
    statusIfComplete: StrumStatus,
  ): void {
    // The fit assumes that most strings sound, so the offsets of an incomplete strum are unreliable.
    const isComplete = isCompleteStrum(cents);
    this.heldCents = isComplete ? cents : cents.map(() => null);
    this.reading = {
      status: isComplete ? statusIfComplete : 'incomplete',
      cents: this.heldCents,
      activeString: null,
    };
  }

  // A knock over strings that are dying away must not replace their reading with a poorer one.
  private canReplaceReading({ cents, isNewSound }: StrumResult): boolean {
    return (
      isNewSound ||
      (isCompleteStrum(cents) &&
        countHeard(cents) >= countHeard(this.reading.cents))
    );
  }

  /** Returns early if the sound of `attack` is cut short. */
  private *waitUntil(timeSeconds: number, attack: Attack): Generator<void> {
    while (
      this.input.getTimeSeconds() < timeSeconds &&
      attack.endSeconds === null
    ) {
      yield;
    }
  }

  private analyzeSince(
    startSeconds: number,
    { endSeconds, background }: Attack,
  ) {
    return this.analyzer.analyze(
      startSeconds,
      endSeconds ?? this.input.getTimeSeconds(),
      background,
    );
  }
}
