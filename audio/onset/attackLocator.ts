import { DecimatedStream } from '../dsp/decimatedStream';
import { computeResidual, fitErrorFilter } from './linearPrediction';

/** Below the click's band, so the decimator removes the click. */
const BANDWIDTH_HZ = 1450;
const HISTORY_S = 0.5;
const HOP_S = 0.008;
/** The decimators delay the first rise of an attack by about this much. */
const FILTER_DELAY_S = 0.0003;

const PREDICTOR_ORDER = 32;
const TRAINING_S = 0.064;
const SEARCH_RADIUS_S = 0.015;
const MARGIN_BEFORE_S = 0.016;
const MARGIN_AFTER_S = 0.006;
const MIN_VARIANCE_RATIO = 5;
const MIN_VARIANCE = 1e-16;

/**
 * The maximum-likelihood index in [startIndex, endIndex) at which the variance
 * of `residual` steps up, or null if it has no clear step.
 */
function findVarianceStep(
  residual: Float64Array,
  startIndex: number,
  endIndex: number,
): number | null {
  let totalEnergy = 0;
  const cumulativeEnergy = residual.map(value => (totalEnergy += value ** 2));
  let best = { index: startIndex, cost: Infinity, ratio: 0 };
  for (let index = startIndex; index < endIndex; index++) {
    const energyBefore = cumulativeEnergy[index - 1];
    const countAfter = residual.length - index;
    const before = energyBefore / index + MIN_VARIANCE;
    const after = (totalEnergy - energyBefore) / countAfter + MIN_VARIANCE;
    const cost = index * Math.log(before) + countAfter * Math.log(after);
    if (after > before && cost < best.cost) {
      best = { index, cost, ratio: after / before };
    }
  }
  return best.ratio >= MIN_VARIANCE_RATIO ? best.index : null;
}

/**
 * Times a pluck to a fraction of a millisecond. A linear predictor fitted just
 * before it cancels the strings that already ring, which leaves the new attack.
 */
export class AttackLocator {
  private readonly stream: DecimatedStream;

  constructor(inputRateHz: number) {
    this.stream = new DecimatedStream({
      inputRateHz,
      bandwidthHz: BANDWIDTH_HZ,
      historySeconds: HISTORY_S,
      hopSeconds: HOP_S,
    });
  }

  push(block: Float32Array): void {
    this.stream.push(block, () => {});
  }

  /** The stream time of the attack near `estimateS`, or null if none is distinct. */
  findAttackTimeS(estimateS: number): number | null {
    const { history, rateHz } = this.stream;
    const countSamples = (durationS: number) => Math.round(durationS * rateHz);
    const searchStartIndex = countSamples(estimateS - SEARCH_RADIUS_S);
    const searchLength = countSamples(2 * SEARCH_RADIUS_S);
    const leadLength = countSamples(MARGIN_BEFORE_S);
    const residualStartIndex = searchStartIndex - leadLength;
    const residualLength =
      leadLength + searchLength + countSamples(MARGIN_AFTER_S);

    const taps = fitErrorFilter(
      history.getView(countSamples(TRAINING_S), searchStartIndex),
      PREDICTOR_ORDER,
    );
    const residual = computeResidual(
      history.getView(
        PREDICTOR_ORDER + residualLength,
        residualStartIndex + residualLength,
      ),
      taps,
    );
    const stepIndex = findVarianceStep(
      residual,
      leadLength,
      leadLength + searchLength,
    );
    return stepIndex === null
      ? null
      : (residualStartIndex + stepIndex) / rateHz - FILTER_DELAY_S;
  }
}
