import { openDatabase, type Database } from '../services/database/Database';
import type { Services } from '../services/Services';
import type { BrowserAudio } from './audio/browserAudio';
import { updateSimulation } from './simulation';

/** What the panel and the browser tests can do to the running preview. */
export function createDevControls(services: Services, audio: BrowserAudio) {
  function getDatabase(): Promise<Database> {
    return openDatabase(services.openSqlConnection);
  }

  return {
    files: services.files,
    feedInput: audio.feedInput,
    feedInputAtFirstClick: audio.feedInputAtFirstClick,
    updateSimulation,
    /** The app shows records written here after a reload. */
    getDatabase,
    async loadDemoData() {
      const { seedDemoData } = await import('./demo/seedDemoData');
      await seedDemoData(await getDatabase(), services.files);
    },
  };
}

type DevControls = ReturnType<typeof createDevControls>;

declare global {
  interface Window {
    devControls: DevControls;
  }
}
