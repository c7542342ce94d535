import fc from 'fast-check';
import {
  createIntonationCheck,
  evaluateIntonation,
  intonationCheckSchema,
} from '../../../model/intonationCheck';
import {
  advanceString,
  applyPluck,
  createCoachState,
  listCheckedStrings,
  selectString,
} from '../../../model/intonationCoach';
import { getCoachPrompt } from '../../../model/intonationText';
import {
  BUILT_IN_TUNINGS,
  STANDARD_TUNING,
} from '../../../theory/builtInTunings';
import { getNoteFrequency } from '../../support/tunerSignals';
import { getBuiltInTuning } from '../../support/tunings';

function createState(tuning = STANDARD_TUNING) {
  return createCoachState({
    instrumentId: undefined,
    tuning: { ...tuning, builtIn: true },
    a4Hz: 440,
  });
}

function playNotes(state, ...notes: [note: string, cents: number][]) {
  return notes.reduce(
    (current, [note, cents]) =>
      applyPluck(current, { frequencyHz: getNoteFrequency(note, cents) }),
    state,
  );
}

function getVerdict(openCents: number, fret12Cents: number) {
  return evaluateIntonation({
    openCents: [openCents],
    fret12Cents: [fret12Cents],
  })[0].verdict;
}

describe('verdict', () => {
  test.each([
    [0, 8, 'saddleBack'],
    [0, 3.1, 'saddleBack'],
    [0, 3.04, 'inTune'],
    [1.4, 4.4, 'inTune'],
    [0, -3, 'inTune'],
    [0, -3.1, 'saddleForward'],
  ])('open %d and fretted %d give %s', (openCents, fret12Cents, expected) => {
    expect(getVerdict(openCents, fret12Cents)).toBe(expected);
  });

  test('does not depend on the tuning of the open string', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -700, max: 700 }),
        fc.integer({ min: -40, max: 40 }),
        (openTenths, differenceTenths) => {
          expect(
            getVerdict(openTenths / 10, (openTenths + differenceTenths) / 10),
          ).toBe(getVerdict(0, differenceTenths / 10));
        },
      ),
      { seed: 5, numRuns: 500 },
    );
  });
});

describe('coach', () => {
  const measured = playNotes(createState(), ['E2', -2], ['E3', 6]);

  test('advances after the open and the fretted note', () => {
    expect(measured.pendingIndexes).toEqual([1, 2, 3, 4, 5]);
  });

  test('the next prompt includes the latest verdict', () => {
    expect(getCoachPrompt(measured, 'sharps').detail).toBe(
      'Low E: saddle back, +8.0 cents',
    );
  });

  test.each(['A2', 'F2', 'E3', 'E4'])('rejects %s as the open low E', note => {
    expect(playNotes(createState(), [note, 0])).toMatchObject({
      currentOpenCents: null,
      rejection: { reason: 'wrongNote' },
    });
  });

  test.each(['A3', 'D#3', 'F3', 'E4'])(
    'rejects %s as the fretted low E',
    note => {
      expect(
        playNotes(createState(), ['E2', 0], [note, 0]).fret12Cents[0],
      ).toBeNull();
    },
  );

  test('uses the latest open note', () => {
    const state = playNotes(createState(), ['E2', -20], ['E2', 0], ['E3', 1]);
    expect(evaluateIntonation(state)[0].differenceCents).toBe(1);
  });

  test('skipping discards the open note', () => {
    expect(
      advanceString(playNotes(createState(), ['E2', 5])).currentOpenCents,
    ).toBeNull();
  });

  test('a redo replaces the result', () => {
    const state = playNotes(selectString(measured, 0), ['E2', 0], ['E3', 1]);
    expect(evaluateIntonation(state)[0].verdict).toBe('inTune');
  });

  test('a skipped redo restores the earlier state', () => {
    expect(
      advanceString(playNotes(selectString(measured, 0), ['E2', 9])),
    ).toEqual(measured);
  });

  test('checks one string of each unison course', () => {
    expect(listCheckedStrings(getBuiltInTuning('Mandolin'))).toEqual([
      0, 2, 4, 6,
    ]);
  });

  test('asks for fret 17 on a short string that starts at fret 5', () => {
    const banjo = BUILT_IN_TUNINGS.find(tuning => tuning.shortString);
    expect(
      getCoachPrompt(playNotes(createState(banjo), ['G4', 0]), 'sharps').title,
    ).toBe('Play high G at fret 17');
  });

  test('any sequence of actions produces a valid check', () => {
    const action = fc.oneof(
      fc.constant(advanceString),
      fc.nat(1).map(stringIndex => state => selectString(state, stringIndex)),
      fc
        .tuple(
          fc.constantFrom('E2', 'E3', 'A2', 'A3'),
          fc.integer({ min: -80, max: 80 }),
        )
        .map(note => state => playNotes(state, note)),
    );
    fc.assert(
      fc.property(
        fc.array(action, { minLength: 40, maxLength: 80 }),
        actions => {
          const state = actions.reduce(
            (current, applyAction) => applyAction(current),
            createState(),
          );
          const check = {
            ...createIntonationCheck(state.setup, state),
            instrumentId: 'instrument-1',
          };
          expect(intonationCheckSchema.safeParse(check).success).toBe(true);
        },
      ),
      { seed: 6 },
    );
  });
});
