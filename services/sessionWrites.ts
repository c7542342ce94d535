import type { Attachment } from '../model/attachment';
import { createId } from '../model/createId';
import {
  createEmptySession,
  sessionSchema,
  type SessionChanges,
} from '../model/session';
import { UserFacingError } from '../model/UserFacingError';
import type { DataAccess, Database } from './database/Database';
import type { FilePath, FileStore } from './FileStore';
import { createMediaFileName, getMediaPath } from './media';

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

function writeAttachmentFile(
  files: FileStore,
  source: AttachmentSource,
  path: FilePath,
): Promise<void> {
  return source.kind === 'photo'
    ? files.copy(source.path, path)
    : files.write(path, source.wav);
}

export async function addAttachment(
  database: Database,
  files: FileStore,
  sessionId: string,
  source: AttachmentSource,
): Promise<void> {
  const attachment: Attachment = {
    id: createId(),
    sessionId,
    kind: source.kind,
    fileName: createMediaFileName(
      source.kind === 'photo' ? source.path : 'clip.wav',
    ),
    durationS: source.kind === 'audio' ? source.durationS : null,
    createdAt: Date.now(),
  };
  const path = getMediaPath(attachment.fileName);
  try {
    await writeAttachmentFile(files, source, path);
    await database.runTransaction(async transaction => {
      await applyChanges(transaction, sessionId, {});
      await transaction.attachments.save(attachment);
    });
  } catch (error) {
    // On a full disk, the orphaned file would use the space that a retry needs.
    await files.remove(path);
    throw error;
  }
}
