import { unlink } from '@dr.pogodin/react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImageLibraryOptions,
} from 'react-native-image-picker';
import type { PhotoPicker, PickedPhoto } from '../PhotoPicker';
import { moveToTempDirectory } from './deviceFileStore';
import { parseFileUri } from './filePaths';

const MAX_EDGE_PIXELS = 2560;

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: MAX_EDGE_PIXELS,
  maxHeight: MAX_EDGE_PIXELS,
  quality: 0.9,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
  // Android only: iOS can still return a GIF.
  restrictMimeTypes: ['image/jpeg', 'image/png', 'image/heic', 'image/heif'],
};

async function importAsset(asset: Asset | undefined): Promise<PickedPhoto> {
  if (!asset?.uri) {
    throw new Error('The image picker response has no asset URI');
  }
  const { uri, type, width, height } = asset;
  // Android reports 0 or -1 as the dimensions of an image that it cannot decode.
  if (type === 'image/gif' || !width || !height || width < 0) {
    await unlink(parseFileUri(uri));
    throw new Error(`Unsupported image: type ${type}, ${width}x${height} px`);
  }
  // Android encodes a resized HEIC as JPEG but still reports the HEIC type.
  const extension = type === 'image/png' ? 'png' : 'jpg';
  return { path: await moveToTempDirectory(uri, extension), width, height };
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } =
      await launchPicker(PICKER_OPTIONS);

    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    if (errorCode === 'camera_unavailable') {
      return { status: 'unavailable' };
    }
    if (errorCode) {
      throw new Error(`Image picker failed for ${source}: ${errorMessage}`);
    }
    return { status: 'picked', photo: await importAsset(assets?.[0]) };
  },
};
