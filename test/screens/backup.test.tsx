import { screen } from '@testing-library/react-native';
import { PICKED_PATH } from '../support/backups';
import { buildInstrument } from '../support/records';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { readFixture } from '../support/testStorage';

async function openDataScreen() {
  const context = await renderApp({
    records: { instruments: [buildInstrument()] },
  });
  await openTab('More');
  await pressButton(/^Settings/);
  await pressButton(/^Backup and export/);
  return context;
}

async function pickBackup(services, bytes: Uint8Array) {
  await services.files.write(PICKED_PATH, bytes);
  services.documentPicker.pickDocument.mockResolvedValue(PICKED_PATH);
  await pressButton('Restore a backup');
}

test('the confirmation names the data that a restore replaces', async () => {
  const { services } = await openDataScreen();

  await pickBackup(services, readFixture('backup-v1.zip'));

  expect(
    await screen.findByText(/This phone has 1 instrument\./),
  ).toBeOnTheScreen();
});

test('a cancelled restore changes no records', async () => {
  const { services, database } = await openDataScreen();
  await pickBackup(services, readFixture('backup-v1.zip'));

  await pressButton('Cancel');

  expect(await database.instruments.list()).toEqual([buildInstrument()]);
});

test('a foreign file shows its error', async () => {
  const { services } = await openDataScreen();

  await pickBackup(services, new Uint8Array(100));

  expect(
    await screen.findByText('That file isn’t a Strumwright backup.'),
  ).toBeOnTheScreen();
});

test('a backup that cannot be written shows an error', async () => {
  const { services } = await openDataScreen();
  jest.spyOn(services.files, 'append').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Back up everything');

  expect(await screen.findByText('No backup was made')).toBeOnTheScreen();
});

test('the copy of a rejected file is removed', async () => {
  const { services } = await openDataScreen();

  await pickBackup(services, new Uint8Array(100));

  expect(await services.files.getSize(PICKED_PATH)).toBeNull();
});

test('back navigation is blocked during a restore', async () => {
  const { services } = await openDataScreen();
  await pickBackup(services, readFixture('backup-v1.zip'));
  jest.spyOn(services.files, 'write').mockReturnValue(new Promise(() => {}));
  await pressButton('Replace');

  await pressButton('Back');

  expect(screen.getByLabelText('Restoring')).toBeOnTheScreen();
});
