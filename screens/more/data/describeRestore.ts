import type { Manifest, RecordCounts } from '../../../services/backup/format';
import type { TableName } from '../../../services/database/tables';
import { formatDateTime } from '../../../text/formatDate';
import { formatCount } from '../../../text/formatNumber';
import { formatList } from '../../../text/formatText';

const RECORD_NOUNS: [TableName, string][] = [
  ['instruments', 'instrument'],
  ['customTunings', 'custom tuning'],
  ['sessions', 'session'],
  ['boards', 'board'],
  ['tuningReadings', 'tuning reading'],
  ['intonationChecks', 'intonation check'],
  ['setupBaselines', 'baseline'],
  ['snagTests', 'snag test'],
  ['climateReadings', 'room reading'],
  ['metronomePresets', 'metronome preset'],
  ['lockInSessions', 'Lock-In take'],
  ['chatThreads', 'chat'],
];

function describeCounts(counts: RecordCounts): string {
  const phrases = RECORD_NOUNS.flatMap(([tableName, noun]) => {
    const count = counts[tableName];
    return count ? [formatCount(count, noun)] : [];
  });
  return formatList(phrases) || 'only settings';
}

export function describeRestore(
  manifest: Manifest,
  currentCounts: RecordCounts,
): string {
  return [
    'Everything on this phone is replaced, including photos, clips and settings. Nothing is merged.',
    `The backup (${formatDateTime(manifest.createdAt)}) has ${describeCounts(manifest.recordCounts)}.`,
    `This phone has ${describeCounts(currentCounts)}.`,
  ].join('\n\n');
}
