import { subDays } from 'date-fns/subDays';
import { formatOffset } from '../../text/formatCents';
import { formatCount } from '../../text/formatNumber';
import { formatList } from '../../text/formatText';
import { formatStringNames } from '../../text/stringNames';
import { noteToMidi, type Accidentals } from '../../theory/notes';
import type { MetricReading } from '../baselineHistory';
import type { Instrument } from '../instrument';
import { evaluateIntonation, type IntonationCheck } from '../intonationCheck';
import { formatLength, type LengthUnit } from '../length';
import {
  classifyPlace,
  describeHumidity,
  type PlaceHumidity,
} from '../recentHumidity';
import type { Settings } from '../settings';
import { METRIC_LABELS } from '../setupBaseline';
import {
  classifyLength,
  getTypicalRange,
  RANGE_STATUS_PHRASES,
} from '../setupRanges';
import { classifySnags, formatSnagCount } from '../snagResult';
import type { SnagTest } from '../snagTest';
import { describeDrift, findLargestDrift } from '../tuningDrift';
import type { TuningReading } from '../tuningReading';
import type { FindingType } from './catalog';

// An older record predates a change of season, so it may no longer describe the instrument.
const MAX_RECORD_AGE_DAYS = 180;
const MIN_DRIFT_READING_COUNT = 3;

/** The latest records of one instrument. It contains no room data. */
export interface InstrumentRecords {
  instrument: Instrument;
  metrics: MetricReading[];
  intonationCheck: IntonationCheck | null;
  /** Newest first. */
  tuningReadings: TuningReading[];
  snagTest: SnagTest | null;
}

export type DisplaySettings = Pick<Settings, 'lengthUnit' | 'accidentals'>;

/** A fact derived from stored records, which can support or contradict a cause. */
export interface Finding {
  type: FindingType;
  text: string;
  /** Null if the finding aggregates several records. */
  timestamp: number | null;
}

function deriveSetupFindings(
  { instrument, metrics }: InstrumentRecords,
  lengthUnit: LengthUnit,
): Finding[] {
  return metrics.flatMap(({ metric, valueMm, measuredAt }) => {
    const range = getTypicalRange(instrument, metric);
    if (!range) {
      return [];
    }
    const status = classifyLength(valueMm, range);
    return {
      type: `${metric === 'reliefMm' ? 'relief' : 'action'}.${status}`,
      text: `${METRIC_LABELS[metric]} is ${formatLength(valueMm, lengthUnit)}, ${RANGE_STATUS_PHRASES[status]}.`,
      timestamp: measuredAt,
    };
  });
}

function deriveIntonationFindings(
  check: IntonationCheck,
  accidentals: Accidentals,
): Finding[] {
  const stringNames = formatStringNames(
    check.notes.map(noteToMidi),
    accidentals,
  );
  const results = evaluateIntonation(check);
  const faults = results.flatMap((result, stringIndex) =>
    result && result.verdict !== 'inTune'
      ? `${stringNames[stringIndex]} is ${formatOffset(result.differenceCents)}`
      : [],
  );
  const timestamp = check.takenAt;
  if (faults.length > 0) {
    const text = `At the 12th fret, ${formatList(faults)}.`;
    return [{ type: 'intonation.outOfTune', text, timestamp }];
  }
  // A partial check cannot rule out a fault on the skipped strings.
  if (results.includes(null)) {
    return [];
  }
  const text = 'Every string is in tune at the 12th fret.';
  return [{ type: 'intonation.inTune', text, timestamp }];
}

function deriveDriftFindings(
  readings: TuningReading[],
  accidentals: Accidentals,
): Finding[] {
  if (readings.length < MIN_DRIFT_READING_COUNT) {
    return [];
  }
  const drift = findLargestDrift(readings, accidentals);
  const text = drift
    ? describeDrift(drift)
    : `The strings held their tuning over ${formatCount(readings.length, 'reading')}.`;
  return [
    { type: `drift.${drift?.direction ?? 'none'}`, text, timestamp: null },
  ];
}

function deriveSnagFinding(snagTest: SnagTest): Finding {
  return {
    type: `snags.${classifySnags(snagTest)}`,
    text: `The last snag test found ${formatSnagCount(snagTest)}.`,
    timestamp: snagTest.takenAt,
  };
}

export function deriveInstrumentFindings(
  records: InstrumentRecords,
  { lengthUnit, accidentals }: DisplaySettings,
  now: number,
): Finding[] {
  const { intonationCheck, tuningReadings, snagTest } = records;
  const minTimestamp = subDays(now, MAX_RECORD_AGE_DAYS).getTime();
  const recentReadings = tuningReadings.filter(
    ({ takenAt }) => takenAt >= minTimestamp,
  );
  return [
    ...deriveSetupFindings(records, lengthUnit),
    ...(intonationCheck
      ? deriveIntonationFindings(intonationCheck, accidentals)
      : []),
    ...deriveDriftFindings(recentReadings, accidentals),
    ...(snagTest ? [deriveSnagFinding(snagTest)] : []),
  ].filter(({ timestamp }) => timestamp === null || timestamp >= minTimestamp);
}

export function deriveRoomFindings(places: PlaceHumidity[]): Finding[] {
  return places.map(humidity => ({
    type: `room.${classifyPlace(humidity)}`,
    text: describeHumidity(humidity),
    timestamp: null,
  }));
}
