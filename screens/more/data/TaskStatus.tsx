import type { ProgressMutation } from '../../../contexts/queries/backup';
import { ProgressBar } from '../../../controls/ProgressBar';
import { Text } from '../../../controls/Text';
import { WriteErrorNotice } from '../../../controls/WriteErrorNotice';

interface TaskStatusProps {
  task: ProgressMutation;
  progressLabel: string;
  errorTitle: string;
}

export function TaskStatus({
  task,
  progressLabel,
  errorTitle,
}: TaskStatusProps) {
  if (task.error) {
    return <WriteErrorNotice title={errorTitle} error={task.error} />;
  }
  if (!task.isPending) {
    return null;
  }
  if (task.progress === null) {
    return (
      <Text variant="caption" color="dim">
        Getting ready…
      </Text>
    );
  }
  return (
    <>
      <ProgressBar label={progressLabel} fraction={task.progress} />
      <Text variant="caption" color="dim">
        {progressLabel}, {Math.round(task.progress * 100)}%. Keep the app open.
      </Text>
    </>
  );
}
