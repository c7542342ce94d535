interface SpectralLine {
  frequencyHz: number;
  power: number;
}

// About three quarters of an octave, widened at the bottom where partials are few.
const BAND_RATIO = 1.3;
const BAND_MARGIN_HZ = 30;

/** Range queries over lines sorted by frequency. */
export class SpectralLines {
  private readonly frequenciesHz: number[];
  private readonly cumulativePowers = [0];

  constructor(lines: readonly SpectralLine[]) {
    this.frequenciesHz = lines.map(line => line.frequencyHz);
    lines.forEach((line, index) =>
      this.cumulativePowers.push(this.cumulativePowers[index] + line.power),
    );
  }

  findFirstAbove(frequencyHz: number): number {
    const { frequenciesHz } = this;
    let low = 0;
    let high = frequenciesHz.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (frequenciesHz[middle] > frequencyHz) {
        high = middle;
      } else {
        low = middle + 1;
      }
    }
    return low;
  }

  sumBandPower(centerHz: number): number {
    const start = this.findFirstAbove(centerHz / BAND_RATIO - BAND_MARGIN_HZ);
    const end = this.findFirstAbove(centerHz * BAND_RATIO + BAND_MARGIN_HZ);
    return this.cumulativePowers[end] - this.cumulativePowers[start];
  }
}
