import { useInstruments } from '../../../contexts/queries/instruments';
import { useTunings } from '../../../contexts/queries/tunings';
import { Button } from '../../../controls/Button';
import { Columns } from '../../../controls/Columns';
import { EmptyState } from '../../../controls/EmptyState';
import { ListRow } from '../../../controls/ListRow';
import { RecordList } from '../../../controls/RecordList';
import { Screen } from '../../../controls/Screen';
import { describeInstrument, type Instrument } from '../../../model/instrument';
import type { ScreenProps } from '../../../routes';

export default function InstrumentsScreen({
  navigation,
}: ScreenProps<'Instruments'>) {
  const instrumentsQuery = useInstruments();
  const { data: tunings } = useTunings();

  function renderInstrument(instrument: Instrument) {
    const tuning = tunings?.find(({ id }) => id === instrument.tuningId);
    const isElectric =
      instrument.type === 'bass' || instrument.guitarKind === 'electric';
    return (
      <ListRow
        icon={isElectric ? 'guitar-electric' : 'guitar-acoustic'}
        title={instrument.name}
        subtitle={[describeInstrument(instrument), tuning?.name]
          .filter(Boolean)
          .join(' · ')}
        onPress={() =>
          navigation.navigate('InstrumentEditor', {
            instrumentId: instrument.id,
          })
        }
      />
    );
  }

  return (
    <Screen
      title="Instruments"
      isScrollable={false}
      footer={
        <Columns>
          <Button
            icon="music-accidental-sharp"
            label="Tunings"
            onPress={() => navigation.navigate('Tunings')}
          />
          <Button
            type="primary"
            icon="plus"
            label="Add instrument"
            onPress={() => navigation.navigate('InstrumentEditor', {})}
          />
        </Columns>
      }
    >
      <RecordList
        query={instrumentsQuery}
        renderItem={renderInstrument}
        emptyState={
          <EmptyState
            icon="guitar-electric"
            title="No instruments yet"
            message="Add one to keep its tuning history, intonation checks and setup."
          />
        }
      />
    </Screen>
  );
}
