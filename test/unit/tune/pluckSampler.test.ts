import { PluckSampler } from '../../../audio/pluckSampler';
import { splitIntoBlocks } from '../../../dev/signals/blocks';
import { addNoise } from '../../../dev/signals/noise';
import { computeCents } from '../../../theory/pitch';
import { generateNote } from '../../support/tunerSignals';

function samplePlucks(...tracks: Float32Array[]) {
  const sampler = new PluckSampler(48000);
  tracks.forEach((track, index) => addNoise(track, 3e-4, index));
  return tracks
    .flatMap(track => splitIntoBlocks(track, 2048))
    .flatMap(block => sampler.push(block) ?? []);
}

describe.each([1e-5, 1e-4])('with inharmonicity %d', inharmonicity => {
  test.each(['B0', 'E1', 'E2', 'A2', 'D3', 'G3', 'B3', 'E4', 'E5'])(
    'the octave difference on %s is accurate to 0.3 cent',
    note => {
      const [open, fretted] = samplePlucks(
        generateNote(note, -2, { inharmonicity }),
        // Halving a string's length quadruples its inharmonicity.
        generateNote(note, 1206, { inharmonicity: 4 * inharmonicity }),
      );
      expect(
        Math.abs(computeCents(fretted.frequencyHz, 2 * open.frequencyHz) - 8),
      ).toBeLessThan(0.3);
    },
  );
});

test('a long note is sampled once', () => {
  expect(
    samplePlucks(generateNote('G3', 0, { durationSeconds: 4 })),
  ).toHaveLength(1);
});

test('a note damped before the sampling age has no frequency', () => {
  expect(samplePlucks(generateNote('G3', 0, { durationSeconds: 0.7 }))).toEqual(
    [{ frequencyHz: null }],
  );
});
