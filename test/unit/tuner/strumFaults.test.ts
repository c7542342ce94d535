import fc from 'fast-check';
import { clamp } from '../../../audio/statistics';
import { StrumTuner } from '../../../audio/tuner/strumTuner';
import { addHum, addNoise } from '../../../dev/signals/noise';
import {
  generatePluck,
  generateSilence,
  generateStrum,
} from '../../../dev/signals/strings';
import { addKnock, addSpeech } from '../../support/interferingSounds';
import {
  addRoomNoise,
  dropBlock,
  expectOffsets,
  getFrequencies,
  mixTracks,
  readStrum,
  SAMPLE_RATE_HZ,
  STANDARD_HZ,
} from '../../support/tunerRuns';

const OFFSETS_CENTS = [-20, 6, -4, 11, 2, -9];
const STRUM = { targetsHz: STANDARD_HZ, offsetsCents: OFFSETS_CENTS };

describe('StrumTuner with imperfect playing', () => {
  it.each([
    ['an up-strum', -0.02],
    ['a slow strum', 0.15],
    ['a slow up-strum', -0.15],
  ])('reads %s', (_name, stringDelaySeconds) => {
    expectOffsets(
      readStrum(
        generateStrum({ ...STRUM, stringDelaySeconds, durationSeconds: 3 }),
      ),
      OFFSETS_CENTS,
    );
  });

  it('reads a second strum over a ringing one', () => {
    const offsetsCents = [-5, ...OFFSETS_CENTS.slice(1)];
    const first = generateStrum({ ...STRUM, durationSeconds: 3.6 });
    const second = generateStrum({
      ...STRUM,
      offsetsCents,
      startSeconds: 2,
      durationSeconds: 3.6,
    });
    expectOffsets(readStrum(mixTracks(first, second)), offsetsCents);
  });

  it('finishes and holds a strum that is damped after a second', () => {
    const track = mixTracks(
      generateStrum({ ...STRUM, durationSeconds: 1.3 }),
      generateSilence(4, SAMPLE_RATE_HZ),
    );
    expectOffsets(readStrum(track), OFFSETS_CENTS);
  });

  it('reports three strings as incomplete', () => {
    const track = generateStrum({
      ...STRUM,
      offsetsCents: [0, 0, 0, null, null, null],
    });
    expect(readStrum(track).status).toBe('incomplete');
  });

  it('gives no offset for a lone low E', () => {
    const { cents } = readStrum(generatePluck({ frequencyHz: STANDARD_HZ[0] }));
    expect(cents).toEqual(STANDARD_HZ.map(() => null));
  });

  it.each([
    ['E minor', 'E2 B2 E3 G3 B3 E4'],
    ['E7', 'E2 B2 D3 G#3 B3 E4'],
    ['G', 'G2 B2 D3 G3 B3 G4'],
    ['A minor', 'A2 E3 A3 C4 E4'],
    ['F', 'F2 C3 F3 A3 C4 F4'],
  ])('reports a fretted %s chord as incomplete', (_name, notes) => {
    expect(
      readStrum(generateStrum({ targetsHz: getFrequencies(notes) })).status,
    ).toBe('incomplete');
  });
});

describe('StrumTuner with imperfect input', () => {
  it('reads a clipped strum', () => {
    expectOffsets(
      readStrum(generateStrum(STRUM).map(sample => clamp(20 * sample, -1, 1))),
      OFFSETS_CENTS,
    );
  });

  it('reads a strum with a DC offset', () => {
    expectOffsets(
      readStrum(generateStrum(STRUM).map(sample => sample + 0.3)),
      OFFSETS_CENTS,
    );
  });

  it('reads strings at -74 dBFS', () => {
    const track = addNoise(generateStrum({ ...STRUM, amplitude: 2e-4 }), 1e-5);
    expectOffsets(
      new StrumTuner(SAMPLE_RATE_HZ, STANDARD_HZ).push(track),
      OFFSETS_CENTS,
    );
  });

  it.each([0.7, 1, 1.3])(
    'reads a strum with a block dropped at %d s',
    timeSeconds => {
      expectOffsets(
        readStrum(dropBlock(generateStrum(STRUM), timeSeconds, 2048)),
        OFFSETS_CENTS,
      );
    },
  );

  it('returns the same reading for any sequence of block lengths', () => {
    const track = addRoomNoise(generateStrum(STRUM));
    const expected = new StrumTuner(SAMPLE_RATE_HZ, STANDARD_HZ).push(track);
    fc.assert(
      fc.property(
        fc.array(fc.nat(3000), { minLength: 50, maxLength: 80 }),
        blockLengths => {
          const tuner = new StrumTuner(SAMPLE_RATE_HZ, STANDARD_HZ);
          let offset = 0;
          for (const blockLength of blockLengths) {
            tuner.push(track.subarray(offset, offset + blockLength));
            offset += blockLength;
          }
          expect(tuner.push(track.subarray(offset))).toEqual(expected);
        },
      ),
      { seed: 3, numRuns: 3 },
    );
  });

  it.each([
    [60, 'B1 E2 A2 D3 G3 B3', [null, 6, -4, 11, 2, -9]],
    [50, 'D2 G2 D3 G3 B3 D4', [-20, null, -4, 11, 2, 12]],
  ])(
    'does not read %d Hz hum as the muted string of %s',
    (mainsHz, notes, offsetsCents) => {
      const targetsHz = getFrequencies(notes);
      const track = addHum(
        generateStrum({ targetsHz, offsetsCents }),
        SAMPLE_RATE_HZ,
        mainsHz,
        0.02,
      );
      expectOffsets(readStrum(track, targetsHz), offsetsCents);
    },
  );

  it('keeps its reading through a knock while the strings ring', () => {
    expectOffsets(
      readStrum(
        addKnock(generateStrum({ ...STRUM, durationSeconds: 4.5 }), 2.8),
      ),
      OFFSETS_CENTS,
    );
  });

  describe.each<[string, (track: Float32Array) => Float32Array]>([
    ['50 Hz hum', track => addHum(track, SAMPLE_RATE_HZ, 50, 0.02)],
    ['60 Hz hum', track => addHum(track, SAMPLE_RATE_HZ, 60, 0.02)],
    ['a knock', track => addKnock(track, 0.4)],
    ['speech', track => addSpeech(track, 0.4, 1)],
  ])('given only %s', (_name, addSound) => {
    const generateSound = () => addSound(generateSilence(3, SAMPLE_RATE_HZ));

    it('stays idle', () => {
      expect(readStrum(generateSound()).status).toBe('idle');
    });

    it('keeps the previous strum', () => {
      const tuner = new StrumTuner(SAMPLE_RATE_HZ, STANDARD_HZ, OFFSETS_CENTS);
      expectOffsets(
        tuner.push(addRoomNoise(generateSound())),
        OFFSETS_CENTS,
        0,
      );
    });
  });
});
