import { DeleteButton } from '../../../controls/DeleteButton';
import { ExpandableRow } from '../../../controls/ExpandableRow';
import { Text } from '../../../controls/Text';
import {
  computePocketPercent,
  type LockInSession,
} from '../../../model/lockInSession';
import { formatDateTime } from '../../../text/formatDate';
import { formatTakeSubdivision } from '../../../text/lockIn';
import { getScoreColor } from './takeAppearance';
import { TakeStatistics } from './TakeStatistics';

const HISTOGRAM_HEIGHT = 90;

interface TakeRowProps {
  session: LockInSession;
  onDelete(): void;
}

export function TakeRow({ session, onDelete }: TakeRowProps) {
  const pocketPercent = computePocketPercent(session);
  return (
    <ExpandableRow
      title={`${session.bpm} BPM · ${formatTakeSubdivision(session.subdivision)}`}
      subtitle={formatDateTime(session.startedAt)}
      trailing={
        <Text
          variant="meter"
          color={getScoreColor(pocketPercent)}
        >{`${pocketPercent}%`}</Text>
      }
    >
      <TakeStatistics session={session} histogramHeight={HISTOGRAM_HEIGHT} />
      <DeleteButton
        label="Delete take"
        message="It will be removed from your history and the chart."
        onDelete={onDelete}
      />
    </ExpandableRow>
  );
}
