import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';

// At this size and quality, even random noise encodes to under MAX_PHOTO_BASE64_LENGTH.
const MAX_SIDE_PX = 1280;
const JPEG_QUALITY = 70;

function drawDownscaled(image: SkImage): SkImage {
  const scale = Math.min(
    1,
    MAX_SIDE_PX / Math.max(image.width(), image.height()),
  );
  const width = Math.max(1, Math.round(image.width() * scale));
  const height = Math.max(1, Math.round(image.height() * scale));
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Cannot allocate a ${width}x${height} surface`);
  }
  const canvas = surface.getCanvas();
  // JPEG has no alpha channel, so transparent pixels need a background.
  canvas.clear(Skia.Color('white'));
  canvas.drawImageRectOptions(
    image,
    Skia.XYWHRect(0, 0, image.width(), image.height()),
    Skia.XYWHRect(0, 0, width, height),
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  const snapshot = surface.makeImageSnapshot();
  surface.dispose();
  return snapshot;
}

/**
 * Returns a downscaled JPEG as base64. Decoding applies the EXIF orientation,
 * and only pixels are copied, so no metadata such as a GPS position survives.
 */
export function encodePhoto(fileBytes: Uint8Array): string {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(fileBytes));
  if (!image) {
    throw new Error('fileBytes is not a decodable image');
  }
  try {
    const downscaled = drawDownscaled(image);
    const jpegBase64 = downscaled.encodeToBase64(
      ImageFormat.JPEG,
      JPEG_QUALITY,
    );
    downscaled.dispose();
    return jpegBase64;
  } finally {
    image.dispose();
  }
}
