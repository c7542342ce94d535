import { settingsSchema, type Settings } from '../model/settings';
import { parseJson } from '../text/parseJson';
import type { KeyValueStore } from './KeyValueStore';

const SETTING_KEYS = Object.keys(settingsSchema.shape);

/** Stores each setting as JSON under its own key. */
export function saveSettings(
  store: KeyValueStore,
  changes: Partial<Settings>,
): Promise<void> {
  const entries = Object.entries(changes).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return store.setMany(Object.fromEntries(entries));
}

export async function loadSettings(store: KeyValueStore): Promise<Settings> {
  const storedJson = await store.getMany(SETTING_KEYS);
  const stored = Object.fromEntries(
    SETTING_KEYS.map(key => [key, parseJson(storedJson[key] ?? 'null')]),
  );
  const settings = settingsSchema.parse(stored);
  if (settings.installId !== stored.installId) {
    // A full disk must not block start-up; the next load generates another id.
    await saveSettings(store, { installId: settings.installId }).catch(
      () => {},
    );
  }
  return settings;
}
