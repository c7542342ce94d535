import type { FilePath } from './FileStore';

export type PhotoSource = 'camera' | 'library';

/**
 * A JPEG or PNG under `cache/temp/`. Dimensions are in pixels, after EXIF rotation.
 * The file can still contain location metadata.
 */
export interface PickedPhoto {
  path: FilePath;
  width: number;
  height: number;
}

export type PhotoPickResult =
  | { status: 'picked'; photo: PickedPhoto }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  /**
   * The caller requests the camera permission before picking from `camera`.
   * Rejects if the chosen file is not a readable photo.
   */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
