import { attachmentSchema, type Attachment } from '../../model/attachment';
import { sessionSchema, type Session } from '../../model/session';
import type { SqlExecutor } from '../SqlConnection';
import { decodeRow, type Table } from './Table';

export const sessionsTable: Table<Session> = {
  name: 'sessions',
  schema: sessionSchema,
  orderBy: 'updatedAt DESC, rowid DESC',
};

export const attachmentsTable: Table<Attachment> = {
  name: 'attachments',
  schema: attachmentSchema,
  orderBy: 'createdAt, rowid',
  mediaColumn: 'fileName',
};

const SEARCHED_TEXT = `title || ' ' || IFNULL("key", '') || ' ' || chords || ' ' || tab`;

// Characters that one keyboard or the app writes in place of the other.
const EQUIVALENT_CHARACTERS = ["'’", '#♯', 'bB♭'];

function buildCharacterPattern(character: string): string {
  const equivalents = EQUIVALENT_CHARACTERS.find(group =>
    group.includes(character),
  );
  const cases = [character.toLowerCase(), character.toUpperCase()].filter(
    text => text.length === character.length,
  );
  // Inside brackets every character is literal, except these two.
  return ']^'.includes(character)
    ? character
    : `[${equivalents ?? character + cases.join('')}]`;
}

// LIKE ignores case only for ASCII letters, so the pattern lists both cases for GLOB.
function buildGlobPattern(word: string): string {
  return `*${[...word].map(buildCharacterPattern).join('')}*`;
}

// Characters with an equivalent or a non-ASCII case become wildcards, so this matches a superset.
function buildLikePattern(word: string): string {
  return `%${word.replace(/[^ac-zAC-Z0-9|/-]/gu, '_')}%`;
}

// LIKE is a prefilter: GLOB with character sets is about 30 times slower.
const WORD_CONDITION = `${SEARCHED_TEXT} LIKE ? AND ${SEARCHED_TEXT} GLOB ?`;

/** Lists the sessions that contain every word of `query`, newest first. */
export async function searchSessions(
  sql: SqlExecutor,
  query: string,
  { limit, offset }: { limit: number; offset: number },
): Promise<Session[]> {
  const words = query.split(/\s+/).filter(Boolean);
  const conditions = ['TRUE', ...words.map(() => WORD_CONDITION)];
  const patterns = words.flatMap(word => [
    buildLikePattern(word),
    buildGlobPattern(word),
  ]);
  const rows = await sql.execute(
    `SELECT * FROM sessions WHERE ${conditions.join(' AND ')}
    ORDER BY ${sessionsTable.orderBy} LIMIT ? OFFSET ?`,
    [...patterns, limit, offset],
  );
  return rows.map(row => decodeRow(sessionsTable, row));
}
