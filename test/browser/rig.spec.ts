import type { Page } from '@playwright/test';
import { createBoardRecords } from '../support/pedals';
import { expect, test } from './fixtures';

const RED = 'rgb(240, 102, 92)';

async function dragPedal(page: Page, fromIndex: number, toIndex: number) {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(fromIndex).hover();
  const target = (await handles.nth(toIndex).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height / 2,
    { steps: 20 },
  );
  await page.mouse.up();
}

test('acceptance 07: 650 mA on a 500 mA supply is red, and dragging reverb before drive shows a tip', async ({
  app,
  page,
}) => {
  await app.open();
  await app.openTab('Rig');
  await app.pressButton('New board');
  await app.fillField('Name', 'Gig board');
  await app.pressButton('Save');
  await app.fillField('Supply capacity in mA', '500');
  for (const [category, currentMa] of [
    ['Tuner', '100'],
    ['Drive', '250'],
    ['Reverb', '300'],
  ]) {
    await app.pressButton('Add pedal');
    await app.selectOption('Category', category);
    await app.fillField('Current draw', currentMa);
    await app.pressButton('Save');
  }
  await expect(app.getText('650 mA')).toHaveCSS('color', RED);
  await expect(app.getText('Reverb comes before drive')).toBeHidden();

  await dragPedal(page, 2, 1);

  await expect(app.getText('Reverb comes before drive')).toBeVisible();
  await app.expectAccessible();
});

test('the board list and both editors pass the accessibility audit', async ({
  app,
}) => {
  await app.open({ records: createBoardRecords(['drive']) });
  await app.openTab('Rig');
  await expect(app.getText('Gig board')).toBeVisible();
  await app.expectAccessible();

  await app.pressButton(/^Gig board/);
  await app.pressButton('Edit board');
  await expect(app.getText('Delete board')).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('Done');
  await app.pressButton(/^Drive/);
  await expect(app.getText('Delete pedal')).toBeVisible();
  await app.expectAccessible();
});

test('consecutive drags are stored', async ({ app, page }) => {
  const listCategories = async () =>
    (await app.listRecords('pedals')).map(pedal => pedal.category);
  await app.open({
    records: createBoardRecords(['tuner', 'drive', 'delay', 'looper']),
  });
  await app.openTab('Rig');
  await app.pressButton(/^Gig board/);
  await dragPedal(page, 0, 3);
  await expect
    .poll(listCategories)
    .toEqual(['drive', 'delay', 'looper', 'tuner']);
  await dragPedal(page, 2, 0);
  await expect
    .poll(listCategories)
    .toEqual(['looper', 'drive', 'delay', 'tuner']);
});
