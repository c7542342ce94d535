import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getMediaPath } from '../../services/media';
import { buildInstrument } from '../support/records';
import {
  failDatabaseWrites,
  fillField,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { createFakePermissions } from '../support/testServices';

const PHOTO = { path: 'cache/temp/picked.jpg', width: 1000, height: 2000 };
const PHOTO_BYTES = Uint8Array.of(1, 2, 3);
const VIEW_WIDTH = 400;

async function openPhotoEstimate(services = {}) {
  const app = await renderApp({
    records: { instruments: [buildInstrument()] },
    services,
  });
  await openTab('Bench');
  await pressButton(/^Estimate from photo/);
  return app;
}

async function pickPhoto({ services }, photo = PHOTO) {
  await services.files.write(photo.path, PHOTO_BYTES);
  services.photoPicker.pickPhoto.mockResolvedValue({ status: 'picked', photo });
  await pressButton('Pick photo');
  fireEvent(screen.getByLabelText('Photo to mark'), 'layout', {
    nativeEvent: { layout: { width: VIEW_WIDTH } },
  });
  await flushUpdates();
}

async function tapPhoto(y: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId('photo-tap'), [
      { state: State.ACTIVE, x: VIEW_WIDTH / 2, y },
    ]),
  );
  await flushUpdates();
}

/** Marks a gap of one tenth of the coin's diameter. */
async function openMarkedPhoto(coinDiameter = '24') {
  const app = await openPhotoEstimate();
  await pickPhoto(app);
  for (const y of [300, 280, 100]) {
    await tapPhoto(y);
  }
  await fillField('Coin diameter', coinDiameter);
  return app;
}

test('the estimate is stored for the chosen string, with a copy of the photo', async () => {
  const { database, services } = await openMarkedPhoto();
  await pressButton('High string', 'radio');
  await fillField('Relief', '.010"');
  await pressButton('Save');
  const [baseline] = await database.setupBaselines.list();
  expect(baseline).toMatchObject({
    actionLowMm: null,
    actionHighMm: 2.4,
    reliefMm: 0.25,
    source: 'photo',
  });
  expect(
    await services.files.read(getMediaPath(baseline.photoFileName)),
  ).toEqual(PHOTO_BYTES);
});

test.each([
  ['', 'Enter the coin’s diameter below'],
  ['0', 'Enter 0.01 to 100 mm.'],
  ['80', /^Outside 0.50 to 6.00 mm/],
])(
  'a diameter of %j disables Save and gives the reason',
  async (coinDiameter, expectedText) => {
    await openMarkedPhoto(coinDiameter);
    expect(screen.getByLabelText('Save')).toBeDisabled();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('switching the measured string and back keeps the typed action', async () => {
  await openMarkedPhoto();
  await fillField('High string action', '1.5');
  await pressButton('High string', 'radio');
  await pressButton('Low string', 'radio');
  expect(screen.getByLabelText('High string action')).toHaveDisplayValue('1.5');
});

test('invalid text in the hidden action field does not block saving', async () => {
  const { database } = await openMarkedPhoto();
  await fillField('High string action', 'abc');
  await pressButton('High string', 'radio');
  await pressButton('Save');
  expect(await database.setupBaselines.list()).toMatchObject([
    { actionHighMm: 2.4 },
  ]);
});

test('a coin shortcut fills in its diameter', async () => {
  await openMarkedPhoto('');
  await pressButton('US quarter', 'radio');
  expect(screen.getByLabelText('Coin diameter')).toHaveDisplayValue('24.26');
});

test('a fourth mark replaces the fret as the end of the reference', async () => {
  await openMarkedPhoto();
  fireEvent(
    screen.getByLabelText('The coin isn’t on the fret'),
    'valueChange',
    true,
  );
  await flushUpdates();
  await tapPhoto(200);
  expect(screen.getByText('4.80 mm')).toBeOnTheScreen();
});

test('a nudge announces the new estimate to screen readers', async () => {
  await openMarkedPhoto();
  await pressButton('String bottom', 'radio');
  await pressButton('Move string bottom up');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^2.52 mm/),
    ),
  );
});

test('replacing the photo clears the marks but not the typed diameter', async () => {
  const app = await openMarkedPhoto();
  await pickPhoto(app, { ...PHOTO, path: 'cache/temp/second.jpg' });
  expect(screen.getByText('Tap the top of the 12th fret')).toBeOnTheScreen();
  expect(screen.getByLabelText('Coin diameter')).toHaveDisplayValue('24');
});

test('a failed save can be retried without marking again', async () => {
  const { database, services } = await openMarkedPhoto();
  const executeSpy = await failDatabaseWrites(services);
  await pressButton('Save');
  executeSpy.mockRestore();
  await pressButton('Save');
  expect(await database.setupBaselines.list()).toMatchObject([
    { actionLowMm: 2.4 },
  ]);
});

test.each([
  ['Take photo', 'Camera access is off'],
  ['Pick photo', 'Photo access is off'],
])(
  'a denial after %j shows the permission card and keeps manual entry',
  async (buttonLabel, expectedTitle) => {
    await openPhotoEstimate({
      permissions: createFakePermissions('blocked'),
      photoPicker: { pickPhoto: async () => ({ status: 'denied' }) },
    });
    await pressButton(buttonLabel);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    await pressButton('Type it in instead');
    expect(await screen.findByLabelText('Low string action')).toBeOnTheScreen();
  },
);

test('the arrow buttons alone can place every mark', async () => {
  await pickPhoto(await openPhotoEstimate());
  await fillField('Coin diameter', '6');
  await pressButton('Move fret top down');
  await pressButton('Move fret top down');
  await pressButton('String bottom', 'radio');
  await pressButton('Move string bottom down');
  await pressButton('Coin top', 'radio');
  await pressButton('Move coin top up');
  expect(screen.getByText('2.00 mm')).toBeOnTheScreen();
});
