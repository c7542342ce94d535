import { expect, test } from './fixtures';

const EMPTY_STATE_BY_TAB = {
  Tune: 'Strum the open strings',
  Practice: 'Metronome',
  Rig: 'No boards yet',
  Bench: 'Nothing on the bench yet',
  More: 'Settings',
};

test('acceptance 01: every tab of a fresh install shows its empty state and no sign-in', async ({
  app,
  page,
}) => {
  await app.open();

  for (const [tabName, expectedText] of Object.entries(EMPTY_STATE_BY_TAB)) {
    await app.openTab(tabName);

    await expect(app.getText(expectedText)).toBeVisible();
    await expect(page.getByText(/sign.?in|log.?in|password/i)).toHaveCount(0);
    await app.expectAccessible();
  }
});
