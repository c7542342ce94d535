import { screen } from '@testing-library/react-native';
import { formatLengthRange } from '../../model/length';
import { TYPICAL_RANGES } from '../../model/setupRanges';
import { buildInstrument } from '../support/records';
import {
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../support/renderApp';

async function openGuide(title: string, guitarKind = 'electric') {
  const app = await renderApp({
    records: { instruments: [buildInstrument({ guitarKind })] },
  });
  await openTab('More');
  await pressButton(/^Guides/);
  await pressButton(new RegExp(`^${title}`));
  await screen.findByText('Steps');
  return app;
}

test.each([
  ['String changes', 'Intonation coach', /^Intonation/],
  ['Fretboard conditioning', 'Snag test', 'Snag test'],
  ['Humidity', 'Room log', 'Room'],
  ['Seasonal setup', 'Record a baseline', /baseline/i],
  ['Safe storage', 'Check symptoms', 'Symptoms'],
])(
  'in %s, the %s link opens its screen',
  async (title, linkLabel, expectedHeading) => {
    await openGuide(title);
    await pressButton(linkLabel);
    expect(
      await screen.findByRole('heading', { name: expectedHeading }),
    ).toBeVisible();
  },
);

test('the steps default to the kind of the selected instrument', async () => {
  await openGuide('String changes', 'classical');
  expect(
    await screen.findByLabelText('Step 4: Tie it to the bridge'),
  ).toBeVisible();
});

test('selecting another kind replaces the steps', async () => {
  await openGuide('String changes');
  await selectOption('Kind of instrument', 'Steel-string acoustic');
  expect(screen.getByLabelText('Step 4: Seat the ball end')).toBeVisible();
  expect(screen.queryByText('Thread the bridge')).toBeNull();
});

test('the setup guide shows the typical ranges of the Bench', async () => {
  await openGuide('Seasonal setup', 'classical');
  const expected = formatLengthRange(
    TYPICAL_RANGES.classical.actionLowMm,
    'mm',
  );
  expect(await screen.findByText(expected)).toBeVisible();
});

test('Back returns from a related guide to the first guide', async () => {
  await openGuide('Humidity', 'steelString');
  await pressButton('Seasonal setup');
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Humidity' })).toBeVisible();
});
