import { z } from 'zod';
import { MAX_CLIP_SECONDS } from '../audio/ClipRecorder';
import { idSchema, mediaFileNameSchema, timestampSchema } from './fields';

export const attachmentSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  kind: z.enum(['photo', 'audio']),
  fileName: mediaFileNameSchema,
  /** Null for a photo. */
  durationS: z.number().positive().max(MAX_CLIP_SECONDS).nullable(),
  createdAt: timestampSchema,
});

export type Attachment = z.infer<typeof attachmentSchema>;
