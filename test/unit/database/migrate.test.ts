import {
  applyMigrations,
  SchemaTooNewError,
} from '../../../services/database/migrate';
import { createTestConnection } from '../../support/testDatabase';

const FIRST_MIGRATION = ['CREATE TABLE first (id TEXT)'];
const SECOND_MIGRATION = ['CREATE TABLE second (id TEXT)'];

async function readSchema(connection) {
  const tables = await connection.execute('SELECT name FROM sqlite_schema');
  const [{ user_version: version }] = await connection.execute(
    'PRAGMA user_version',
  );
  return { version, tableNames: tables.map(({ name }) => name) };
}

test('applies only the pending migrations', async () => {
  const connection = await createTestConnection();
  await applyMigrations(connection, [FIRST_MIGRATION]);

  await applyMigrations(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await readSchema(connection)).toEqual({
    version: 2,
    tableNames: ['first', 'second'],
  });
});

test('rolls back a migration that fails partway', async () => {
  const connection = await createTestConnection();

  await expect(
    applyMigrations(connection, [
      FIRST_MIGRATION,
      [...SECOND_MIGRATION, 'INVALID'],
    ]),
  ).rejects.toThrow('syntax error');

  expect(await readSchema(connection)).toEqual({
    version: 1,
    tableNames: ['first'],
  });
});

test('rejects a newer schema without modifying it', async () => {
  const connection = await createTestConnection();
  await applyMigrations(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  await expect(
    applyMigrations(connection, [FIRST_MIGRATION]),
  ).rejects.toBeInstanceOf(SchemaTooNewError);

  expect(await readSchema(connection)).toEqual({
    version: 2,
    tableNames: ['first', 'second'],
  });
});
