import { useLatestTuningReadings } from '../../../contexts/queries/tuningReadings';
import { useSelection } from '../../../contexts/useSelection';
import { PickerField } from '../../../controls/PickerField';
import { QueryView } from '../../../controls/QueryView';
import { Section } from '../../../controls/Section';
import { StringOffsets } from '../../../controls/StringOffsets';
import { Text } from '../../../controls/Text';
import { formatDateTime } from '../../../text/formatDate';
import type { SessionSectionProps } from './useSessionAutosave';

function LatestReading({ instrumentId }: { instrumentId: string }) {
  const readingsQuery = useLatestTuningReadings(instrumentId, 1);
  return (
    <QueryView query={readingsQuery}>
      {([reading]) =>
        reading ? (
          <>
            <Text variant="caption" color="dim">
              Latest tuning reading · {reading.tuningName} ·{' '}
              {formatDateTime(reading.takenAt)}
            </Text>
            <StringOffsets reading={reading} />
          </>
        ) : (
          <Text variant="caption" color="dim">
            No tuning reading yet. Save one on the Tune tab.
          </Text>
        )
      }
    </QueryView>
  );
}

export function InstrumentSection({ session, onChange }: SessionSectionProps) {
  const { instruments } = useSelection();
  const options = instruments.map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return (
    <Section title="Instrument">
      <PickerField
        label="Played on"
        options={[{ value: null, label: 'No instrument' }, ...options]}
        value={session.instrumentId}
        onChange={instrumentId => onChange({ instrumentId })}
      />
      {session.instrumentId !== null && (
        <LatestReading instrumentId={session.instrumentId} />
      )}
    </Section>
  );
}
