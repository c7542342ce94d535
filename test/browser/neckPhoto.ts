import type { AppDriver } from './fixtures';

const PHOTO_SIZE = { width: 1600, height: 1200 };

/** In image pixels. The gap is a tenth of the coin's diameter. */
export const PHOTO_POINTS = {
  fretTop: { x: 800, y: 1000 },
  stringBottom: { x: 800, y: 920 },
  coinTop: { x: 800, y: 200 },
};

/** Runs in the page, and returns a PNG as base64. */
function drawNeckPhoto({ width, height, fretTop, stringBottom, coinTop }) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  const coinRadius = (fretTop.y - coinTop.y) / 2;
  context.fillStyle = '#c9c4ba';
  context.fillRect(0, 0, width, height);
  context.fillStyle = '#b08d3c';
  context.arc(coinTop.x, coinTop.y + coinRadius, coinRadius, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = '#4a2f22';
  context.fillRect(0, fretTop.y + 40, width, height);
  context.fillStyle = '#70757a';
  context.fillRect(fretTop.x - 40, fretTop.y, 80, 40);
  context.fillRect(0, stringBottom.y - 40, width, 40);
  return canvas.toDataURL().split(',')[1];
}

export async function pickNeckPhoto(app: AppDriver) {
  const base64 = await app.page.evaluate(drawNeckPhoto, {
    ...PHOTO_SIZE,
    ...PHOTO_POINTS,
  });
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Pick photo');
  await (
    await fileChooser
  ).setFiles({
    name: 'neck.png',
    mimeType: 'image/png',
    buffer: Buffer.from(base64, 'base64'),
  });
}

/** Locates an image pixel on the page from the rendered image's bounds, independently of the app's own mapping. */
export async function locatePhotoPoint({ page }: AppDriver, { x, y }) {
  const box = await page
    .getByRole('img', { name: 'Photo to mark' })
    .locator('img')
    .first()
    .boundingBox();
  return {
    x: box.x + (x / PHOTO_SIZE.width) * box.width,
    y: box.y + (y / PHOTO_SIZE.height) * box.height,
  };
}

export async function clickPhotoPoints(app: AppDriver, imagePoints) {
  for (const imagePoint of imagePoints) {
    const { x, y } = await locatePhotoPoint(app, imagePoint);
    await app.page.mouse.click(x, y);
  }
}
