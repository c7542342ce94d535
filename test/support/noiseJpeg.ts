import {
  AlphaType,
  ColorType,
  ImageFormat,
  Skia,
} from '@shopify/react-native-skia';
import { createRandom } from '../../dev/signals/random';

export function createNoiseJpeg(width: number, height: number): Uint8Array {
  const random = createRandom(1);
  const pixels = new Uint8Array(width * height * 4).map((_, index) =>
    index % 4 === 3 ? 255 : random() * 256,
  );
  const image = Skia.Image.MakeImage(
    {
      width,
      height,
      alphaType: AlphaType.Opaque,
      colorType: ColorType.RGBA_8888,
    },
    Skia.Data.fromBytes(pixels),
    width * 4,
  );
  return image!.encodeToBytes(ImageFormat.JPEG, 100);
}
