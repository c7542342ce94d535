import { z } from 'zod';
import {
  chatAttachmentSchema,
  chatKindSchema,
  MAX_REPLY_LENGTH,
} from './chatRequest';
import { idSchema, timestampSchema } from './fields';

const MAX_TITLE_LENGTH = 60;

export const chatThreadSchema = z.object({
  id: idSchema,
  kind: chatKindSchema,
  /** A board id for `rig`, an instrument id for `doctor`. The record may have been deleted. */
  contextId: idSchema.nullable(),
  createdAt: timestampSchema,
});

export const chatMessageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  /** Orders the thread. A user message and its reply have the same index. */
  turnIndex: z.int().min(0),
  role: z.enum(['user', 'assistant']),
  text: z.string().min(1).max(MAX_REPLY_LENGTH),
  /** Stored in full, so that a retry sends the same content. */
  attachment: chatAttachmentSchema.nullable(),
  sentAt: timestampSchema,
  /** A user message is `failed` until its reply is stored, which also covers an interrupted send. */
  status: z.enum(['sent', 'failed']),
});

export type ChatThread = z.infer<typeof chatThreadSchema>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export interface ChatParams extends Pick<ChatThread, 'kind' | 'contextId'> {
  /** Reopens a stored thread. Without it, the first message creates one. */
  threadId?: string;
  /** The initial, editable text of the message field. */
  draftText?: string;
}

/** Shortens a thread's first message to one line. */
export function formatThreadTitle(firstText: string): string {
  // Slicing by code point keeps surrogate pairs intact.
  const codePoints = [...firstText.replace(/\s+/g, ' ')];
  const title = codePoints.slice(0, MAX_TITLE_LENGTH).join('').trim();
  return codePoints.length > MAX_TITLE_LENGTH ? `${title}…` : title;
}
