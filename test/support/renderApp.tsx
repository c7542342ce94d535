import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { isWriteStatement } from '../../dev/services/sqlJs';
import { openDatabase } from '../../services/database/Database';
import { saveSettings } from '../../services/settingsStorage';
import { saveRecords } from './records';
import { createTestServices } from './testServices';

// A lazy import, a query and the render that follows each take one macrotask.
const FLUSH_MACROTASK_COUNT = 6;
// In total this outlasts the 32 ms timer that the tab view starts after a transition.
const FLUSH_INTERVAL_MS = 8;

export async function flushUpdates() {
  for (let index = 0; index < FLUSH_MACROTASK_COUNT; index++) {
    await act(
      () => new Promise(resolve => setTimeout(resolve, FLUSH_INTERVAL_MS)),
    );
  }
}

/** Renders the whole app on fake services and real SQLite. */
export async function renderApp({
  records = {},
  settings = {},
  services: overrides = {},
} = {}) {
  const services = await createTestServices(overrides);
  const database = await openDatabase(services.openSqlConnection);
  await saveRecords(database, records);
  await saveSettings(services.keyValueStore, settings);
  render(<App services={services} />);
  await screen.findByLabelText('More');
  await flushUpdates();
  return { services, database };
}

/** Presses the last match, which is the one in a dialog if a dialog is open. */
export async function pressButton(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushUpdates();
}

export async function openTab(label: string) {
  fireEvent.press(screen.getAllByLabelText(label).at(-1));
  await flushUpdates();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Operates the iOS wheel, because the Jest preset runs as iOS. */
export async function selectOption(pickerLabel: string, optionLabel: string) {
  fireEvent.press(await screen.findByLabelText(pickerLabel));
  const wheel = screen.getByTestId('picker-wheel');
  const index = wheel.props.items.findIndex(item => item.label === optionLabel);
  if (index < 0) {
    throw new Error(`Picker "${pickerLabel}" has no option "${optionLabel}"`);
  }
  fireEvent(wheel, 'valueChange', String(index), index);
  await pressButton('Choose');
}

/** Makes every later INSERT, UPDATE and DELETE reject. Returns the Jest spy. */
export async function failDatabaseWrites(services) {
  const connection = await services.openSqlConnection();
  const { execute } = connection;
  return jest
    .spyOn(connection, 'execute')
    .mockImplementation((sql: string, parameters) =>
      isWriteStatement(sql)
        ? Promise.reject(new Error('SQLITE_FULL'))
        : execute(sql, parameters),
    );
}
