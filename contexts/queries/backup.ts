import {
  notifyManager,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';
import type { AppStorage } from '../../services/AppStorage';
import { createBackup } from '../../services/backup/createBackup';
import { exportCsv, type CsvExportName } from '../../services/backup/exportCsv';
import type { Manifest, RecordCounts } from '../../services/backup/format';
import { openBackup } from '../../services/backup/openBackup';
import type { ProgressListener } from '../../services/backup/progress';
import { deleteAllData } from '../../services/backup/replaceAllData';
import { restoreBackup } from '../../services/backup/restoreBackup';
import { countAllRecords } from '../../services/database/scanTable';
import type { FilePath } from '../../services/FileStore';
import { useDatabase } from '../database';
import { useRemountScreens } from '../remount';
import { useServices } from '../services';
import { showErrorToast, showToast, showWriteErrorToast } from '../toast';
import { useKeepAwake } from '../useKeepAwake';

function useAppStorage(): AppStorage {
  const { files, keyValueStore } = useServices();
  return { database: useDatabase(), files, keyValueStore };
}

function useReloadAllData() {
  const queryClient = useQueryClient();
  const remountScreens = useRemountScreens();
  return async function reloadAllData(successMessage: string) {
    await queryClient.invalidateQueries();
    // Scheduled behind the query notifications, so that screens mount with the new settings.
    notifyManager.schedule(remountScreens);
    showToast('success', successMessage);
  };
}

/** A long-running mutation that keeps the screen on. `progress` is null until the first report. */
function useProgressMutation(
  runTask: (onProgress: ProgressListener) => Promise<void>,
) {
  const [progress, setProgress] = useState<number | null>(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => runTask(setProgress),
    onMutate: () => setProgress(null),
  });
  useKeepAwake(isPending);
  return { start: () => mutate(), isPending, error, progress };
}

export type ProgressMutation = ReturnType<typeof useProgressMutation>;

export function useShareBackup() {
  const storage = useAppStorage();
  const { sharing } = useServices();
  return useProgressMutation(async onProgress => {
    await sharing.shareFile(
      await createBackup(storage, onProgress),
      'application/zip',
    );
  });
}

export function useRestoreBackup(
  confirmRestore: (
    manifest: Manifest,
    currentCounts: RecordCounts,
  ) => Promise<boolean>,
) {
  const storage = useAppStorage();
  const { documentPicker } = useServices();
  const reloadAllData = useReloadAllData();

  async function restoreFile(path: FilePath, onProgress: ProgressListener) {
    const backup = await openBackup(storage.files, path);
    const currentCounts = await countAllRecords(storage.database);
    if (await confirmRestore(backup.manifest, currentCounts)) {
      await restoreBackup(storage, backup, onProgress);
      await reloadAllData('Backup restored');
    }
  }

  return useProgressMutation(async onProgress => {
    const path = await documentPicker.pickDocument();
    if (path === null) {
      return;
    }
    try {
      await restoreFile(path, onProgress);
    } finally {
      // Each pick copies the whole archive, so rejected or cancelled ones would fill the disk.
      await storage.files.remove(path).catch(() => {});
    }
  });
}

export function useShareCsv() {
  const storage = useAppStorage();
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async (name: CsvExportName) =>
      sharing.shareFile(await exportCsv(storage, name), 'text/csv'),
    onError: error =>
      showErrorToast(
        error,
        'The export failed. Check that the phone has free space.',
      ),
  });
}

export function useDeleteAllData() {
  const storage = useAppStorage();
  const reloadAllData = useReloadAllData();
  return useMutation({
    mutationFn: () => deleteAllData(storage),
    onSuccess: () => reloadAllData('All data deleted'),
    onError: showWriteErrorToast,
  });
}
