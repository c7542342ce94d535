import { usePreventRemove } from '@react-navigation/native';
import {
  useRestoreBackup,
  useShareBackup,
  useShareCsv,
  type ProgressMutation,
} from '../../../contexts/queries/backup';
import { showToast } from '../../../contexts/toast';
import { Button } from '../../../controls/Button';
import { Columns } from '../../../controls/Columns';
import { useConfirm } from '../../../controls/ConfirmProvider';
import { Screen } from '../../../controls/Screen';
import { Section } from '../../../controls/Section';
import { describeRestore } from './describeRestore';
import { TaskStatus } from './TaskStatus';

// Excludes the time in a system picker or share sheet, whose promise may never settle.
function isInProgress({ isPending, progress }: ProgressMutation): boolean {
  return isPending && progress !== null && progress < 1;
}

export default function DataScreen() {
  const requestConfirmation = useConfirm();
  const backup = useShareBackup();
  const csvExport = useShareCsv();
  const restore = useRestoreBackup((manifest, currentCounts) =>
    requestConfirmation({
      title: 'Replace your data?',
      message: describeRestore(manifest, currentCounts),
      confirmLabel: 'Replace',
    }),
  );
  const isBusy = backup.isPending || restore.isPending || csvExport.isPending;
  // Only this screen shows a task's progress and its error.
  usePreventRemove([backup, restore].some(isInProgress), () =>
    showToast('error', 'Stay here until this has finished.'),
  );

  return (
    <Screen title="Backup and export">
      <Section
        title="Back up"
        description="There’s no account, so this phone holds the only copy. A backup is one file with all your records, settings, photos and clips. Keep it somewhere else."
      >
        <TaskStatus
          task={backup}
          progressLabel="Backing up"
          errorTitle="No backup was made"
        />
        <Button
          type="primary"
          icon="export-variant"
          label="Back up everything"
          disabled={isBusy}
          onPress={backup.start}
        />
      </Section>
      <Section
        title="Restore"
        description="Use this on a new phone. You’ll see what the backup replaces before anything changes."
      >
        <TaskStatus
          task={restore}
          progressLabel="Restoring"
          errorTitle="Nothing was changed"
        />
        <Button
          icon="backup-restore"
          label="Restore a backup"
          disabled={isBusy}
          onPress={restore.start}
        />
      </Section>
      <Section
        title="Export"
        description="CSV files that open in a spreadsheet."
      >
        <Columns>
          <Button
            icon="chart-line"
            label="Tuning history"
            disabled={isBusy}
            onPress={() => csvExport.mutate('tuning-history')}
          />
          <Button
            icon="water-percent"
            label="Room log"
            disabled={isBusy}
            onPress={() => csvExport.mutate('room-log')}
          />
        </Columns>
      </Section>
    </Screen>
  );
}
