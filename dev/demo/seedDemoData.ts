import type { Database } from '../../services/database/Database';
import type { FileStore } from '../../services/FileStore';
import { DEMO_INSTRUMENTS, type DemoSeed } from './demoRecords';

const SEEDS = import.meta.glob<DemoSeed>('./seeds/*.ts', {
  eager: true,
  import: 'seedRecords',
});

/** Demo records have fixed ids, so seeding twice adds no duplicates. */
export function seedDemoData(
  database: Database,
  files: FileStore,
): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const instrument of Object.values(DEMO_INSTRUMENTS)) {
      await transaction.instruments.save(instrument);
    }
    for (const seedRecords of Object.values(SEEDS)) {
      await seedRecords(transaction, files);
    }
  });
}
