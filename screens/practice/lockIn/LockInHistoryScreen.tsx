import { useState } from 'react';
import {
  SUBDIVISIONS,
  type Subdivision,
} from '../../../audio/rhythm/subdivision';
import {
  useLockInSessions,
  useRemoveLockInSession,
} from '../../../contexts/queries/lockInSessions';
import { EmptyState } from '../../../controls/EmptyState';
import type { Option } from '../../../controls/Option';
import { PickerTrigger } from '../../../controls/PickerTrigger';
import { RecordList } from '../../../controls/RecordList';
import { Screen } from '../../../controls/Screen';
import { formatTakeSubdivision } from '../../../text/lockIn';
import { ProgressChart } from './ProgressChart';
import { TakeRow } from './TakeRow';

const FILTER_OPTIONS: Option<Subdivision | null>[] = [
  { value: null, label: 'All subdivisions' },
  ...SUBDIVISIONS.map(value => ({
    value,
    label: formatTakeSubdivision(value),
  })),
];

export default function LockInHistoryScreen() {
  const [subdivision, setSubdivision] = useState<Subdivision | null>(null);
  const query = useLockInSessions(subdivision);
  const { mutate: removeSession } = useRemoveLockInSession();
  const sessions = query.data ?? [];
  return (
    <Screen
      title="Lock-In history"
      isScrollable={false}
      panel={
        <PickerTrigger
          label="Takes to show"
          icon="music-note-eighth"
          options={FILTER_OPTIONS}
          value={subdivision}
          onChange={setSubdivision}
        />
      }
    >
      <RecordList
        query={query}
        header={sessions.length > 0 && <ProgressChart sessions={sessions} />}
        renderItem={session => (
          <TakeRow
            session={session}
            onDelete={() => removeSession(session.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="history"
            title={
              subdivision ? 'No takes in this subdivision yet' : 'No takes yet'
            }
            message="Play along in Lock-In and each take is saved here."
          />
        }
      />
    </Screen>
  );
}
