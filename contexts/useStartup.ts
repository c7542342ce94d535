import { useQuery } from '@tanstack/react-query';
import { reconcileStorage } from '../services/AppStorage';
import { openDatabase, type Database } from '../services/database/Database';
import type { Services } from '../services/Services';
import { useServices } from './services';
import { useSettingsQuery } from './settings';

async function initializeStorage(services: Services): Promise<Database> {
  const database = await openDatabase(services.openSqlConnection);
  // This must finish before a screen can create a file that no row names yet.
  await reconcileStorage({ ...services, database });
  return database;
}

/** Opens the database and loads the settings. Each is undefined until it is ready. */
export function useStartup() {
  const services = useServices();
  const databaseQuery = useQuery({
    queryKey: ['database'],
    queryFn: () => initializeStorage(services),
    // A static query is exempt from invalidation, so the connection opens once.
    staleTime: 'static',
  });
  const settingsQuery = useSettingsQuery(databaseQuery.isSuccess);
  const failedQuery = [databaseQuery, settingsQuery].find(
    query => query.isLoadingError,
  );
  return {
    database: databaseQuery.data,
    settings: settingsQuery.data,
    error: failedQuery?.error ?? null,
    retry: () => failedQuery?.refetch(),
  };
}
