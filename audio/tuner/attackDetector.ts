// Beating strings swell and fade, so a hop is compared with the loudest of several before it.
const COMPARED_HOP_COUNT = 5;
const MIN_POWER_RISE = 2.2;
// About one step of a 16-bit converter.
const MIN_POWER = 1e-9;

/** Detects a sudden rise in loudness, or in brightness for a pluck over ringing strings. */
export class AttackDetector {
  /** The mean square of the latest hop. */
  power = 0;
  private readonly recentPowers = new Array<number>(COMPARED_HOP_COUNT).fill(0);
  private readonly recentTreblePowers = [...this.recentPowers];
  private hopCount = 0;

  detectAttack(hop: Float64Array): boolean {
    const { length } = hop;
    let energy = 0;
    let trebleEnergy = 0;
    let beforePrevious = hop[0];
    let previous = hop[1];
    for (let index = 2; index < length; index++) {
      const sample = hop[index];
      const secondDifference = sample - 2 * previous + beforePrevious;
      energy += sample * sample;
      trebleEnergy += secondDifference * secondDifference;
      beforePrevious = previous;
      previous = sample;
    }

    const power = energy / length;
    const treblePower = trebleEnergy / length;
    const hasRisen =
      power > MIN_POWER_RISE * this.getRecentPower() ||
      treblePower > MIN_POWER_RISE * Math.max(...this.recentTreblePowers);
    const slot = this.hopCount++ % COMPARED_HOP_COUNT;
    this.recentPowers[slot] = power;
    this.recentTreblePowers[slot] = treblePower;
    this.power = power;
    return hasRisen && power > MIN_POWER;
  }

  /** The highest `power` of the last few hops. */
  getRecentPower(): number {
    return Math.max(...this.recentPowers);
  }
}
