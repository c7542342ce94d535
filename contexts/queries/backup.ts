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

/** A long-running mutation that reports progress and keeps the screen on. */
function useProgressMutation(
  runTask: (onProgress: ProgressListener) => Promise<void>,
) {
  const [progress, setProgress] = useState(0);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => runTask(setProgress),
    onMutate: () => setProgress(0),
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
  return useProgressMutation(async onProgress => {
    const path = await documentPicker.pickDocument();
    if (path === null) {
      return;
    }
    const backup = await openBackup(storage.files, path);
    if (
      await confirmRestore(
        backup.manifest,
        await countAllRecords(storage.database),
      )
    ) {
      await restoreBackup(storage, backup, onProgress);
      await reloadAllData('Backup restored');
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
