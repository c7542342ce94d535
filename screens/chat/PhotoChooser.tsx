import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { EmptyState } from '../../controls/EmptyState';
import { LoadingView } from '../../controls/LoadingView';
import { Notice } from '../../controls/Notice';
import { PhotoButtons } from '../../controls/PhotoButtons';
import { Screen } from '../../controls/Screen';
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

interface PhotoChooserProps {
  onAttach(photo: ChatAttachment): void;
  onCancel(): void;
}

/**
 * Replaces the chat's content. A Dialog would not do: the iOS photo library
 * returns its result while it is still being dismissed, when the modal that
 * presented it cannot be dismissed yet.
 */
export function PhotoChooser({ onAttach, onCancel }: PhotoChooserProps) {
  const { files } = useServices();
  const conversion = useMutation({
    mutationFn: (path: FilePath) => convertToAttachment(files, path),
  });
  usePreventRemove(true, onCancel);
  return (
    <Screen
      title="Attach a photo"
      footer={<Button label="Cancel" onPress={onCancel} />}
    >
      <EmptyState
        icon="camera-outline"
        title="Show the problem"
        message="The photo goes with your next message, in place of the instrument summary. Its location and camera details are removed first."
      />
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
    </Screen>
  );
}
