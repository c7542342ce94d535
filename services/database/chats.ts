import {
  chatMessageSchema,
  chatThreadSchema,
  type ChatMessage,
  type ChatThread,
} from '../../model/chat';
import type { Table } from './Table';

export const chatThreadsTable: Table<ChatThread> = {
  name: 'chatThreads',
  schema: chatThreadSchema,
  orderBy: 'createdAt DESC, rowid DESC',
};

export const chatMessagesTable: Table<ChatMessage> = {
  name: 'chatMessages',
  schema: chatMessageSchema,
  // Descending role puts 'user' before 'assistant'.
  orderBy: 'threadId, turnIndex, role DESC',
  jsonColumns: ['attachment'],
};
