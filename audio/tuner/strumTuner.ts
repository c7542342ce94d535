import type { StrumReading } from './readings';
import { MIN_STRUM_STRING_COUNT } from './separability';
import { PluckFollower } from './strum/pluckFollower';
import { StrumAnalyzer, type StrumResult } from './strum/strumAnalyzer';
import { TunerInput, type Attack } from './tunerInput';

// Each analysis takes up to three more hops, which must end by 0.7 s and 1.5 s.
const FIRST_ANALYSIS_SECONDS = 0.56;
const FINAL_ANALYSIS_SECONDS = 1.35;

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
      const { cents, ...activeString } = pluck;
      this.reading = {
        status: 'final',
        cents: this.reading.cents.map((held, index) =>
          index === pluck.index ? cents : held,
        ),
        activeString,
      };
    } else if (this.reading.activeString) {
      this.reading = { ...this.reading, activeString: null };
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
    const firstEndSeconds = yield* this.waitForAge(
      attack,
      FIRST_ANALYSIS_SECONDS,
    );
    if (attack.endSeconds !== null || this.follower.isLonePluck(attack)) {
      return;
    }
    const first = yield* this.analyzer.analyze(attack, firstEndSeconds);
    const accepted = first && this.canReplaceReading(first) ? first : null;
    if (accepted && isCompleteStrum(accepted.cents)) {
      this.reading = {
        status: 'measuring',
        cents: accepted.cents,
        activeString: null,
      };
    }

    const finalEndSeconds = yield* this.waitForAge(
      attack,
      FINAL_ANALYSIS_SECONDS,
    );
    const result =
      (yield* this.analyzer.analyze(attack, finalEndSeconds)) ?? accepted;
    if (result && (accepted || this.canReplaceReading(result))) {
      const { cents } = result;
      this.reading = {
        status: isCompleteStrum(cents) ? 'final' : 'incomplete',
        cents,
        activeString: null,
      };
    }
  }

  // A knock over strings that are dying away must not replace their reading with a poorer one.
  private canReplaceReading({ cents, isNewSound }: StrumResult): boolean {
    return (
      isNewSound ||
      (isCompleteStrum(cents) &&
        countHeard(cents) >= countHeard(this.reading.cents))
    );
  }

  /** Waits until `attack` is `ageSeconds` old or is cut short. Returns when its undisturbed sound ends. */
  private *waitForAge(
    attack: Attack,
    ageSeconds: number,
  ): Generator<void, number> {
    const { input } = this;
    while (
      input.getTimeSeconds() < attack.startSeconds + ageSeconds &&
      attack.endSeconds === null
    ) {
      yield;
    }
    return attack.endSeconds ?? input.getTimeSeconds();
  }
}
