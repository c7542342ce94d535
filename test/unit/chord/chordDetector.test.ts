import fc from 'fast-check';
import { ChordDetector } from '../../../audio/chord/chordDetector';
import { splitIntoBlocks } from '../../../dev/signals/blocks';
import { generateChords } from '../../../dev/signals/chords';
import { addHum, addNoise } from '../../../dev/signals/noise';
import { generateSilence } from '../../../dev/signals/strings';
import { CHORD_TYPES, formatChord } from '../../../theory/chords';
import { midiToNote, noteToMidi } from '../../../theory/notes';
import { shiftByCents, toPitchClass } from '../../../theory/pitch';

const SAMPLE_RATE_HZ = 16000;
const C_MAJOR = 'C3 E3 G3 C4 E4';
const G_MAJOR = 'G2 B2 D3 G3 B3 G4';
const A_MINOR = 'A2 E3 A3 C4 E4';
const A_MINOR_7 = 'A2 E3 G3 C4 E4';

/** Semitones above the root of movable shapes rooted on the A string. */
const FIFTH_STRING_VOICINGS = {
  major: [0, 7, 12, 16, 19],
  minor: [0, 7, 12, 15, 19],
  '7': [0, 7, 10, 16, 19],
  maj7: [0, 7, 11, 16, 19],
  m7: [0, 7, 10, 15, 19],
  sus2: [0, 7, 12, 14, 19],
  sus4: [0, 7, 12, 17, 19],
  '5': [0, 7, 12],
  dim: [0, 6, 12, 15],
  aug: [0, 4, 8, 12],
  '6': [0, 7, 12, 16, 21],
  m6: [0, 7, 12, 15, 21],
  m7b5: [0, 6, 10, 15],
  dim7: [0, 6, 9, 15],
  '9': [0, 4, 10, 14, 19],
  add9: [0, 4, 7, 14, 16],
};

function buildVoicing(rootMidi: number, type: string) {
  return FIFTH_STRING_VOICINGS[type]
    .map(interval => midiToNote(rootMidi + interval))
    .join(' ');
}

function generateTrack(voicings: string[], options = {}) {
  const track = generateChords(voicings, {
    sampleRateHz: SAMPLE_RATE_HZ,
    durationSeconds: 1.3,
    startSeconds: 0.3,
    ...options,
  });
  return addNoise(track, 0.001);
}

function collectUpdates(
  track: Float32Array,
  { sampleRateHz = SAMPLE_RATE_HZ, a4Hz = 440, blockLength = 1024 } = {},
) {
  const detector = new ChordDetector(sampleRateHz, a4Hz);
  return splitIntoBlocks(track, blockLength).flatMap(block =>
    detector.push(block),
  );
}

function formatUpdate({ reading }) {
  return reading.kind === 'chord'
    ? formatChord(reading.chord, 'sharps')
    : reading.kind;
}

/** The stable names in order, without repeats. */
function detectNames(track: Float32Array, options = {}) {
  return collectUpdates(track, options)
    .filter(update => update.isStable)
    .map(formatUpdate)
    .filter((name, index, names) => name !== names[index - 1]);
}

describe('chords', () => {
  test.each(CHORD_TYPES)(
    'property: names type %s in any key within a second',
    type => {
      fc.assert(
        fc.property(fc.integer({ min: 45, max: 56 }), rootMidi => {
          const voicing = buildVoicing(rootMidi, type);
          const { reading } = collectUpdates(generateTrack([voicing])).at(-1);
          const root = toPitchClass(rootMidi);
          expect(reading.chord).toEqual({ root, type, bass: root });
        }),
        { seed: CHORD_TYPES.indexOf(type), numRuns: 3 },
      );
    },
  );

  test.each([
    ['Am7', A_MINOR_7],
    ['C6', 'C3 G3 C4 E4 A4'],
    ['D/F♯', 'F#2 A2 D3 A3 D4 F#4'],
    ['C/G', 'G2 C3 E3 G3 C4 E4'],
    ['C/E', 'E2 C3 E3 G3 C4 E4'],
    ['G/B', 'B2 D3 G3 D4 G4'],
  ])('names %s from its bass note', (name, voicing) => {
    expect(detectNames(generateTrack([voicing]))).toEqual([name]);
  });

  test('does not take the partials of a power chord for a third', () => {
    expect(detectNames(generateTrack(['A2 E3 A3']))).toEqual(['A5']);
  });

  test('leaves an open low E out of a chord that has no E', () => {
    const track = generateTrack(['E2 A2 D3 A3 D4 F4']);
    expect(detectNames(track)).toEqual(['Dm/A']);
  });

  test('keeps an open low E that is the root', () => {
    const track = generateTrack(['E2 B2 D3 G3 B3 G4']);
    expect(detectNames(track)).toEqual(['Em7']);
  });

  test('names a triad of pure tones', () => {
    const track = generateTrack(['C4 E4 G4'], { partialAmplitudes: [1] });
    expect(detectNames(track)).toEqual(['C']);
  });

  test('reports a cluster outside the vocabulary as unknown', () => {
    expect(detectNames(generateTrack(['C3 C#3 F#3 G3 D4']))).toEqual([
      'unknown',
    ]);
  });

  test('is less confident when a partial masks the distinguishing note', () => {
    const [clear, masked] = ['C3 G3 B3 E4 G4', 'C3 E3 G3 C4 B4'].map(
      voicing =>
        collectUpdates(generateTrack([voicing])).at(-1).reading.confidence,
    );
    expect(masked).toBeLessThan(clear - 0.05);
  });
});

describe('chords with no third', () => {
  const MUTED_BARRE = 'G2 D3 G3 D4 G4';
  const POWER_CHORD = 'G2 D3 G3';
  const SLOW_STRUM = { stringDelaySeconds: 0.045 };

  test('names a barre minor when its top string enters late', () => {
    const track = generateTrack([MUTED_BARRE], SLOW_STRUM);
    expect(detectNames(track)).toEqual(['Gm']);
  });

  test('caps the confidence of an inferred third at 0.6', () => {
    const track = generateTrack([MUTED_BARRE], SLOW_STRUM);
    const { reading } = collectUpdates(track).at(-1);
    expect(reading.confidence).toBeLessThanOrEqual(0.6);
  });

  test('judges each strum by its own attack', () => {
    const track = generateTrack([MUTED_BARRE, POWER_CHORD], {
      ...SLOW_STRUM,
      startSeconds: 0.6,
      durationSeconds: 2,
    });
    expect(detectNames(track)).toEqual(['Gm', 'G5']);
  });

  test('property: a power chord keeps its name at any strum speed and direction', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 40, max: 52 }),
        fc.integer({ min: -50, max: 50 }),
        (rootMidi, stringDelayMs) => {
          const track = generateTrack([buildVoicing(rootMidi, '5')], {
            stringDelaySeconds: stringDelayMs / 1000,
          });
          expect(collectUpdates(track).at(-1).reading.chord.type).toBe('5');
        },
      ),
      { seed: 1, numRuns: 25 },
    );
  });
});

describe('tuning', () => {
  test('property: the name holds for any A4 setting and a guitar up to 30 cents off', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 415, max: 466 }),
        fc.integer({ min: -30, max: 30 }),
        (a4Hz, offsetCents) => {
          const track = generateTrack([A_MINOR_7], {
            a4Hz: shiftByCents(a4Hz, offsetCents),
          });
          expect(detectNames(track, { a4Hz })).toEqual(['Am7']);
        },
      ),
      { seed: 1, numRuns: 25 },
    );
  });

  test('tolerates strings that are out of tune with each other', () => {
    const track = generateTrack([G_MAJOR], {
      offsetsCents: [12, -12, 6, -9, 12, -6],
    });
    expect(detectNames(track)).toEqual(['G']);
  });
});

describe('other sounds', () => {
  test.each(['E1', 'E2', 'A2', 'G3', 'E4', 'E5'])(
    'names a lone %s as a note',
    note => {
      expect(
        collectUpdates(generateTrack([note])).at(-1).reading,
      ).toMatchObject({
        kind: 'note',
        midi: noteToMidi(note),
      });
    },
  );

  test('reports nothing for digital silence', () => {
    expect(collectUpdates(generateSilence(2, SAMPLE_RATE_HZ))).toEqual([]);
  });

  test('reports nothing for loud noise', () => {
    const track = addNoise(generateSilence(10, SAMPLE_RATE_HZ), 0.2);
    expect(collectUpdates(track)).toEqual([]);
  });

  test.each([50, 60])('reports nothing for %d Hz mains hum', mainsHz => {
    const track = addNoise(generateSilence(3, SAMPLE_RATE_HZ), 0.001);
    addHum(track, SAMPLE_RATE_HZ, mainsHz, 0.05);
    expect(collectUpdates(track)).toEqual([]);
  });

  test('leaves mains hum out of the chord', () => {
    const track = generateTrack(['D3 A3 D4 F#4'], {
      startSeconds: 1,
      durationSeconds: 3,
    });
    addHum(track, SAMPLE_RATE_HZ, 50, 0.03);
    expect(detectNames(track)).toEqual(['D']);
  });
});

describe('streaming', () => {
  test('follows chord changes with no gap between them', () => {
    const track = generateTrack([C_MAJOR, G_MAJOR, A_MINOR_7, A_MINOR], {
      startSeconds: 0,
      durationSeconds: 1,
    });
    expect(detectNames(track)).toEqual(['C', 'G', 'Am7', 'Am']);
  });

  test('follows a change during eighth-note strumming', () => {
    const voicings = [...Array(6).fill(G_MAJOR), ...Array(6).fill(C_MAJOR)];
    const track = generateTrack(voicings, {
      startSeconds: 0,
      durationSeconds: 0.25,
    });
    expect(detectNames(track)).toEqual(['G', 'C']);
  });

  test('keeps one name while the chord decays into noise', () => {
    const track = generateTrack([A_MINOR_7], {
      durationSeconds: 8,
      decaySeconds: 0.8,
    });
    expect(detectNames(track)).toEqual(['Am7']);
  });

  test('ignores open strings that ring faintly after the chord', () => {
    const chord = generateTrack([C_MAJOR]);
    const release = generateTrack(['D3 G3 B3'], {
      amplitude: 0.002,
      startSeconds: 0,
    });
    expect(detectNames(Float32Array.from([...chord, ...release]))).toEqual([
      'C',
    ]);
  });

  test.each([8000, 22050, 44100, 48000, 96000])(
    'accepts a sample rate of %d Hz',
    sampleRateHz => {
      const track = generateTrack([G_MAJOR], { sampleRateHz });
      expect(detectNames(track, { sampleRateHz })).toEqual(['G']);
    },
  );

  test('property: updates do not depend on the block length', () => {
    const track = generateTrack([C_MAJOR]);
    const expected = collectUpdates(track);
    fc.assert(
      fc.property(fc.integer({ min: 16, max: 20000 }), blockLength => {
        expect(collectUpdates(track, { blockLength })).toEqual(expected);
      }),
      { seed: 1, numRuns: 8 },
    );
  });
});
