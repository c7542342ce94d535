import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { SIMULATION_STORAGE_KEY } from '../../dev/simulation';
import { saveRecords } from '../support/records';

// On the first load, Vite also bundles the dependencies.
const LOAD_TIMEOUT_MS = 150_000;

export class AppDriver {
  constructor(readonly page: Page) {}

  /** Opens a fresh install, optionally with stored records, settings and device conditions. */
  async open({
    records = null,
    hasDemoData = false,
    settings = {},
    simulation = {},
  } = {}) {
    await this.page.addInitScript(initializeStorage, {
      key: SIMULATION_STORAGE_KEY,
      settings,
      simulation,
    });
    await this.page.goto('/app.html');
    await this.waitUntilLoaded();
    if (hasDemoData) {
      await this.page.evaluate(() => window.devControls.loadDemoData());
    }
    if (records) {
      const database = await this.page.evaluateHandle(() =>
        window.devControls.getDatabase(),
      );
      await database.evaluate(saveRecords, records);
    }
    if (hasDemoData || records) {
      await this.reload();
    }
  }

  async reload() {
    await this.page.reload();
    await this.waitUntilLoaded();
  }

  private waitUntilLoaded() {
    return this.page
      .getByRole('tab', { name: 'More' })
      .waitFor({ timeout: LOAD_TIMEOUT_MS });
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** Presses the last match, which is the one in a dialog if a dialog is open. */
  pressButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).last().click();
  }

  fillField(name: string, text: string) {
    return this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  selectOption(name: string, label: string) {
    return this.page
      .getByRole('combobox', { name, exact: true })
      .selectOption({ label });
  }

  /** Matches text on the current screen only. Other tabs stay mounted under `aria-hidden`. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  updateSimulation(changes: object) {
    return this.page.evaluate(
      value => window.devControls.updateSimulation(value),
      changes,
    );
  }

  listRecords(tableName: string) {
    return this.page.evaluate(
      async name => (await window.devControls.getDatabase())[name].list(),
      tableName,
    );
  }

  /** Plays `samples` into the app's microphone input in real time. */
  feedAudio(
    samples: Float32Array,
    { sampleRate = 48000, method = 'feedInput' } = {},
  ) {
    return this.page.evaluate(
      input =>
        window.devControls[input.method](input.samples, input.sampleRate),
      { samples, sampleRate, method },
    );
  }

  async expectAccessible() {
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => ({ id, elements: nodes.map(node => node.html) }));
    expect(seriousViolations).toEqual([]);
  }
}

/** Runs in the page before each load, and writes only before the first. */
function initializeStorage({ key, settings, simulation }) {
  if (location.protocol === 'http:' && sessionStorage.getItem(key) === null) {
    sessionStorage.setItem(key, JSON.stringify(simulation));
    Object.entries(settings).forEach(([name, value]) =>
      localStorage.setItem(name, JSON.stringify(value)),
    );
  }
}

/** Each test also fails on a console error or a request to another origin. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, baseURL }, provideFixture) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    page.on('request', request => {
      if (
        request.url().startsWith('http') &&
        !request.url().startsWith(baseURL)
      ) {
        errors.push(`Unexpected request to ${request.url()}`);
      }
    });
    await provideFixture(new AppDriver(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
