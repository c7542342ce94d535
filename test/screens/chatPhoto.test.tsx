import { screen } from '@testing-library/react-native';
import { addGeotag, GPS_AREA_NAME } from '../support/exif';
import { createNoiseJpeg } from '../support/noiseJpeg';
import { buildInstrument } from '../support/records';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
} from '../support/renderApp';

const PHOTO = { path: 'cache/temp/neck.jpg', width: 64, height: 48 } as const;
const QUESTION = 'Is this a crack?';

async function openPhotoChooser() {
  const { services } = await renderApp({
    records: { instruments: [buildInstrument()] },
  });
  await openTab('Bench');
  await pressButton('Ask doctor');
  await fillField('Message', QUESTION);
  await pressButton('Attach a photo');
  return services;
}

async function pickPhoto(
  fileBytes: Uint8Array = addGeotag(createNoiseJpeg(PHOTO.width, PHOTO.height)),
) {
  const services = await openPhotoChooser();
  await services.files.write(PHOTO.path, fileBytes);
  services.photoPicker.pickPhoto.mockResolvedValue({
    status: 'picked',
    photo: PHOTO,
  });
  await pressButton('Pick photo');
  return services;
}

test('Back in the photo chooser returns to the typed message', async () => {
  await openPhotoChooser();
  await pressButton('Back');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(QUESTION);
});

test('the photo passed to the AI client has no location data', async () => {
  const { aiClient } = await pickPhoto();
  await pressButton('Send');
  const [[, { attachment }]] = aiClient.send.mock.calls;
  expect(
    Buffer.from(attachment.jpegBase64, 'base64').includes(GPS_AREA_NAME),
  ).toBe(false);
});

test('Retry resends the same photo after its temporary file is removed', async () => {
  const { aiClient, files } = await pickPhoto();
  aiClient.send.mockRejectedValueOnce(new Error('Network error'));
  await pressButton('Send');
  expect(await files.getSize(PHOTO.path)).toBeNull();
  await pressButton('Retry');
  const [firstCall, retryCall] = aiClient.send.mock.calls;
  expect(firstCall[1].attachment.type).toBe('photo');
  expect(retryCall).toEqual(firstCall);
});

test('removing the photo restores the instrument summary', async () => {
  await pickPhoto();
  await pressButton('Remove photo');
  expect(
    screen.getByLabelText('Instrument summary attached'),
  ).toBeOnTheScreen();
});

test('an undecodable file shows an error and is not attached', async () => {
  await pickPhoto(Uint8Array.of(1, 2, 3));
  expect(screen.getByText('That photo couldn’t be read')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Photo attached')).toBeNull();
});
