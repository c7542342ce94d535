import { memo } from 'react';
import { useRemoveTuningReading } from '../../../contexts/queries/tuningReadings';
import { DeleteButton } from '../../../controls/DeleteButton';
import { ExpandableRow } from '../../../controls/ExpandableRow';
import { getOffsetColor } from '../../../controls/offsetAppearance';
import { StringOffsets } from '../../../controls/StringOffsets';
import { Text } from '../../../controls/Text';
import { isInTune } from '../../../model/cents';
import type { TuningReading } from '../../../model/tuningReading';
import { formatCents } from '../../../text/formatCents';
import { formatDateTime } from '../../../text/formatDate';
import { formatSetup } from '../formatSetup';

interface ReadingProps {
  reading: TuningReading;
}

function formatSubtitle({ takenAt, centsPerString }: TuningReading): string {
  const heardCount = centsPerString.filter(cents => cents !== null).length;
  return heardCount === centsPerString.length
    ? formatDateTime(takenAt)
    : `${formatDateTime(takenAt)} · ${heardCount} of ${centsPerString.length} heard`;
}

function ReadingStatus({ reading: { centsPerString } }: ReadingProps) {
  const outOfTuneCents = centsPerString
    .filter(cents => cents !== null)
    .filter(cents => !isInTune(cents));
  if (outOfTuneCents.length > 0) {
    const color = getOffsetColor(Math.max(...outOfTuneCents.map(Math.abs)));
    return (
      <Text
        variant="button"
        color={color}
      >{`${outOfTuneCents.length} out`}</Text>
    );
  }
  return centsPerString.includes(null) ? null : (
    <Text variant="button" color="good">
      In tune
    </Text>
  );
}

function ReadingDetails({ reading }: ReadingProps) {
  const removeReading = useRemoveTuningReading();
  return (
    <>
      <StringOffsets reading={reading} />
      <Text variant="caption" color="dim">
        {formatSetup(reading)}
      </Text>
      <DeleteButton
        label="Delete reading"
        message="It will be removed from the list and the chart."
        onDelete={() => removeReading.mutate(reading.id)}
      />
    </>
  );
}

// Memoized, so that loading a page does not render the earlier rows again.
export const ReadingRow = memo(({ reading }: ReadingProps) => (
  <ExpandableRow
    title={formatCents(reading.meanAbsCents)}
    subtitle={formatSubtitle(reading)}
    trailing={<ReadingStatus reading={reading} />}
  >
    <ReadingDetails reading={reading} />
  </ExpandableRow>
));
