import { designChebyshevLowPass, type LowPassSection } from './chebyshev';

/** The output is flat within 0.5 dB, and aliases are 50 dB down, below this fraction of its rate. */
export const PASSBAND_RATIO = 0.4;

const SECTION_COUNT = 4;
const DC_CUTOFF_HZ = 10;
// Stops the delays from decaying into slow subnormal numbers during digital silence.
const DENORMAL_GUARD = 1e-20;

/** Low-pass filters a stream, keeps every `factor`th sample and removes DC. */
export class Decimator {
  private readonly factor: number;
  private readonly sections: LowPassSection[];
  private readonly dcRate: number;
  private readonly delays = new Float64Array(2 * SECTION_COUNT);
  private firstSample: number | null = null;
  private dcLevel = 0;

  constructor(inputRateHz: number, factor: number) {
    this.factor = factor;
    this.sections = designChebyshevLowPass(
      SECTION_COUNT,
      PASSBAND_RATIO / factor,
    );
    this.dcRate = (2 * Math.PI * DC_CUTOFF_HZ * factor) / inputRateHz;
  }

  /**
   * `input.length` must be `factor * output.length`. This is the only loop that
   * runs at the microphone's rate, so the four biquads are unrolled over local
   * variables: on Hermes an array access costs as much as ten multiplications.
   */
  process(input: Float32Array, output: Float64Array): void {
    const { factor, sections, delays, dcRate } = this;
    const [
      { a1, a2 },
      { a1: b1, a2: b2 },
      { a1: c1, a2: c2 },
      { a1: d1, a2: d2 },
    ] = sections;
    const gain = sections.reduce(
      (product, section) => product * section.gain,
      1,
    );
    let [
      delayA1,
      delayA2,
      delayB1,
      delayB2,
      delayC1,
      delayC2,
      delayD1,
      delayD2,
    ] = delays;
    let dcLevel = this.dcLevel;
    // Without this, a DC offset would enter as a step and look like an attack.
    const offset = (this.firstSample ??= input[0]) + DENORMAL_GUARD;

    let inputIndex = 0;
    for (let index = 0, count = output.length; index < count; index++) {
      let filtered = 0;
      for (const end = inputIndex + factor; inputIndex < end; inputIndex++) {
        const a = input[inputIndex] - offset - a1 * delayA1 - a2 * delayA2;
        const b = a + 2 * delayA1 + delayA2 - b1 * delayB1 - b2 * delayB2;
        const c = b + 2 * delayB1 + delayB2 - c1 * delayC1 - c2 * delayC2;
        const d = c + 2 * delayC1 + delayC2 - d1 * delayD1 - d2 * delayD2;
        filtered = d + 2 * delayD1 + delayD2;
        delayA2 = delayA1;
        delayA1 = a;
        delayB2 = delayB1;
        delayB1 = b;
        delayC2 = delayC1;
        delayC1 = c;
        delayD2 = delayD1;
        delayD1 = d;
      }
      const sample = gain * filtered - dcLevel;
      dcLevel += dcRate * sample;
      output[index] = sample;
    }

    delays.set([
      delayA1,
      delayA2,
      delayB1,
      delayB2,
      delayC1,
      delayC2,
      delayD1,
      delayD2,
    ]);
    this.dcLevel = dcLevel;
  }
}
