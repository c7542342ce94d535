import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  useAddAttachment,
  useAttachments,
  useRemoveAttachment,
} from '../../../contexts/queries/attachments';
import { useConfirm } from '../../../controls/ConfirmProvider';
import { IconButton } from '../../../controls/IconButton';
import { PhotoButtons } from '../../../controls/PhotoButtons';
import { Row } from '../../../controls/Row';
import { Section } from '../../../controls/Section';
import { StoredPhoto } from '../../../controls/StoredPhoto';
import { Touchable } from '../../../controls/Touchable';
import type { Attachment } from '../../../model/attachment';
import { getMediaPath } from '../../../services/media';
import { PhotoViewer } from './PhotoViewer';

function Thumbnail({ photo, name }: { photo: Attachment; name: string }) {
  const requestConfirmation = useConfirm();
  const { mutate: removeAttachment } = useRemoveAttachment();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const path = getMediaPath(photo.fileName);

  async function confirmDeletion() {
    const message = 'It is removed from this session.';
    if (
      await requestConfirmation({
        title: 'Delete photo?',
        message,
        confirmLabel: 'Delete',
      })
    ) {
      removeAttachment(photo.id);
    }
  }

  return (
    <Row style={styles.thumbnail}>
      <Touchable
        aria-label={`Open ${name}`}
        onPress={() => setIsViewerOpen(true)}
      >
        <StoredPhoto path={path} label={name} style={styles.image} />
      </Touchable>
      <IconButton
        icon="delete-outline"
        color="bad"
        label={`Delete ${name}`}
        onPress={confirmDeletion}
      />
      {isViewerOpen && (
        <PhotoViewer
          path={path}
          label={name}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </Row>
  );
}

export function PhotosSection({ sessionId }: { sessionId: string }) {
  const { data: photos = [] } = useAttachments(sessionId, 'photo');
  const { mutate: addAttachment } = useAddAttachment(sessionId);
  return (
    <Section title="Photos">
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((photo, index) => (
            <Thumbnail
              key={photo.id}
              photo={photo}
              name={`Photo ${index + 1}`}
            />
          ))}
        </Row>
      )}
      <PhotoButtons
        reason="Adding a photo needs this access. The rest of the session works without it."
        onPick={({ path }) => addAttachment({ kind: 'photo', path })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnail: { gap: 0 },
  image: { width: 120, height: 120 },
});
