import { DEFAULT_METRONOME_SETTINGS } from '../../../model/metronomeSettings';
import type { DemoSeed } from '../demoRecords';

export const seedRecords: DemoSeed = async ({ metronomePresets }) => {
  await metronomePresets.save({
    ...DEFAULT_METRONOME_SETTINGS,
    id: 'demo-preset-picking',
    name: 'Alternate picking',
    subdivision: 'eighth',
    ramp: { startBpm: 100, endBpm: 140, stepBpm: 5, barsPerStep: 4 },
  });
  await metronomePresets.save({
    ...DEFAULT_METRONOME_SETTINGS,
    id: 'demo-preset-clave',
    name: 'Clave groove',
    bpm: 92,
    subdivision: 'clave32',
  });
};
