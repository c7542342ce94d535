import { useMutation } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import type {
  PhotoPickResult,
  PhotoSource,
  PickedPhoto,
} from '../services/PhotoPicker';
import type { Services } from '../services/Services';
import { Button } from './Button';
import { Columns } from './Columns';
import { Notice } from './Notice';
import { PermissionCard } from './PermissionCard';

async function pickPhoto(
  { permissions, photoPicker }: Services,
  source: PhotoSource,
): Promise<PhotoPickResult> {
  if (
    source === 'camera' &&
    (await permissions.request('camera')) !== 'granted'
  ) {
    return { status: 'denied' };
  }
  return photoPicker.pickPhoto(source);
}

interface PhotoButtonsProps {
  /** Shown on the permission card. */
  reason: string;
  onPick(photo: PickedPhoto): void;
}

/** Camera and library buttons, with their permission card and error states. */
export function PhotoButtons({ reason, onPick }: PhotoButtonsProps) {
  const services = useServices();
  const picking = useMutation({
    mutationFn: (source: PhotoSource) => pickPhoto(services, source),
    onSuccess(result) {
      if (result.status === 'picked') {
        onPick(result.photo);
      }
    },
  });
  return (
    <>
      <Columns>
        <Button
          icon="camera-outline"
          label="Take photo"
          disabled={picking.isPending}
          onPress={() => picking.mutate('camera')}
        />
        <Button
          icon="image-outline"
          label="Pick photo"
          disabled={picking.isPending}
          onPress={() => picking.mutate('library')}
        />
      </Columns>
      {picking.isSuccess && picking.data.status === 'denied' && (
        <PermissionCard kind={picking.variables} reason={reason} />
      )}
      {picking.data?.status === 'unavailable' && (
        <Notice
          type="warning"
          title="No camera is available"
          message="Pick a photo instead."
        />
      )}
      {picking.isError && (
        <Notice
          type="error"
          title="That photo couldn’t be opened"
          message="Try another one."
        />
      )}
    </>
  );
}
