import { ChordDetector } from '../../audio/chord/chordDetector';
import type { ChordType } from '../../theory/chords';
import { formatPitchClass } from '../../theory/notes';
import { splitIntoBlocks } from '../signals/blocks';
import type { Job } from './job';
import { readWav } from './wav';

const A4_HZ = 440;

/** The types whose name differs in Harte's chord notation. */
const HARTE_QUALITIES: Partial<Record<ChordType, string>> = {
  major: 'maj',
  minor: 'min',
  m7: 'min7',
  '6': 'maj6',
  m6: 'min6',
  m7b5: 'hdim7',
  add9: 'maj(9)',
};

export function analyzeChord(job: Job) {
  const { samples, sampleRateHz } = readWav(job.file);
  const detector = new ChordDetector(sampleRateHz, A4_HZ);
  const reading = splitIntoBlocks(samples)
    .flatMap(block => detector.push(block))
    .at(-1)?.reading;
  if (reading?.kind !== 'chord') {
    return { chord: null };
  }
  const { root, type } = reading.chord;
  const rootName = formatPitchClass(root, 'sharps').replace('♯', '#');
  return {
    chord: `${rootName}:${HARTE_QUALITIES[type] ?? type}`,
    confidence: reading.confidence,
  };
}
