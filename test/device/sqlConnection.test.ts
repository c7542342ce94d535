import { openDeviceSqlConnection } from '../../services/device/deviceSqlConnection';

const mockOpen = jest.fn();

jest.mock('@op-engineering/op-sqlite', () => ({
  open: (options: unknown) => mockOpen(options),
}));

const nativeDatabase = { execute: jest.fn(), close: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  mockOpen.mockReturnValue(nativeDatabase);
});

test('opens strumwright.sqlite in the default location', async () => {
  await openDeviceSqlConnection();
  expect(mockOpen).toHaveBeenCalledWith({ name: 'strumwright.sqlite' });
});

test('converts a synchronous open failure to a rejection', async () => {
  mockOpen.mockImplementation(() => {
    throw new Error('unable to open database file');
  });
  await expect(openDeviceSqlConnection()).rejects.toThrow('unable to open');
});

test('execute binds the parameters and resolves with only the rows', async () => {
  nativeDatabase.execute.mockImplementation(async (_sql, [name]) => ({
    rowsAffected: 0,
    rows: [{ name }],
  }));
  const connection = await openDeviceSqlConnection();
  expect(await connection.execute('SELECT ? AS name', ['Telecaster'])).toEqual([
    { name: 'Telecaster' },
  ]);
});

test('execute rejects with the SQLite error', async () => {
  nativeDatabase.execute.mockRejectedValue(
    new Error('database or disk is full'),
  );
  const connection = await openDeviceSqlConnection();
  await expect(connection.execute('COMMIT')).rejects.toThrow('disk is full');
});

test('close closes the native database', async () => {
  const connection = await openDeviceSqlConnection();
  connection.close();
  expect(nativeDatabase.close).toHaveBeenCalledTimes(1);
});
