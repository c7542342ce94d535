import { buildInstrument } from '../support/records';
import { expect, test, type AppDriver } from './fixtures';
import {
  clickPhotoPoints,
  locatePhotoPoint,
  PHOTO_POINTS,
  pickNeckPhoto,
} from './neckPhoto';

const { fretTop, stringBottom, coinTop } = PHOTO_POINTS;
const TOUCH_STEP_COUNT = 12;

test.use({ hasTouch: true });

test.beforeEach(async ({ app }) => {
  await app.open({ records: { instruments: [buildInstrument()] } });
  await app.openTab('Bench');
  await app.pressButton(/^Estimate from photo/);
  await pickNeckPhoto(app);
  await app.fillField('Coin diameter', '24');
});

/** Moves one touch point per entry of `touches`, from `start` by `deltaX` and `deltaY`. */
async function dragTouches({ page }: AppDriver, touches) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step++) {
    const fraction = step / TOUCH_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: touches.map(({ start, deltaX = 0, deltaY = 0 }, id) => ({
        id,
        x: start.x + deltaX * fraction,
        y: start.y + deltaY * fraction,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

async function measureCoinHeight(app: AppDriver) {
  const bottom = await locatePhotoPoint(app, fretTop);
  const top = await locatePhotoPoint(app, coinTop);
  return bottom.y - top.y;
}

test('acceptance 09: a tenth of a 24 mm reference is saved as a 2.4 mm photo baseline', async ({
  app,
  page,
}) => {
  await clickPhotoPoints(app, [fretTop, stringBottom]);
  await expect(
    page.getByRole('button', { name: 'Save', exact: true }),
  ).toBeDisabled();
  await clickPhotoPoints(app, [coinTop]);
  await expect(app.getText('2.40 mm')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('Save');
  await expect
    .poll(() => app.listRecords('setupBaselines'))
    .toMatchObject([
      { source: 'photo', actionLowMm: 2.4, actionHighMm: null, reliefMm: null },
    ]);

  await app.reload();
  await app.openTab('Bench');
  await app.pressButton(/^Setup history/);
  await app.pressButton(/^Today · from a photo/);
  await expect(
    page.getByAltText('The photo used for this estimate'),
  ).toHaveJSProperty('naturalWidth', 1600);
});

test('dragging a handle by touch while zoomed moves its mark in image pixels', async ({
  app,
}) => {
  await clickPhotoPoints(app, [fretTop, stringBottom, coinTop]);
  await app.page.getByRole('radio', { name: 'String bottom' }).click();
  await app.pressButton('Zoom in');
  const start = await app.getText('String').boundingBox();
  await dragTouches(app, [
    { start, deltaY: -(await measureCoinHeight(app)) / 20 },
  ]);
  await expect(app.getText('3.60 mm')).toBeVisible();
});

test('pinching zooms the photo without changing the estimate', async ({
  app,
}) => {
  await clickPhotoPoints(app, [fretTop, stringBottom, coinTop]);
  const initialHeight = await measureCoinHeight(app);
  await dragTouches(app, [
    { start: await locatePhotoPoint(app, { x: 650, y: 600 }), deltaX: -100 },
    { start: await locatePhotoPoint(app, { x: 950, y: 600 }), deltaX: 100 },
  ]);
  await expect
    .poll(() => measureCoinHeight(app))
    .toBeGreaterThan(2 * initialHeight);
  await expect(app.getText('2.40 mm')).toBeVisible();
});
