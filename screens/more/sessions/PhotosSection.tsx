import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useAddAttachment,
  useAttachments,
  useRemoveAttachment,
} from '../../../contexts/queries/attachments';
import { usePalette } from '../../../contexts/theme';
import { useConfirmDeletion } from '../../../controls/ConfirmProvider';
import { IconButton } from '../../../controls/IconButton';
import { PhotoButtons } from '../../../controls/PhotoButtons';
import { Section } from '../../../controls/Section';
import { StoredPhoto } from '../../../controls/StoredPhoto';
import { Touchable } from '../../../controls/Touchable';
import type { Attachment } from '../../../model/attachment';
import { getMediaPath } from '../../../services/media';
import { sizes, spacing } from '../../../theme';
import { AttachmentList } from './AttachmentList';
import { PhotoViewer } from './PhotoViewer';

function Thumbnail({ photo, name }: { photo: Attachment; name: string }) {
  const palette = usePalette();
  const confirmDeletion = useConfirmDeletion();
  const { mutate: removeAttachment } = useRemoveAttachment();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const path = getMediaPath(photo.fileName);

  function requestPhotoDeletion() {
    confirmDeletion({
      label: 'Delete photo',
      message: 'It is removed from this session.',
      onDelete: () => removeAttachment(photo.id),
    });
  }

  return (
    <View style={styles.thumbnail}>
      <Touchable
        aria-label={`Open ${name}`}
        onPress={() => setIsViewerOpen(true)}
      >
        <StoredPhoto path={path} label={name} style={styles.image} />
      </Touchable>
      <View style={[styles.deleteButton, { backgroundColor: palette.panel }]}>
        <IconButton
          icon="delete-outline"
          color="bad"
          label={`Delete ${name}`}
          onPress={requestPhotoDeletion}
        />
      </View>
      {isViewerOpen && (
        <PhotoViewer
          path={path}
          label={name}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}

export function PhotosSection({ sessionId }: { sessionId: string }) {
  const { data: photos = [] } = useAttachments(sessionId, 'photo');
  const { mutate: addAttachment } = useAddAttachment(sessionId);
  return (
    <Section title="Photos">
      {photos.length > 0 && (
        <AttachmentList
          attachments={photos}
          noun="photo"
          style={styles.grid}
          renderAttachment={(photo, index) => (
            <Thumbnail
              key={photo.id}
              photo={photo}
              name={`Photo ${index + 1}`}
            />
          )}
        />
      )}
      <PhotoButtons
        reason="Adding a photo needs this access. The rest of the session works without it."
        onPick={({ path }) => addAttachment({ kind: 'photo', path })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  thumbnail: { width: '49%' },
  image: { aspectRatio: 1 },
  deleteButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderRadius: sizes.borderRadius,
  },
});
