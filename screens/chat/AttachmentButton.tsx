import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../controls/Button';
import { Dialog } from '../../controls/Dialog';
import { Icon } from '../../controls/Icon';
import { Text } from '../../controls/Text';
import { Touchable } from '../../controls/Touchable';
import type { ChatAttachment } from '../../model/chatRequest';
import { spacing } from '../../theme';
import { AttachmentPreview } from './AttachmentPreview';

const LABELS = {
  board: 'Board summary',
  instrument: 'Instrument summary',
  photo: 'Photo',
};

/** Names an attachment, and opens its preview when pressed. */
export function AttachmentButton({
  attachment,
}: {
  attachment: ChatAttachment;
}) {
  const [isOpen, setIsOpen] = useState(false);
  const label = LABELS[attachment.type];
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label={`${label} attached`}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <Icon
          name={attachment.type === 'photo' ? 'image-outline' : 'paperclip'}
          color="accent"
          size={20}
        />
        <Text variant="caption" color="accent">
          {label}
        </Text>
      </Touchable>
      {isOpen && (
        <Dialog
          title={label}
          onDismiss={closeDialog}
          footer={<Button label="Close" onPress={closeDialog} />}
        >
          <AttachmentPreview attachment={attachment} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
  },
});
