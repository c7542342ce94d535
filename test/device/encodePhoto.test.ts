import { Skia } from '@shopify/react-native-skia';
import { chatAttachmentSchema } from '../../model/chatRequest';
import { encodePhoto } from '../../services/chat/encodePhoto';
import { addGeotag, GPS_AREA_NAME } from '../support/exif';
import { createNoiseJpeg } from '../support/noiseJpeg';

function decodeSize(jpegBase64: string) {
  const image = Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBase64(jpegBase64),
  );
  return [image?.width(), image?.height()];
}

test.each([
  ['large', 2000, 300],
  ['small', 64, 48],
])('removes the EXIF segment from a %s geotagged photo', (_, width, height) => {
  const input = addGeotag(createNoiseJpeg(width, height));
  const output = Buffer.from(encodePhoto(input), 'base64');
  expect([input.includes('Exif'), input.includes(GPS_AREA_NAME)]).toEqual([
    true,
    true,
  ]);
  expect([output.includes('Exif'), output.includes(GPS_AREA_NAME)]).toEqual([
    false,
    false,
  ]);
});

test('scales the longer side down to 1280 px', () => {
  expect(decodeSize(encodePhoto(createNoiseJpeg(200, 2560)))).toEqual([
    100, 1280,
  ]);
});

test('does not upscale a small photo', () => {
  expect(decodeSize(encodePhoto(createNoiseJpeg(64, 48)))).toEqual([64, 48]);
});

test('applies the EXIF orientation to the pixels', () => {
  const rotated90Degrees = addGeotag(createNoiseJpeg(64, 48), 6);
  expect(decodeSize(encodePhoto(rotated90Degrees))).toEqual([48, 64]);
});

test('encodes full-size noise within the attachment limit', () => {
  const jpegBase64 = encodePhoto(createNoiseJpeg(1280, 1280));
  expect(
    chatAttachmentSchema.safeParse({ type: 'photo', jpegBase64 }).success,
  ).toBe(true);
});

test('throws for bytes that are not an image', () => {
  expect(() => encodePhoto(Uint8Array.of(1, 2, 3))).toThrow(
    'not a decodable image',
  );
});
