import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestConnection } from '../support/testDatabase';
import { createTestServices } from '../support/testServices';

test('the first start persists an install id', async () => {
  const { services } = await renderApp();

  expect(services.keyValueStore.values.get('installId')).toMatch(
    /^"[\da-f-]{36}"$/,
  );
});

test('a database from a newer version shows the update screen', async () => {
  const connection = await createTestConnection();
  await connection.execute('PRAGMA user_version = 999');
  const services = await createTestServices({
    openSqlConnection: async () => connection,
  });

  render(<App services={services} />);

  expect(await screen.findByText('Update Strumwright')).toBeOnTheScreen();
});

test('a corrupt database file shows the error screen', async () => {
  const connection = await createTestConnection(new Uint8Array(4096).fill(7));
  const services = await createTestServices({
    openSqlConnection: async () => connection,
  });

  render(<App services={services} />);

  expect(
    await screen.findByText('Your data couldn’t be opened'),
  ).toBeOnTheScreen();
});

test('retrying after a failed open starts the app', async () => {
  const openSqlConnection = jest
    .fn(() => createTestConnection())
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  render(<App services={await createTestServices({ openSqlConnection })} />);

  await pressButton('Try again');

  expect(await screen.findByLabelText('More')).toBeOnTheScreen();
});
