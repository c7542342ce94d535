import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ChatSender } from '../../contexts/useChatSender';
import { usePalette } from '../../contexts/theme';
import { Notice } from '../../controls/Notice';
import { Row } from '../../controls/Row';
import { Text } from '../../controls/Text';
import type { ChatMessage } from '../../model/chat';
import { AiClientError, type AiErrorCode } from '../../services/AiClient';
import { sizes, spacing } from '../../theme';
import { AiButton } from './AiButton';
import { AttachmentButton } from './AttachmentButton';

const ERROR_MESSAGES: Record<AiErrorCode, string> = {
  notConfigured: 'This version of the app has no AI server.',
  network: 'The server couldn’t be reached. Check your connection.',
  timeout: 'There was no reply within 30 seconds.',
  rateLimited:
    'The daily limit for questions has been reached. Try again tomorrow.',
  httpStatus: 'The server couldn’t answer just now.',
  malformedReply: 'The reply couldn’t be read.',
};

function describeError(error: Error | null): string {
  return error instanceof AiClientError
    ? ERROR_MESSAGES[error.code]
    : 'This message has no reply yet.';
}

interface UserMessageProps {
  message: ChatMessage;
  sender: ChatSender;
}

export function UserMessage({ message, sender }: UserMessageProps) {
  const palette = usePalette();
  return (
    <View style={styles.message}>
      <View
        style={[
          styles.bubble,
          message.attachment && styles.bubbleWithAttachment,
          { backgroundColor: palette.panel },
        ]}
      >
        <Text selectable>{message.text}</Text>
        {message.attachment && (
          <AttachmentButton attachment={message.attachment} />
        )}
      </View>
      {message.status === 'failed' && (
        <UnansweredStatus message={message} sender={sender} />
      )}
    </View>
  );
}

function UnansweredStatus({ message, sender }: UserMessageProps) {
  const palette = usePalette();
  if (sender.isPending(message)) {
    return (
      <Row>
        <ActivityIndicator aria-hidden color={palette.accent} />
        <Text color="dim">Waiting for a reply…</Text>
      </Row>
    );
  }
  return (
    <Notice
      type="error"
      title="Message failed"
      message={describeError(sender.getError(message))}
    >
      <AiButton
        icon="refresh"
        label="Retry"
        disabled={sender.isBusy}
        onPress={() => sender.retryMessage(message)}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.md },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    padding: spacing.md,
    borderRadius: sizes.borderRadius,
  },
  bubbleWithAttachment: { paddingBottom: 0 },
});
