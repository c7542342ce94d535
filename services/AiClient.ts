import type {
  ChatAttachment,
  ChatKind,
  RequestMessage,
} from '../model/chatRequest';

export interface AiThread {
  installId: string;
  kind: ChatKind;
  /** The messages that precede the one being sent, oldest first. */
  history: RequestMessage[];
}

export interface AiMessage {
  text: string;
  attachment: ChatAttachment | null;
}

export interface AiClient {
  /** False when the build has no backend address. `send` then rejects without a request. */
  readonly isConfigured: boolean;
  /** Resolves with the reply text, or rejects with an `AiClientError`. Never retries. */
  send(thread: AiThread, message: AiMessage): Promise<string>;
}

export type AiErrorCode =
  | 'notConfigured'
  | 'network'
  | 'timeout'
  | 'rateLimited'
  | 'httpStatus'
  | 'malformedReply';

export class AiClientError extends Error {
  readonly code: AiErrorCode;

  constructor(code: AiErrorCode, message: string) {
    super(message);
    this.name = 'AiClientError';
    this.code = code;
  }
}
