import type { InstrumentRecords } from '../../model/diagnosis/findings';
import { formatInstrumentSummary } from '../../model/diagnosis/instrumentSummary';
import { DRIFT_READING_COUNT } from '../../model/tuningDrift';
import { useSettings } from '../settings';
import { useInstrument } from './instruments';
import { useLatestIntonationChecks } from './intonationChecks';
import { useLatestMetrics } from './setupBaselines';
import { useLatestSnagTests } from './snagTests';
import { useLatestTuningReadings } from './tuningReadings';
import { useTunings } from './tunings';

// Stored ids are never empty, so this matches no row.
const UNMATCHED_ID = '';

/** The data is undefined until loaded, and null if `instrumentId` is null or matches no instrument. */
export function useInstrumentRecords(instrumentId: string | null) {
  const id = instrumentId ?? UNMATCHED_ID;
  const instrument = useInstrument(id);
  const metrics = useLatestMetrics(id);
  const checks = useLatestIntonationChecks(id, 1);
  const readings = useLatestTuningReadings(id, DRIFT_READING_COUNT);
  const snagTests = useLatestSnagTests(id, 1);
  const queries = [instrument, metrics, checks, readings, snagTests];

  let data: InstrumentRecords | null | undefined;
  if (metrics.data && checks.data && readings.data && snagTests.data) {
    data = instrument.data && {
      instrument: instrument.data,
      metrics: metrics.data,
      intonationCheck: checks.data.at(0) ?? null,
      tuningReadings: readings.data,
      snagTest: snagTests.data.at(0) ?? null,
    };
  }
  return {
    data,
    isPending: queries.some(query => query.isPending),
    isError: queries.some(query => query.isError),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}

/** The data is the text for a doctor chat, or null if there is no such instrument. */
export function useInstrumentSummary(instrumentId: string | null) {
  const settings = useSettings();
  const records = useInstrumentRecords(instrumentId);
  const tunings = useTunings();
  const tuning = tunings.data?.find(
    ({ id }) => id === records.data?.instrument.tuningId,
  );
  return {
    data:
      records.data &&
      formatInstrumentSummary(records.data, tuning?.notes, settings),
    isPending: records.isPending || tunings.isPending,
  };
}
