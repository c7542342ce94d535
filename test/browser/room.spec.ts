import { buildDailyReadings } from '../support/climateReadings';
import { expect, test, type AppDriver } from './fixtures';

async function openRoom(app: AppDriver, options = {}) {
  await app.open(options);
  await app.openTab('More');
  await app.pressButton(/^Room/);
}

async function addReading(app: AppDriver, humidity: string) {
  await app.pressButton('Add reading');
  await app.fillField('Humidity', humidity);
  await app.fillField('Temperature', '21');
  await app.pressButton('Save');
}

test('acceptance 08: 35% is flagged dry, 70% is flagged humid and 120% is rejected', async ({
  app,
  page,
}) => {
  await openRoom(app);
  await addReading(app, '35');
  await expect(page.getByRole('button', { name: /^35%/ })).toContainText('Dry');
  await addReading(app, '70');
  await expect(page.getByRole('button', { name: /^70%/ })).toContainText(
    'Humid',
  );
  await app.expectAccessible();

  await addReading(app, '120');
  await expect(app.getText('Enter 0 to 100%.')).toBeVisible();
  await app.expectAccessible();
  expect(await app.listRecords('climateReadings')).toMatchObject([
    { humidityPct: 70, flag: 'humid' },
    { humidityPct: 35, flag: 'dry' },
  ]);
});

test('the trend opens the humidity guide while offline', async ({ app }) => {
  await openRoom(app, {
    records: { climateReadings: buildDailyReadings([35, 39, 36, 38, 39, 45]) },
    simulation: { isOffline: true },
  });
  await app.pressButton(/^Dry for 4 days/);
  await expect(app.getText('Below 40%: add moisture')).toBeVisible();
  await app.expectAccessible();
});

test('the guide list opens an article with its drawings', async ({
  app,
  page,
}) => {
  await app.open();
  await app.openTab('More');
  await app.pressButton(/^Guides/);
  await expect(app.getText('Safe storage')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton(/^String changes/);
  await expect(page.getByRole('img', { name: /tuner post/ })).toBeVisible();
});
