import { screen } from '@testing-library/react-native';
import { palettes } from '../../theme';
import { openTab, pressButton, renderApp } from '../support/renderApp';

async function openSettings() {
  const { services } = await renderApp();
  await openTab('More');
  await pressButton(/^Settings/);
  return services;
}

test('a changed A4 is persisted', async () => {
  const { keyValueStore } = await openSettings();

  await pressButton('Raise A4 by 1 Hz');

  expect(keyValueStore.values.get('a4Hz')).toBe('441');
});

test('a theme change applies without a restart', async () => {
  await openSettings();

  await pressButton('Light', 'radio');

  expect(screen.getByText('440 Hz')).toHaveStyle({
    color: palettes.light.text,
  });
});

test('a setting reverts when its write fails', async () => {
  const { keyValueStore } = await openSettings();
  jest.spyOn(keyValueStore, 'setMany').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Raise A4 by 1 Hz');

  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(await screen.findByText('440 Hz')).toBeOnTheScreen();
});

test('the app version comes from the services', async () => {
  await openSettings();

  expect(screen.getByText('Strumwright 9.8.7')).toBeOnTheScreen();
});
