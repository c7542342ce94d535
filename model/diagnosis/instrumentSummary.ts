import { format } from 'date-fns/format';
import { formatSignedCents } from '../../text/formatCents';
import { formatCount } from '../../text/formatNumber';
import { formatStringNames } from '../../text/stringNames';
import { noteToMidi, type Accidentals } from '../../theory/notes';
import { describeChange, type MetricReading } from '../baselineHistory';
import { describeInstrument, type Instrument } from '../instrument';
import { evaluateIntonation, type IntonationCheck } from '../intonationCheck';
import { formatLength, formatLengthRange, type LengthUnit } from '../length';
import { METRIC_LABELS } from '../setupBaseline';
import {
  classifyLength,
  getTypicalRange,
  RANGE_STATUS_PHRASES,
} from '../setupRanges';
import { formatSnagSides } from '../snagResult';
import type { SnagTest } from '../snagTest';
import { formatTuningNotes } from '../tuning';
import { describeDrift, findLargestDrift } from '../tuningDrift';
import type { TuningReading } from '../tuningReading';
import type { DisplaySettings, InstrumentRecords } from './findings';

// The summary is stored with the chat, where a relative date such as "Today" would become wrong.
function formatAbsoluteDate(timestamp: number): string {
  return format(timestamp, 'd MMM yyyy');
}

function formatSection(title: string, lines: string[]): string {
  return [`${title}:`, ...lines.map(line => `- ${line}`)].join('\n');
}

function formatMetric(
  reading: MetricReading,
  instrument: Instrument,
  lengthUnit: LengthUnit,
): string {
  const { metric, valueMm, changeMm, measuredAt, source } = reading;
  const range = getTypicalRange(instrument, metric);
  const details = [
    `${formatLength(valueMm, lengthUnit)} on ${formatAbsoluteDate(measuredAt)}`,
    source === 'photo' && 'saved with a photo estimate',
    range &&
      `${RANGE_STATUS_PHRASES[classifyLength(valueMm, range)]} of ${formatLengthRange(range, lengthUnit)}`,
    describeChange(changeMm, lengthUnit),
  ];
  return `${METRIC_LABELS[metric]}: ${details.filter(Boolean).join(', ')}`;
}

function formatSetupSection(
  { instrument, metrics }: InstrumentRecords,
  lengthUnit: LengthUnit,
): string {
  if (metrics.length === 0) {
    return 'Action and relief have not been measured.';
  }
  return formatSection(
    'Setup, with action at the 12th fret',
    metrics.map(reading => formatMetric(reading, instrument, lengthUnit)),
  );
}

function formatIntonationSection(
  check: IntonationCheck,
  accidentals: Accidentals,
): string {
  const stringNames = formatStringNames(
    check.notes.map(noteToMidi),
    accidentals,
  );
  return formatSection(
    `12th fret against the open string on ${formatAbsoluteDate(check.takenAt)}`,
    evaluateIntonation(check).map(
      (result, stringIndex) =>
        `${stringNames[stringIndex]}: ${result ? formatSignedCents(result.differenceCents) : 'not checked'}`,
    ),
  );
}

function formatDriftSection(
  readings: TuningReading[],
  accidentals: Accidentals,
): string {
  const drift = findLargestDrift(readings, accidentals);
  return formatSection(
    `Tuning over ${formatCount(readings.length, 'reading')}`,
    [drift ? describeDrift(drift) : 'In tune on average.'],
  );
}

function formatSnagSection(snagTest: SnagTest): string {
  return formatSection(
    `Frets whose ends snagged on ${formatAbsoluteDate(snagTest.takenAt)}`,
    formatSnagSides(snagTest),
  );
}

/** The text attached to a doctor chat. `tuningNotes` is the instrument's default tuning. */
export function formatInstrumentSummary(
  records: InstrumentRecords,
  tuningNotes: string[] | undefined,
  { lengthUnit, accidentals }: DisplaySettings,
): string {
  const { instrument, intonationCheck, tuningReadings, snagTest } = records;
  const sections = [
    `${instrument.name}: ${describeInstrument(instrument)}`,
    tuningNotes &&
      `Usual tuning: ${formatTuningNotes(tuningNotes, accidentals)}`,
    formatSetupSection(records, lengthUnit),
    intonationCheck && formatIntonationSection(intonationCheck, accidentals),
    tuningReadings.length > 0 &&
      formatDriftSection(tuningReadings, accidentals),
    snagTest && formatSnagSection(snagTest),
  ];
  return sections.filter(Boolean).join('\n\n');
}
