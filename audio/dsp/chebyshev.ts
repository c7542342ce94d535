/** A biquad with the transfer function gain · (1 + z⁻¹)² / (1 + a1 z⁻¹ + a2 z⁻²). */
export interface LowPassSection {
  gain: number;
  a1: number;
  a2: number;
}

const PASSBAND_RIPPLE_DB = 0.5;

/**
 * Designs a Chebyshev type I low-pass filter with unit gain at DC.
 * `cutoffRatio` is the passband edge as a fraction of the sample rate.
 */
export function designChebyshevLowPass(
  sectionCount: number,
  cutoffRatio: number,
): LowPassSection[] {
  const order = 2 * sectionCount;
  const ripple = Math.sqrt(10 ** (PASSBAND_RIPPLE_DB / 10) - 1);
  const ellipse = Math.asinh(1 / ripple) / order;
  const warpedCutoff = Math.tan(Math.PI * cutoffRatio);

  return Array.from({ length: sectionCount }, (_, index) => {
    const angle = (Math.PI * (2 * index + 1)) / (2 * order);
    const poleReal = warpedCutoff * Math.sinh(ellipse) * Math.sin(angle);
    const poleImaginary = warpedCutoff * Math.cosh(ellipse) * Math.cos(angle);
    const radiusSquared = poleReal ** 2 + poleImaginary ** 2;
    const a0 = 1 + 2 * poleReal + radiusSquared;
    return {
      gain: radiusSquared / a0,
      a1: (2 * (radiusSquared - 1)) / a0,
      a2: (1 - 2 * poleReal + radiusSquared) / a0,
    };
  });
}
