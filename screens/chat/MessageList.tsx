import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ChatSender } from '../../contexts/useChatSender';
import type { ChatMessage } from '../../model/chat';
import { spacing } from '../../theme';
import { AssistantMessage } from './AssistantMessage';
import { UserMessage } from './UserMessage';

interface MessageListProps {
  messages: ChatMessage[];
  sender: ChatSender;
}

export function MessageList({ messages, sender }: MessageListProps) {
  const list = useRef<FlatList<ChatMessage>>(null);
  const newestFirst = [...messages].reverse();
  const lastTurnIndex = newestFirst[0]?.turnIndex;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0 });
  }, [lastTurnIndex]);

  return (
    <FlatList
      ref={list}
      inverted
      data={newestFirst}
      renderItem={({ item }) =>
        item.role === 'user' ? (
          <UserMessage message={item} sender={sender} />
        ) : (
          <AssistantMessage message={item} />
        )
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so `flex-end` places a short thread at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    padding: spacing.lg,
  },
});
