import {
  selectRecentMessages,
  type ChatAttachment,
  type ChatRequest,
} from '../model/chatRequest';
import { SYSTEM_PROMPTS } from './systemPrompts';

type ContentPart =
  | { type: 'text'; text: string }
  | { type: 'image_url'; image_url: { url: string } };

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string | ContentPart[];
}

/** Client input never enters the system message: the attachment joins the last user message. */
export function buildModelMessages(request: ChatRequest): ModelMessage[] {
  const messages = selectRecentMessages(request.messages);
  return [
    { role: 'system', content: SYSTEM_PROMPTS[request.kind] },
    ...messages.map(({ role, text }, index) => ({
      role,
      content:
        request.attachment && index === messages.length - 1
          ? buildContent(text, request.attachment)
          : text,
    })),
  ];
}

function buildContent(
  text: string,
  attachment: ChatAttachment,
): ModelMessage['content'] {
  if (attachment.type === 'photo') {
    const url = `data:image/jpeg;base64,${attachment.jpegBase64}`;
    return [
      { type: 'text', text },
      { type: 'image_url', image_url: { url } },
    ];
  }
  // JSON quoting keeps a pedal or instrument name from terminating the summary.
  const summary = JSON.stringify(attachment.text);
  return `Attached ${attachment.type} summary: ${summary}\n\n${text}`;
}
