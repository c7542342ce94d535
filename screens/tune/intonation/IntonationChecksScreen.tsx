import { useIntonationCheckPages } from '../../../contexts/queries/intonationChecks';
import { useSelection } from '../../../contexts/useSelection';
import { EmptyState } from '../../../controls/EmptyState';
import { RecordList } from '../../../controls/RecordList';
import { Screen } from '../../../controls/Screen';
import { InstrumentPicker } from '../../../controls/SelectionPickers';
import { CheckRow } from './CheckRow';

const EMPTY_STATE = (
  <EmptyState
    icon="target"
    title="No checks yet"
    message="Play through the strings in the coach and save the result."
  />
);

function CheckList({ instrumentId }: { instrumentId: string }) {
  const query = useIntonationCheckPages(instrumentId);
  return (
    <RecordList
      query={query}
      renderItem={check => <CheckRow check={check} />}
      emptyState={EMPTY_STATE}
    />
  );
}

export default function IntonationChecksScreen() {
  const { instrument } = useSelection();
  return (
    <Screen
      title="Past checks"
      panel={<InstrumentPicker />}
      isScrollable={!instrument}
    >
      {instrument ? <CheckList instrumentId={instrument.id} /> : EMPTY_STATE}
    </Screen>
  );
}
