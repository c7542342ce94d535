import { z } from 'zod';

export const MAX_USER_TEXT_LENGTH = 4_000;
export const MAX_REPLY_LENGTH = 16_000;
export const MAX_SUMMARY_LENGTH = 16_000;
export const MAX_PHOTO_BASE64_LENGTH = 1_500_000;

const MAX_REQUEST_MESSAGE_COUNT = 5_000;
const MAX_HISTORY_MESSAGE_COUNT = 40;
const MAX_HISTORY_TEXT_LENGTH = 24_000;

/** Base64 that starts with the JPEG signature FF D8 FF. */
const JPEG_BASE64_PATTERN = /^\/9j\/[A-Za-z0-9+/]+={0,2}$/;

function createTextSchema(maxLength: number) {
  return z.string().max(maxLength).regex(/\S/, 'Expected non-blank text');
}

export const chatKindSchema = z.enum(['rig', 'doctor']);

const requestMessageSchema = z.discriminatedUnion('role', [
  z.strictObject({
    role: z.literal('user'),
    text: createTextSchema(MAX_USER_TEXT_LENGTH),
  }),
  z.strictObject({
    role: z.literal('assistant'),
    text: createTextSchema(MAX_REPLY_LENGTH),
  }),
]);

export const chatAttachmentSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.enum(['board', 'instrument']),
    text: createTextSchema(MAX_SUMMARY_LENGTH),
  }),
  z.strictObject({
    type: z.literal('photo'),
    jpegBase64: z
      .string()
      .max(MAX_PHOTO_BASE64_LENGTH)
      .regex(JPEG_BASE64_PATTERN, 'Expected a base64-encoded JPEG'),
  }),
]);

/** The body of `POST /chat`, shared by the app and the server. */
export const chatRequestSchema = z.strictObject({
  installId: z.guid(),
  kind: chatKindSchema,
  // The count is checked first, so an oversized array is not validated item by item.
  messages: z
    .array(z.unknown())
    .max(MAX_REQUEST_MESSAGE_COUNT, { abort: true })
    .pipe(z.array(requestMessageSchema))
    .refine(
      messages => messages[messages.length - 1]?.role === 'user',
      'Expected the last message to have role "user"',
    ),
  attachment: chatAttachmentSchema.optional(),
});

export const chatReplySchema = z.object({
  text: createTextSchema(MAX_REPLY_LENGTH),
});

export type ChatKind = z.infer<typeof chatKindSchema>;
export type ChatAttachment = z.infer<typeof chatAttachmentSchema>;
export type ChatRequest = z.infer<typeof chatRequestSchema>;
export type RequestMessage = z.infer<typeof requestMessageSchema>;

/**
 * Returns the longest suffix of `messages` that fits the history limits and
 * starts with a user message, as many model chat templates require.
 */
export function selectRecentMessages(
  messages: readonly RequestMessage[],
): RequestMessage[] {
  const candidates = messages.slice(-MAX_HISTORY_MESSAGE_COUNT);
  let startIndex = candidates.length - 1;
  let textLength = 0;
  for (let index = candidates.length - 1; index >= 0; index--) {
    textLength += candidates[index].text.length;
    if (textLength > MAX_HISTORY_TEXT_LENGTH) {
      break;
    }
    if (candidates[index].role === 'user') {
      startIndex = index;
    }
  }
  return candidates.slice(startIndex);
}
