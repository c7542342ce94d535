import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../../controls/Text';
import type { ChatAttachment, ChatKind } from '../../model/chatRequest';
import { spacing } from '../../theme';
import { AttachmentPreview } from './AttachmentPreview';
import { CHAT_TEXTS } from './chatTexts';

interface ChatIntroductionProps {
  kind: ChatKind;
  attachment: ChatAttachment | null;
}

/** The empty state of a thread, which shows the attachment before anything is sent. */
export function ChatIntroduction({ kind, attachment }: ChatIntroductionProps) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Text variant="heading">{CHAT_TEXTS[kind].introduction}</Text>
      {attachment && (
        <>
          <Text color="dim">
            Nothing has been sent yet. This goes with your message:
          </Text>
          <AttachmentPreview attachment={attachment} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
