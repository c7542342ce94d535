import { StyleSheet, View } from 'react-native';
import { useAiUnavailability } from '../../contexts/useAiUnavailability';
import { Button } from '../../controls/Button';
import { IconButton } from '../../controls/IconButton';
import { Row } from '../../controls/Row';
import { Text } from '../../controls/Text';
import { TextInput } from '../../controls/TextInput';
import {
  MAX_USER_TEXT_LENGTH,
  type ChatAttachment,
} from '../../model/chatRequest';
import { formatCount } from '../../text/formatNumber';
import { AttachmentButton } from './AttachmentButton';

interface ChatComposerProps {
  text: string;
  attachment: ChatAttachment | null;
  canAttachPhoto: boolean;
  isBusy: boolean;
  onChangeText(text: string): void;
  onChoosePhoto(): void;
  onRemovePhoto(): void;
  onSend(): void;
}

export function ChatComposer({
  text,
  attachment,
  canAttachPhoto,
  isBusy,
  onChangeText,
  onChoosePhoto,
  onRemovePhoto,
  onSend,
}: ChatComposerProps) {
  const unavailability = useAiUnavailability();
  const textLength = text.trim().length;
  const lengthError =
    textLength > MAX_USER_TEXT_LENGTH
      ? `That’s ${formatCount(textLength - MAX_USER_TEXT_LENGTH, 'character')} too long for one message.`
      : undefined;
  const canSend = textLength > 0 && !lengthError && !isBusy && !unavailability;

  return (
    <View>
      {unavailability && (
        <Row wrap>
          <Text variant="caption" color="caution">
            {unavailability.title}
          </Text>
          <Text variant="caption" color="dim">
            {unavailability.cause}
          </Text>
        </Row>
      )}
      <Row style={styles.attachmentRow}>
        {attachment ? (
          <AttachmentButton attachment={attachment} />
        ) : (
          <Text variant="caption" color="dim">
            Nothing attached
          </Text>
        )}
        {attachment?.type === 'photo' ? (
          <IconButton
            icon="close"
            label="Remove photo"
            onPress={onRemovePhoto}
          />
        ) : (
          canAttachPhoto && (
            <IconButton
              icon="camera-outline"
              label="Attach a photo"
              onPress={onChoosePhoto}
            />
          )
        )}
      </Row>
      <Row style={styles.inputRow}>
        <TextInput
          multiline
          label="Message"
          placeholder="Message"
          value={text}
          error={lengthError}
          onChange={onChangeText}
          style={styles.input}
        />
        <Button
          type="primary"
          label="Send"
          disabled={!canSend}
          onPress={onSend}
        />
      </Row>
      {lengthError ? (
        <Text role="alert" variant="caption" color="bad">
          {lengthError}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  attachmentRow: { justifyContent: 'space-between', minHeight: 32 },
  inputRow: { alignItems: 'flex-end' },
  input: { flex: 1, maxHeight: 120 },
});
