import type {
  Guide,
  GuideArticle,
  GuideQuantities,
  KindRestriction,
} from '../assets/guides/Guide';
import { formatQuantity } from '../text/formatNumber';
import { HUMIDITY_SPEC, STABLE_HUMIDITY_PCT } from './climateReading';
import { convertLength } from './length';
import type { Settings } from './settings';
import type { InstrumentKind } from './setupRanges';
import { TEMPERATURE_SPECS } from './temperature';

type UnitSettings = Pick<Settings, 'lengthUnit' | 'tempUnit'>;

function createQuantities({
  lengthUnit,
  tempUnit,
}: UnitSettings): GuideQuantities {
  const wholeDegrees = {
    ...TEMPERATURE_SPECS[tempUnit].unit,
    displayDecimals: 0,
  };
  return {
    minHumidity: formatQuantity(STABLE_HUMIDITY_PCT.min, HUMIDITY_SPEC.unit),
    maxHumidity: formatQuantity(STABLE_HUMIDITY_PCT.max, HUMIDITY_SPEC.unit),
    formatTemperature: tempC => formatQuantity(tempC, wholeDegrees),
    formatDistance: lengthMm =>
      lengthUnit === 'mm'
        ? `${Math.round(lengthMm / 10)} cm`
        : `${Math.round(convertLength(lengthMm, 'inch') * 2) / 2} in`,
  };
}

/** The parts of `guide` that apply to `kind`, with quantities in the given units. */
export function buildGuideArticle(
  guide: Guide,
  kind: InstrumentKind,
  units: UnitSettings,
): GuideArticle {
  const article = guide.buildArticle(createQuantities(units));
  const isApplicable = ({ kinds }: KindRestriction) =>
    kinds?.includes(kind) ?? true;
  return {
    ...article,
    tools: article.tools.filter(isApplicable),
    cautions: article.cautions.filter(isApplicable),
    steps: article.steps.filter(isApplicable),
  };
}
