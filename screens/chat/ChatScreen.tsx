import { useState } from 'react';
import { useChatMessages, useRemoveThread } from '../../contexts/queries/chats';
import { createPageLoader } from '../../contexts/queries/paging';
import { useChatSender } from '../../contexts/useChatSender';
import { useConfirmDeletion } from '../../controls/ConfirmProvider';
import { IconButton } from '../../controls/IconButton';
import { QueryView } from '../../controls/QueryView';
import { Screen } from '../../controls/Screen';
import { useDiscardGuard } from '../../controls/useDiscardGuard';
import type { ChatAttachment } from '../../model/chatRequest';
import { createId } from '../../model/createId';
import type { ScreenProps } from '../../routes';
import { ChatComposer } from './ChatComposer';
import { ChatIntroduction } from './ChatIntroduction';
import { CHAT_TEXTS, PRIVACY_HELP } from './chatTexts';
import { MessageList } from './MessageList';
import { PhotoChooser } from './PhotoChooser';
import { useSummaryAttachment } from './useSummaryAttachment';

export default function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { kind, contextId, draftText = '' } = route.params;
  const [threadId] = useState(() => route.params.threadId ?? createId());
  const [text, setText] = useState(draftText);
  const [photo, setPhoto] = useState<ChatAttachment | null>(null);
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
  const messagesQuery = useChatMessages(threadId);
  const summary = useSummaryAttachment(kind, contextId);
  const sender = useChatSender({ id: threadId, kind, contextId });
  const removal = useRemoveThread();
  const confirmDeletion = useConfirmDeletion();
  const hasTypedText = text.trim() !== '' && text !== draftText;
  const closeScreen = useDiscardGuard(
    !isChoosingPhoto && (hasTypedText || photo !== null),
  );
  const attachment = photo ?? summary.attachment;

  function sendDraft() {
    sender.sendMessage({ text: text.trim(), attachment }, () => {
      setText('');
      setPhoto(null);
    });
  }

  function attachPhoto(chosenPhoto: ChatAttachment) {
    setPhoto(chosenPhoto);
    setIsChoosingPhoto(false);
  }

  function requestChatDeletion() {
    confirmDeletion({
      label: 'Delete chat',
      message: 'Its messages and attachments are removed from this phone.',
      onDelete: () => removal.mutate(threadId, { onSuccess: closeScreen }),
    });
  }

  if (isChoosingPhoto) {
    return (
      <PhotoChooser
        onAttach={attachPhoto}
        onCancel={() => setIsChoosingPhoto(false)}
      />
    );
  }

  return (
    <Screen
      title={CHAT_TEXTS[kind].title}
      help={PRIVACY_HELP}
      isScrollable={false}
      actions={
        messagesQuery.data?.length ? (
          <IconButton
            icon="delete-outline"
            label="Delete chat"
            onPress={requestChatDeletion}
          />
        ) : null
      }
      footer={
        <ChatComposer
          text={text}
          attachment={attachment}
          canAttachPhoto={kind === 'doctor'}
          isBusy={sender.isBusy || summary.isLoading}
          onChangeText={setText}
          onChoosePhoto={() => setIsChoosingPhoto(true)}
          onRemovePhoto={() => setPhoto(null)}
          onSend={sendDraft}
        />
      }
    >
      <QueryView query={messagesQuery}>
        {messages =>
          messages.length > 0 ? (
            <MessageList
              messages={messages}
              sender={sender}
              onOldestReached={createPageLoader(messagesQuery)}
            />
          ) : (
            <ChatIntroduction kind={kind} attachment={attachment} />
          )
        }
      </QueryView>
    </Screen>
  );
}
