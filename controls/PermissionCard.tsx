import { useServices } from '../contexts/services';
import { showErrorToast } from '../contexts/toast';
import { Button } from './Button';
import { Columns } from './Columns';
import { Notice } from './Notice';

const TITLES = {
  microphone: 'Microphone access is off',
  camera: 'Camera access is off',
  library: 'Photo access is off',
};

interface PermissionCardProps {
  kind: keyof typeof TITLES;
  /** Why the screen needs the permission, in the player's words. */
  reason: string;
  /** Omit when the system will not prompt again. */
  onRequest?(): void;
}

export function PermissionCard({
  kind,
  reason,
  onRequest,
}: PermissionCardProps) {
  const { permissions } = useServices();

  function openSettings() {
    permissions
      .openSettings()
      .catch(error =>
        showErrorToast(
          error,
          'Open your phone’s settings and look for Strumwright.',
        ),
      );
  }

  return (
    <Notice type="warning" title={TITLES[kind]} message={reason}>
      <Columns>
        {onRequest && <Button label="Allow" onPress={onRequest} />}
        <Button
          icon="cog-outline"
          label="Open settings"
          onPress={openSettings}
        />
      </Columns>
    </Notice>
  );
}
