import { createBackup } from '../../services/backup/createBackup';
import { openBackup } from '../../services/backup/openBackup';
import { restoreBackup } from '../../services/backup/restoreBackup';

export const PICKED_PATH = 'cache/temp/picked.zip';

export async function createBackupBytes(storage) {
  return storage.files.read(await createBackup(storage, () => {}));
}

export async function restoreBackupBytes(storage, bytes: Uint8Array) {
  storage.files.contents.set(PICKED_PATH, bytes);
  await restoreBackup(
    storage,
    await openBackup(storage.files, PICKED_PATH),
    () => {},
  );
}
