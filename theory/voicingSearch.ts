import { REACH_FRETS, type Frets } from './fingering';
import { PITCH_CLASSES, toPitchClass } from './pitch';
import { SHAPE_COSTS } from './shapeCost';
import type { FretOption, VoicingRules } from './voicingRules';

/** Returns the new cost limit. `frets` is reused, so copy it to keep it. */
type VoicingHandler = (frets: Frets, cost: number) => number;

/**
 * Branch-and-bound search over the voicings whose lowest stopped fret is
 * `baseFret`; 0 selects voicings of open courses only. The state is mutated and
 * restored, so the recursion allocates nothing.
 */
export class VoicingSearch {
  private readonly reachableOptions: FretOption[][];
  private readonly frets: Frets;
  private readonly toneCounts = PITCH_CLASSES.map(() => 0);
  private firstCourse = 0;
  private lastCourse = 0;
  /** The last course of the range that can be stopped at `baseFret`. */
  private lastBaseCourse = 0;
  private missingToneCount: number;

  constructor(
    private readonly rules: VoicingRules,
    private readonly baseFret: number,
    private costLimit: number,
    private readonly onVoicing: VoicingHandler,
  ) {
    const lastFret = baseFret === 0 ? 0 : baseFret + REACH_FRETS - 1;
    this.reachableOptions = rules.fretOptions.map(options =>
      options.filter(
        ({ fret }) => fret === 0 || (fret >= baseFret && fret <= lastFret),
      ),
    );
    this.frets = rules.fretOptions.map(() => null);
    this.missingToneCount = rules.isEssential.filter(Boolean).length;
  }

  run(): void {
    const positionCost = this.baseFret * SHAPE_COSTS.perFretFromNut;
    const hasBaseFret = this.reachableOptions.map(options =>
      options.some(({ fret }) => fret === this.baseFret),
    );
    for (const range of this.rules.courseRanges) {
      this.lastBaseCourse = hasBaseFret.lastIndexOf(true, range.lastCourse);
      if (this.lastBaseCourse < range.firstCourse) {
        continue;
      }
      this.firstCourse = range.firstCourse;
      this.lastCourse = range.lastCourse;
      this.extendVoicing(
        range.firstCourse,
        null,
        Infinity,
        positionCost + range.cost,
      );
    }
  }

  private extendVoicing(
    course: number,
    previousMidi: number | null,
    lowestMidi: number,
    cost: number,
  ): void {
    if (cost >= this.costLimit || !this.isCompletable(course)) {
      return;
    }
    if (course > this.lastCourse) {
      this.completeVoicing(lowestMidi, cost);
      return;
    }
    const options = this.reachableOptions[course];
    for (let index = 0; index < options.length; index++) {
      const option = options[index];
      if (course === this.firstCourse || !option.isBassOnly) {
        const unisonCost =
          option.lowestMidi === previousMidi ? SHAPE_COSTS.unison : 0;
        this.frets[course] = option.fret;
        this.updateToneCounts(option, 1);
        this.extendVoicing(
          course + 1,
          option.lowestMidi,
          Math.min(lowestMidi, option.lowestMidi),
          cost + option.cost + unisonCost,
        );
        this.updateToneCounts(option, -1);
      }
    }
    this.frets[course] = null;
    if (this.isInnerMuteAllowed(course)) {
      this.extendVoicing(
        course + 1,
        previousMidi,
        lowestMidi,
        cost + SHAPE_COSTS.mutedInnerCourse,
      );
    }
  }

  /** Whether the courses from `course` on can still supply what the voicing lacks. */
  private isCompletable(course: number): boolean {
    const remainingCount = this.lastCourse - course + 1;
    return (
      this.missingToneCount <= remainingCount * this.rules.maxTonesPerCourse &&
      (course !== this.lastBaseCourse + 1 || this.frets.includes(this.baseFret))
    );
  }

  /** Only the finger on the bass note can lean over to damp the next course. */
  private isInnerMuteAllowed(course: number): boolean {
    return (
      course === this.firstCourse + 1 &&
      course < this.lastCourse &&
      this.frets[this.firstCourse] !== 0 &&
      this.lastCourse - this.firstCourse >= this.rules.minCourseCount
    );
  }

  private updateToneCounts({ pitchClasses }: FretOption, delta: number): void {
    for (let index = 0; index < pitchClasses.length; index++) {
      const pitchClass = pitchClasses[index];
      const previousCount = this.toneCounts[pitchClass];
      this.toneCounts[pitchClass] = previousCount + delta;
      const hasToggled = previousCount === 0 || previousCount + delta === 0;
      if (hasToggled && this.rules.isEssential[pitchClass]) {
        this.missingToneCount -= delta;
      }
    }
  }

  private completeVoicing(lowestMidi: number, partialCost: number): void {
    const { bassCosts, optionalFifth } = this.rules;
    const isFifthOmitted =
      optionalFifth !== null && this.toneCounts[optionalFifth] === 0;
    const cost =
      partialCost +
      bassCosts[toPitchClass(lowestMidi)] +
      (isFifthOmitted ? SHAPE_COSTS.omittedFifth : 0);
    if (cost < this.costLimit) {
      this.costLimit = this.onVoicing(this.frets, cost);
    }
  }
}
