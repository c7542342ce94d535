import { subDays } from 'date-fns/subDays';
import type { Instrument } from '../../model/instrument';
import type { DataAccess } from '../../services/database/Database';
import type { FileStore } from '../../services/FileStore';
import { STANDARD_TUNING } from '../../theory/builtInTunings';

/** Each module in `seeds/` exports one of these as `seedRecords`. */
export type DemoSeed = (
  transaction: DataAccess,
  files: FileStore,
) => Promise<void>;

export function getTimestampDaysAgo(dayCount: number): number {
  return subDays(Date.now(), dayCount).getTime();
}

const GUITAR = {
  type: 'guitar',
  stringCount: 6,
  tuningId: STANDARD_TUNING.id,
} as const;

export const DEMO_INSTRUMENTS = {
  electric: {
    ...GUITAR,
    id: 'demo-electric',
    name: 'Telecaster',
    guitarKind: 'electric',
    createdAt: getTimestampDaysAgo(200),
  },
  acoustic: {
    ...GUITAR,
    id: 'demo-acoustic',
    name: 'Dreadnought',
    guitarKind: 'steelString',
    createdAt: getTimestampDaysAgo(100),
  },
} satisfies Record<string, Instrument>;
