import fc from 'fast-check';
import { computePluckAmplitudes } from '../../../audio/pluckedString';
import { clamp } from '../../../audio/statistics';
import { SingleTuner } from '../../../audio/tuner/singleTuner';
import { addHum } from '../../../dev/signals/noise';
import { generatePluck, generateSilence } from '../../../dev/signals/strings';
import { computeCents, shiftByCents } from '../../../theory/pitch';
import {
  addRoomNoise,
  computeErrorCents,
  dropBlock,
  mixTracks,
  readSingle,
  SAMPLE_RATE_HZ,
  shiftPitchAt,
  traceReadings,
} from '../../support/tunerRuns';
import { generateNote, getNoteFrequency } from '../../support/tunerSignals';

const A2_HZ = 110;

function traceSingle(track: Float32Array) {
  return traceReadings(new SingleTuner(SAMPLE_RATE_HZ), track);
}

function computeMaxErrorCents(
  readings: ReturnType<SingleTuner['push']>[],
  expectedHz: number,
): number {
  return Math.max(
    ...readings.map(reading => computeErrorCents(reading, expectedHz)),
  );
}

describe('SingleTuner pitch', () => {
  it('reads any harmonic tone from A0 to F6 to 0.1 cent', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 6800 }), centsAboveA0 => {
        const frequencyHz = getNoteFrequency('A0', centsAboveA0);
        const reading = readSingle(
          generatePluck({
            frequencyHz,
            inharmonicity: 0,
            durationSeconds: 1.2,
          }),
        );
        expect(computeErrorCents(reading, frequencyHz)).toBeLessThan(0.1);
      }),
      { seed: 3, numRuns: 14, examples: [[0], [6800]] },
    );
  });

  describe.each([
    ['weak', 0.02],
    ['missing', 0],
  ])('with a %s fundamental', (_name, fundamentalAmplitude) => {
    it.each(['B0', 'E1', 'E2', 'D3', 'G3'])(
      'stays on %s from 0.2 s after the pluck',
      note => {
        const partialAmplitudes = [
          fundamentalAmplitude,
          ...computePluckAmplitudes(16).slice(1),
        ];
        const trace = traceSingle(
          generateNote(note, 0, { partialAmplitudes, inharmonicity: 1e-4 }),
        );
        expect(
          computeMaxErrorCents(trace.listFrom(0.5), getNoteFrequency(note)),
        ).toBeLessThan(5);
      },
    );
  });

  it.each<[string, (sample: number) => number]>([
    ['clipped', sample => clamp(50 * sample, -1, 1)],
    ['DC-shifted', sample => sample + 0.3],
    ['quiet', sample => sample / 20],
  ])('reads a %s note', (_name, distort) => {
    const track = generatePluck({
      frequencyHz: A2_HZ,
      durationSeconds: 1.2,
    }).map(distort);
    expect(computeErrorCents(readSingle(track), A2_HZ)).toBeLessThan(1);
  });

  it('reads a tone that was sounding before the stream began', () => {
    const track = generatePluck({
      frequencyHz: 440,
      startSeconds: 0,
      partialAmplitudes: [1],
      decaySeconds: Infinity,
    });
    expect(computeErrorCents(readSingle(track), 440)).toBeLessThan(0.05);
  });

  it.each([50, 60])('returns null for %d Hz hum', mainsHz => {
    expect(
      readSingle(
        addHum(
          generateSilence(2, SAMPLE_RATE_HZ),
          SAMPLE_RATE_HZ,
          mainsHz,
          0.02,
        ),
      ),
    ).toBeNull();
  });

  it('moves to high E plucked over a ringing low E', () => {
    const ringing = generatePluck({
      frequencyHz: getNoteFrequency('E2'),
      durationSeconds: 2.6,
    });
    const frequencyHz = getNoteFrequency('E4', 5);
    const reading = readSingle(
      mixTracks(
        ringing,
        generatePluck({ frequencyHz, startSeconds: 1.6, durationSeconds: 2.6 }),
      ),
    );
    expect(computeErrorCents(reading, frequencyHz)).toBeLessThan(1);
  });

  it('reads a locked string that is ten semitones flat', () => {
    const reading = readSingle(generateNote('A2', -1000), A2_HZ);
    expect(computeErrorCents(reading, shiftByCents(A2_HZ, -1000))).toBeLessThan(
      1,
    );
  });

  it('returns null for a tone far below the locked string', () => {
    expect(
      readSingle(
        generateNote('A2', 0, { partialAmplitudes: [1] }),
        getNoteFrequency('E4'),
      ),
    ).toBeNull();
  });

  it('measures the first partial of a stiff string to 0.2 cent', () => {
    const tuner = new SingleTuner(SAMPLE_RATE_HZ);
    tuner.push(
      addRoomNoise(
        generatePluck({
          frequencyHz: A2_HZ,
          inharmonicity: 4e-4,
          durationSeconds: 1,
        }),
      ),
    );
    expect(
      Math.abs(computeCents(tuner.measureFirstPartialHz() ?? NaN, A2_HZ)),
    ).toBeLessThan(0.2);
  });
});

describe('SingleTuner readout', () => {
  describe.each(['E1', 'E2', 'G3', 'E4'])('on %s', note => {
    const frequencyHz = getNoteFrequency(note);

    it('holds within 0.2 cent', () => {
      const trace = traceSingle(generatePluck({ frequencyHz }));
      expect(
        computeMaxErrorCents(
          trace.listFrom(0.8),
          trace.getAt(0.8)?.frequencyHz ?? NaN,
        ),
      ).toBeLessThan(0.2);
    });

    it('follows a 10-cent step to 1 cent in 300 ms', () => {
      const trace = traceSingle(
        shiftPitchAt(generatePluck({ frequencyHz }), 1.11, 10),
      );
      const expectedHz = shiftByCents(trace.getAt(1.1)?.frequencyHz ?? NaN, 10);
      expect(
        computeMaxErrorCents(trace.listFrom(1.41), expectedHz),
      ).toBeLessThan(1);
    });

    it('does not jump at a dropped block', () => {
      const trace = traceSingle(
        dropBlock(generatePluck({ frequencyHz }), 1.11, 2048),
      );
      expect(
        computeMaxErrorCents(
          trace.listFrom(1.1),
          trace.getAt(1.1)?.frequencyHz ?? NaN,
        ),
      ).toBeLessThan(1);
    });
  });

  it('publishes 30 readings a second', () => {
    const readings = traceSingle(
      generatePluck({ frequencyHz: A2_HZ }),
    ).listFrom(1);
    expect(new Set(readings).size - 1).toBe(30);
  });

  it('settles only after the attack', () => {
    const trace = traceSingle(generateNote('A2'));
    expect([trace.getAt(0.5)?.isSettled, trace.getAt(0.9)?.isSettled]).toEqual([
      false,
      true,
    ]);
  });

  it.each([
    ['is damped', () => generateNote('A2')],
    [
      'decays into the noise',
      () =>
        generatePluck({
          frequencyHz: A2_HZ,
          decaySeconds: 0.4,
          durationSeconds: 4,
        }),
    ],
  ])('holds the pitch after the note %s', (_name, generateTrack) => {
    const reading = readSingle(generateTrack());
    expect(reading?.isLive).toBe(false);
    expect(computeErrorCents(reading, A2_HZ)).toBeLessThan(1);
  });

  it('counts a repeated pluck and restarts its age', () => {
    const first = generatePluck({ frequencyHz: A2_HZ, durationSeconds: 1.6 });
    const second = generatePluck({
      frequencyHz: A2_HZ,
      startSeconds: 1.6,
      durationSeconds: 2.4,
    });
    expect(readSingle(mixTracks(first, second))).toMatchObject({
      pluckCount: 2,
      ageSeconds: expect.closeTo(0.8, 1),
    });
  });
});
