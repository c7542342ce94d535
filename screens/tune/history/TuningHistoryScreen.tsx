import { useState } from 'react';
import { useTuningReadingPages } from '../../../contexts/queries/tuningReadings';
import { useSelection } from '../../../contexts/useSelection';
import { EmptyState } from '../../../controls/EmptyState';
import { PickerRow } from '../../../controls/PickerRow';
import { PickerTrigger } from '../../../controls/PickerTrigger';
import { RecordList } from '../../../controls/RecordList';
import { Screen } from '../../../controls/Screen';
import { InstrumentPicker } from '../../../controls/SelectionPickers';
import { MAX_POINT_COUNT } from '../../../services/database/timeSeries';
import type { HistoryRange } from '../../../services/database/tuningReadings';
import { DriftNotice, SAVE_FIRST_TIP } from './DriftNotice';
import { HistoryChart, type HistoryChartProps } from './HistoryChart';
import { ReadingRow } from './ReadingRow';

const RANGE_OPTIONS = [
  { value: 'latest', label: `Last ${MAX_POINT_COUNT}` },
  { value: 'all', label: 'All time' },
] as const;

const EMPTY_STATE = (
  <EmptyState
    icon="chart-line"
    title="No readings yet – tune and save."
    message={SAVE_FIRST_TIP}
  />
);

function ReadingList({ instrumentId, range }: HistoryChartProps) {
  const query = useTuningReadingPages(instrumentId);
  const readings = query.data ?? [];
  return (
    <RecordList
      query={query}
      header={
        readings.length > 0 && (
          <>
            <HistoryChart instrumentId={instrumentId} range={range} />
            <DriftNotice readings={readings} />
          </>
        )
      }
      renderItem={reading => <ReadingRow reading={reading} />}
      emptyState={EMPTY_STATE}
    />
  );
}

export default function TuningHistoryScreen() {
  const { instrument } = useSelection();
  const [range, setRange] = useState<HistoryRange>('latest');
  return (
    <Screen
      title="Tuning history"
      isScrollable={!instrument}
      panel={
        <PickerRow>
          <InstrumentPicker />
          <PickerTrigger
            icon="calendar-range"
            label="Chart range"
            options={RANGE_OPTIONS}
            value={range}
            onChange={setRange}
          />
        </PickerRow>
      }
    >
      {instrument ? (
        <ReadingList instrumentId={instrument.id} range={range} />
      ) : (
        EMPTY_STATE
      )}
    </Screen>
  );
}
