import fc from 'fast-check';
import { searchSessions } from '../../../services/database/sessions';
import { updateSession } from '../../../services/sessionWrites';
import { createTestDatabase } from '../../support/testDatabase';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function isMatch(title: string, query: string) {
  await updateSession(database, { sessionId: 'session-1', changes: { title } });
  return (
    (await searchSessions(database.sql, query, { limit: 10, offset: 0 }))
      .length === 1
  );
}

test.each([
  ['Last train home', ' HOME  last '],
  ['Ночной поезд', 'ночной'],
  ['Don’t go', "don't"],
  ['Riff in F♯', 'f#'],
])('the title %j matches the query %j', async (title, query) => {
  expect(await isMatch(title, query)).toBe(true);
});

test.each(['%', '_', '*', '?', '[a-z]', "' OR 1=1 --"])(
  'the query %j is matched literally',
  async query => {
    expect(await isMatch('song', query)).toBe(false);
  },
);

test('any title matches itself', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
      title => isMatch(title, title),
    ),
    { seed: 1, numRuns: 300 },
  ));
