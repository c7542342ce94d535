import { version } from '../../package.json';
import { createHttpAiClient } from '../../services/chat/httpAiClient';
import type { KeepAwake } from '../../services/KeepAwake';
import type { KeyValueStore } from '../../services/KeyValueStore';
import type { Services } from '../../services/Services';
import type { BrowserAudio } from '../audio/browserAudio';
import { createCannedAiClient } from '../cannedAiClient';
import {
  assertDiskNotFull,
  getSimulation,
  subscribeToSimulation,
} from '../simulation';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileStore } from './browserFileStore';
import { browserPermissions } from './browserPermissions';
import { browserDocumentPicker, browserPhotoPicker } from './browserPickers';
import { browserSharing } from './browserSharing';
import { openBrowserSqlConnection } from './browserSqlConnection';

const keyValueStore: KeyValueStore = {
  async getMany(keys) {
    return Object.fromEntries(
      keys.map(key => [key, localStorage.getItem(key)]),
    );
  },
  async setMany(entries) {
    assertDiskNotFull();
    Object.entries(entries).forEach(([key, value]) =>
      localStorage.setItem(key, value),
    );
  },
};

// A developer's screen need not stay on.
const keepAwake: KeepAwake = { acquire: () => () => {} };

export function createBrowserServices({
  audioSource,
  audioOutput,
}: BrowserAudio): Services {
  const sqlConnection = openBrowserSqlConnection();
  return {
    aiClient: import.meta.env.HAS_CHAT_BACKEND
      ? createHttpAiClient(location.origin)
      : createCannedAiClient(() => getSimulation().aiMode),
    appVersion: version,
    audioOutput,
    audioSource,
    connectivity: {
      isOnline: () => !getSimulation().isOffline,
      subscribe: subscribeToSimulation,
    },
    DatePicker: BrowserDatePicker,
    documentPicker: browserDocumentPicker,
    files: browserFileStore,
    keepAwake,
    keyValueStore,
    openSqlConnection: () => sqlConnection,
    permissions: browserPermissions,
    photoPicker: browserPhotoPicker,
    sharing: browserSharing,
  };
}
