import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ChatSender } from '../../contexts/useChatSender';
import type { ChatMessage } from '../../model/chat';
import { spacing } from '../../theme';
import { AssistantMessage } from './AssistantMessage';
import { UserMessage } from './UserMessage';

interface MessageListProps {
  /** Newest first. */
  messages: ChatMessage[];
  sender: ChatSender;
  onOldestReached(): void;
}

export function MessageList({
  messages,
  sender,
  onOldestReached,
}: MessageListProps) {
  const list = useRef<FlatList<ChatMessage>>(null);
  const viewportHeight = useRef(Infinity);

  /** Scrolls to the end, or to the first line of a reply that is taller than the viewport. */
  function scrollToNewestMessage(messageHeight: number) {
    const overflow = messageHeight + 2 * spacing.lg - viewportHeight.current;
    list.current?.scrollToOffset({
      offset: messages[0].role === 'assistant' ? Math.max(0, overflow) : 0,
      animated: false,
    });
  }

  return (
    <FlatList
      ref={list}
      inverted
      tabIndex={0}
      data={messages}
      onEndReached={onOldestReached}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
      }}
      renderItem={({ item, index }) => (
        <View
          onLayout={
            index === 0
              ? ({ nativeEvent }) =>
                  scrollToNewestMessage(nativeEvent.layout.height)
              : undefined
          }
        >
          {item.role === 'user' ? (
            <UserMessage message={item} sender={sender} />
          ) : (
            <AssistantMessage message={item} />
          )}
        </View>
      )}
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
