import { GUIDE_IDS } from '../../../assets/guides/Guide';
import { GUIDES } from '../../../assets/guides/guides';
import { buildGuideArticle } from '../../../model/guideArticle';
import { INSTRUMENT_KINDS } from '../../../model/setupRanges';

const METRIC = { lengthUnit: 'mm', tempUnit: 'celsius' };
const IMPERIAL = { lengthUnit: 'inch', tempUnit: 'fahrenheit' };

function listStepTitles(guideId, kind) {
  return buildGuideArticle(GUIDES[guideId], kind, METRIC).steps.map(
    step => step.title,
  );
}

describe.each(GUIDE_IDS)('%s', guideId => {
  test.each(INSTRUMENT_KINDS)(
    'has tools, cautions and a linked step for %s',
    kind => {
      const { tools, cautions, steps } = buildGuideArticle(
        GUIDES[guideId],
        kind,
        METRIC,
      );
      expect(tools).not.toHaveLength(0);
      expect(cautions).not.toHaveLength(0);
      expect(steps.filter(step => step.links)).not.toHaveLength(0);
    },
  );

  test.each(INSTRUMENT_KINDS)('has unique step titles for %s', kind => {
    const titles = listStepTitles(guideId, kind);
    expect([...new Set(titles)]).toEqual(titles);
  });
});

test('only the classical setup omits the truss rod adjustment', () => {
  const kinds = INSTRUMENT_KINDS.filter(
    kind => !listStepTitles('seasonal-setup', kind).includes('Set the relief'),
  );
  expect(kinds).toEqual(['classical']);
});

test.each([
  ['safe-storage', METRIC, '20 °C to 25 °C'],
  ['safe-storage', IMPERIAL, '68 °F to 77 °F'],
  ['string-changes', METRIC, '9 cm past the post'],
  ['string-changes', IMPERIAL, '3.5 in past the post'],
])('%s with units %j contains %j', (guideId, units, expected) => {
  const { steps } = buildGuideArticle(GUIDES[guideId], 'bass', units);
  expect(steps.map(step => step.text).join(' ')).toContain(expected);
});
