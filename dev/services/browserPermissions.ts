import type {
  PermissionKind,
  Permissions,
  PermissionStatus,
} from '../../services/Permissions';
import { getSimulation, updateSimulation } from '../simulation';

// The browser shows its own prompt when capture starts, so only simulated refusals apply here.
async function getStatus(kind: PermissionKind): Promise<PermissionStatus> {
  const { isCameraDenied, isMicrophoneDenied } = getSimulation();
  if (kind === 'camera') {
    return isCameraDenied ? 'blocked' : 'granted';
  }
  return isMicrophoneDenied ? 'blocked' : 'granted';
}

export const browserPermissions: Permissions = {
  check: getStatus,
  request: getStatus,
  /** Grants everything and restarts the app, as iOS does after a permission change. */
  async openSettings() {
    updateSimulation({
      isMicrophoneDenied: false,
      isCameraDenied: false,
      isPhotoLibraryDenied: false,
    });
    location.reload();
  },
};
