import { useThreadOverviews } from '../../contexts/queries/chats';
import { EmptyState } from '../../controls/EmptyState';
import { ListRow } from '../../controls/ListRow';
import { RecordList } from '../../controls/RecordList';
import { Screen } from '../../controls/Screen';
import { Text } from '../../controls/Text';
import { formatThreadTitle } from '../../model/chat';
import type { ScreenProps } from '../../routes';
import { formatDateTime } from '../../text/formatDate';
import { CHAT_TEXTS } from './chatTexts';

export default function ChatThreadsScreen({
  navigation,
  route,
}: ScreenProps<'ChatThreads'>) {
  const { kind } = route.params;
  const threadsQuery = useThreadOverviews(kind);
  return (
    <Screen title={CHAT_TEXTS[kind].listTitle} isScrollable={false}>
      <RecordList
        query={threadsQuery}
        emptyState={
          <EmptyState
            icon="message-text-outline"
            title="No chats yet"
            message={CHAT_TEXTS[kind].emptyList}
          />
        }
        renderItem={thread => (
          <ListRow
            title={formatThreadTitle(thread.firstText)}
            subtitle={[thread.contextName, formatDateTime(thread.createdAt)]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              thread.hasFailedMessage ? (
                <Text color="bad">Failed</Text>
              ) : undefined
            }
            onPress={() =>
              navigation.navigate('Chat', {
                kind,
                contextId: thread.contextId,
                threadId: thread.id,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
