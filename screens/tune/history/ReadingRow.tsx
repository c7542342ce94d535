import { memo } from 'react';
import { useRemoveTuningReading } from '../../../contexts/queries/tuningReadings';
import { DeleteButton } from '../../../controls/DeleteButton';
import { ExpandableRow } from '../../../controls/ExpandableRow';
import { getOffsetColor } from '../../../controls/offsetAppearance';
import { StringOffsets } from '../../../controls/StringOffsets';
import { Text } from '../../../controls/Text';
import type { TuningReading } from '../../../model/tuningReading';
import { formatCents } from '../../../text/formatCents';
import { formatDateTime } from '../../../text/formatDate';
import { formatSetup } from '../formatSetup';

interface ReadingProps {
  reading: TuningReading;
}

function formatSubtitle({ tuningName, centsPerString }: TuningReading): string {
  const heardCount = centsPerString.filter(cents => cents !== null).length;
  return heardCount === centsPerString.length
    ? tuningName
    : `${tuningName} · ${heardCount} of ${centsPerString.length} strings`;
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
    title={formatDateTime(reading.takenAt)}
    subtitle={formatSubtitle(reading)}
    trailing={
      <Text
        variant="button"
        align="right"
        color={getOffsetColor(reading.meanAbsCents)}
      >
        {formatCents(reading.meanAbsCents)}
      </Text>
    }
  >
    <ReadingDetails reading={reading} />
  </ExpandableRow>
));
