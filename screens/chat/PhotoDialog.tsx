import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { Dialog } from '../../controls/Dialog';
import { LoadingView } from '../../controls/LoadingView';
import { Notice } from '../../controls/Notice';
import { PhotoButtons } from '../../controls/PhotoButtons';
import { Text } from '../../controls/Text';
import type { ChatAttachment } from '../../model/chatRequest';
import { encodePhoto } from '../../services/chat/encodePhoto';
import type { FilePath, FileStore } from '../../services/FileStore';

async function convertToAttachment(
  files: FileStore,
  temporaryPath: FilePath,
): Promise<ChatAttachment> {
  try {
    return {
      type: 'photo',
      jpegBase64: encodePhoto(await files.read(temporaryPath)),
    };
  } finally {
    await files.remove(temporaryPath);
  }
}

interface PhotoDialogProps {
  onAttach(photo: ChatAttachment): void;
  onCancel(): void;
}

export function PhotoDialog({ onAttach, onCancel }: PhotoDialogProps) {
  const { files } = useServices();
  const conversion = useMutation({
    mutationFn: (path: FilePath) => convertToAttachment(files, path),
  });
  return (
    <Dialog
      title="Attach a photo"
      onDismiss={onCancel}
      footer={<Button label="Cancel" onPress={onCancel} />}
    >
      <Text color="dim">
        It goes with your next message, in place of the instrument summary. Its
        location and camera details are removed first.
      </Text>
      {conversion.isPending ? (
        <LoadingView />
      ) : (
        <PhotoButtons
          reason="Allow it to show the doctor a photo. You can still describe the problem in words."
          onPick={photo =>
            conversion.mutate(photo.path, { onSuccess: onAttach })
          }
        />
      )}
      {conversion.isError && (
        <Notice
          type="error"
          title="That photo couldn’t be read"
          message="Try another one."
        />
      )}
    </Dialog>
  );
}
