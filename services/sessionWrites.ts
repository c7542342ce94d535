import { createId } from '../model/createId';
import {
  createEmptySession,
  sessionSchema,
  type SessionChanges,
} from '../model/session';
import { UserFacingError } from '../model/UserFacingError';
import type { DataAccess, Database } from './database/Database';
import type { FilePath, FileStore } from './FileStore';
import { createMediaFileName, getMediaPath, importMediaFile } from './media';

export type AttachmentSource =
  | { kind: 'photo'; path: FilePath }
  | { kind: 'audio'; wav: Uint8Array; durationS: number };

/** A session's row is created by its first change, so an untouched session stores nothing. */
async function applyChanges(
  transaction: DataAccess,
  sessionId: string,
  changes: SessionChanges,
) {
  const stored =
    (await transaction.sessions.get(sessionId)) ??
    createEmptySession(sessionId);
  const result = sessionSchema.safeParse({
    ...stored,
    ...changes,
    updatedAt: Date.now(),
  });
  if (!result.success) {
    throw new UserFacingError(result.error.issues[0].message);
  }
  await transaction.sessions.save(result.data);
}

export function updateSession(
  database: Database,
  { sessionId, changes }: { sessionId: string; changes: SessionChanges },
): Promise<void> {
  return database.runTransaction(transaction =>
    applyChanges(transaction, sessionId, changes),
  );
}

async function storeFile(
  files: FileStore,
  source: AttachmentSource,
): Promise<string> {
  if (source.kind === 'photo') {
    return importMediaFile(files, source.path);
  }
  const fileName = createMediaFileName('clip.wav');
  await files.write(getMediaPath(fileName), source.wav);
  return fileName;
}

export async function addAttachment(
  database: Database,
  files: FileStore,
  sessionId: string,
  source: AttachmentSource,
): Promise<void> {
  const fileName = await storeFile(files, source);
  await database.runTransaction(async transaction => {
    await applyChanges(transaction, sessionId, {});
    await transaction.attachments.save({
      id: createId(),
      sessionId,
      kind: source.kind,
      fileName,
      durationS: source.kind === 'audio' ? source.durationS : null,
      createdAt: Date.now(),
    });
  });
}
