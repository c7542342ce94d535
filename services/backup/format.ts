import { z } from 'zod';
import { mediaFileNameSchema, timestampSchema } from '../../model/fields';
import { settingsSchema } from '../../model/settings';
import { UserFacingError } from '../../model/UserFacingError';
import { TABLE_NAMES, type TableName } from '../database/tables';

export const APP_ID = 'app.strumwright';
export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'manifest.json';

// Android's file module takes a 32-bit signed read offset.
export const MAX_ARCHIVE_BYTES = 2_000_000_000;
// The limit of a zip file without the Zip64 extension.
export const MAX_ENTRY_COUNT = 65_535;
// One entry is held in memory at a time.
export const MAX_ENTRY_BYTES = 64_000_000;

/** The part of the manifest that every format version keeps. */
export const manifestHeaderSchema = z.object({
  app: z.literal(APP_ID),
  formatVersion: z.int().min(1),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: timestampSchema,
  settings: settingsSchema.omit({ installId: true }),
  recordCounts: z.partialRecord(z.enum(TABLE_NAMES), z.int().min(0)),
  mediaFileNames: z.array(mediaFileNameSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type RecordCounts = Manifest['recordCounts'];

export function getPageEntryName(
  tableName: TableName,
  pageIndex: number,
): string {
  return `records/${tableName}/${pageIndex}.json`;
}

export function getMediaEntryName(fileName: string): string {
  return `media/${fileName}`;
}

const ERROR_MESSAGES = {
  foreign: 'That file isn’t a Strumwright backup.',
  truncated: 'That backup is incomplete. Copy or download it again.',
  corrupt: 'That backup is damaged. Try another copy.',
  newer: 'That backup was made by a newer Strumwright. Update the app first.',
  unsafePath:
    'That file has paths that lead outside the backup, so it isn’t safe to restore.',
  overLimit:
    'A backup holds up to 2 GB and 65,000 files of 64 MB each, and this one is larger.',
};

export class BackupError extends UserFacingError {
  constructor(code: keyof typeof ERROR_MESSAGES) {
    super(ERROR_MESSAGES[code]);
  }
}
