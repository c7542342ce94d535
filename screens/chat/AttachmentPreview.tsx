import { Image, StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/theme';
import { Text } from '../../controls/Text';
import type { ChatAttachment } from '../../model/chatRequest';
import { sizes, spacing } from '../../theme';

/** Shows exactly the content that is sent. */
export function AttachmentPreview({
  attachment,
}: {
  attachment: ChatAttachment;
}) {
  const palette = usePalette();
  if (attachment.type === 'photo') {
    return (
      <Image
        accessible
        aria-label="Attached photo"
        source={{ uri: `data:image/jpeg;base64,${attachment.jpegBase64}` }}
        resizeMode="contain"
        style={styles.photo}
      />
    );
  }
  return (
    <View style={[styles.summary, { borderColor: palette.line }]}>
      <Text selectable variant="caption">
        {attachment.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1 },
  summary: {
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: sizes.borderRadius,
  },
});
