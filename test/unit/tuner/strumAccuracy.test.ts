import fc from 'fast-check';
import { StrumTuner } from '../../../audio/tuner/strumTuner';
import { generateStrum } from '../../../dev/signals/strings';
import {
  addRoomNoise,
  expectOffsets,
  getFrequencies,
  readStrum,
  SAMPLE_RATE_HZ,
  STANDARD_HZ,
  traceReadings,
} from '../../support/tunerRuns';

const IN_TUNE = [0, 0, 0, 0, 0, 0];
const OFFSETS_CENTS = [-20, 6, -4, 11, 2, -9, 14, -13];
const STRUM = {
  targetsHz: STANDARD_HZ,
  offsetsCents: OFFSETS_CENTS.slice(0, 6),
};

describe('StrumTuner accuracy', () => {
  it('reads any six offsets within 80 cents to 1 cent', () => {
    const offsets = fc.array(fc.integer({ min: -80, max: 80 }), {
      minLength: 6,
      maxLength: 6,
    });
    fc.assert(
      fc.property(offsets, offsetsCents => {
        expectOffsets(
          readStrum(generateStrum({ ...STRUM, offsetsCents })),
          offsetsCents,
        );
      }),
      { seed: 3, numRuns: 8 },
    );
  });

  it.each([0, 1e-5, 4e-5])(
    'hears all six coinciding strings of a tuned guitar with inharmonicity %d',
    inharmonicity => {
      expectOffsets(
        readStrum(generateStrum({ targetsHz: STANDARD_HZ, inharmonicity })),
        IN_TUNE,
      );
    },
  );

  it('reads a reference of six pure tones', () => {
    expectOffsets(
      readStrum(generateStrum({ ...STRUM, partialAmplitudes: [1] })),
      STRUM.offsetsCents,
    );
  });

  it.each([0, 1, 2, 3, 4, 5])(
    'returns null for muted string %d of a tuned guitar',
    mutedIndex => {
      const offsetsCents = IN_TUNE.map((cents, index) =>
        index === mutedIndex ? null : cents,
      );
      expectOffsets(
        readStrum(generateStrum({ ...STRUM, offsetsCents })),
        offsetsCents,
      );
    },
  );

  it('returns null only for a string that is a whole tone flat', () => {
    const reading = readStrum(
      generateStrum({ ...STRUM, offsetsCents: [-200, 0, 0, 0, 0, 0] }),
    );
    expectOffsets(reading, [null, 0, 0, 0, 0, 0]);
  });

  it.each([
    ['five-string bass', 'B0 E1 A1 D2 G2'],
    ['re-entrant ukulele', 'G4 C4 E4 A4'],
    ['re-entrant banjo', 'G4 D3 G3 B3 D4'],
    ['DADGAD guitar', 'D2 A2 D3 G3 A3 D4'],
    ['guitar with a capo at fret 7', 'B2 E3 A3 D4 F#4 B4'],
    ['guitar with eight strings', 'F#1 B1 E2 A2 D3 G3 B3 E4'],
  ])('reads a %s', (_name, notes) => {
    const targetsHz = getFrequencies(notes);
    const offsetsCents = OFFSETS_CENTS.slice(0, targetsHz.length);
    expectOffsets(
      readStrum(generateStrum({ targetsHz, offsetsCents }), targetsHz),
      offsetsCents,
    );
  });

  it('reads the octave pairs of a twelve-string and returns null for its unisons', () => {
    const targetsHz = getFrequencies('E2 E3 A2 A3 D3 D4 G3 G4 B3 B3 E4 E4');
    const track = generateStrum({
      targetsHz,
      offsetsCents: [...OFFSETS_CENTS, 3, -5, 8, 0],
    });
    expectOffsets(readStrum(track, targetsHz), [
      ...OFFSETS_CENTS,
      null,
      null,
      null,
      null,
    ]);
  });

  it.each([415, 466])('reads a guitar tuned to A4 = %d Hz', a4Hz => {
    const targetsHz = STANDARD_HZ.map(
      frequencyHz => (frequencyHz * a4Hz) / 440,
    );
    expectOffsets(
      readStrum(generateStrum({ ...STRUM, targetsHz }), targetsHz),
      STRUM.offsetsCents,
    );
  });

  it.each([16000, 44100, 96000])('reads a stream at %d Hz', sampleRateHz => {
    const track = addRoomNoise(generateStrum({ ...STRUM, sampleRateHz }));
    expectOffsets(
      new StrumTuner(sampleRateHz, STANDARD_HZ).push(track),
      STRUM.offsetsCents,
    );
  });

  it.each([
    ['measuring', 0.7],
    ['final', 1.5],
  ])(
    'has status %s and six readings %d s after the strum',
    (status, ageSeconds) => {
      const track = generateStrum({ ...STRUM, startSeconds: 0.32 });
      const trace = traceReadings(
        new StrumTuner(SAMPLE_RATE_HZ, STANDARD_HZ),
        track,
      );
      expect(trace.getAt(0.32 + ageSeconds)).toMatchObject({
        status,
        cents: IN_TUNE.map(() => expect.any(Number)),
      });
    },
  );
});
