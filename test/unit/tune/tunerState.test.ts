import fc from 'fast-check';
import {
  getMeterCents,
  getStrobeCents,
  hasSettledString,
} from '../../../model/tuner/tunerSelectors';
import {
  applyConfig,
  holdMeasurements,
  selectMode,
  toggleLock,
  TRACE_LENGTH,
} from '../../../model/tuner/tunerState';
import { computeStrobeVelocity } from '../../../screens/tune/tuner/centsScale';
import { applyNote, applyStrum, createState } from './tunerStates';

const STRUM_CENTS = [-20, 1, -2, 7, 0, null];
const strummed = applyStrum(createState(), STRUM_CENTS);
const single = selectMode(createState(), 'single');

describe('strum mode', () => {
  test('a new strum clears a string that it did not hear', () => {
    expect(
      applyStrum(strummed, [null, 0, 0, 0, 0, 0]).settledCents[0],
    ).toBeNull();
  });

  test('an unsettled pluck moves the meter but not the settled value', () => {
    const state = applyStrum(strummed, [-11, 1, -2, 7, 0, null], {
      activeString: { index: 0, isSettled: false },
    });
    expect([getMeterCents(state, 0), state.settledCents[0]]).toEqual([
      -11, -20,
    ]);
  });

  test('an idle engine keeps earlier measurements', () => {
    expect(applyStrum(strummed, Array(6).fill(null), { status: 'idle' })).toBe(
      strummed,
    );
  });

  test('an inseparable string keeps its value from single mode', () => {
    const measured = applyNote(
      toggleLock(createState('12-string guitar'), 9),
      'B3',
      5,
    );
    const state = applyStrum(selectMode(measured, 'strum'), [
      ...Array(8).fill(0),
      ...Array(4).fill(null),
    ]);
    expect(getMeterCents(state, 9)).toBe(5);
  });
});

describe('single mode', () => {
  test('a settled note updates only its own string', () => {
    const state = applyNote(selectMode(strummed, 'single'), 'E2', -4);
    expect(state.settledCents).toEqual([
      expect.closeTo(-4),
      ...STRUM_CENTS.slice(1),
    ]);
  });

  test('an unsettled note is not stored', () => {
    expect(
      hasSettledString(applyNote(single, 'E2', 9, { isSettled: false })),
    ).toBe(false);
  });

  test('a note outside the tuning is not stored', () => {
    expect(hasSettledString(applyNote(single, 'C5', 9))).toBe(false);
  });

  test('an unlocked pitch is relative to the nearest semitone', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 68 }),
        fc.integer({ min: -49, max: 49 }),
        (semitones, cents) => {
          const { pitch } = applyNote(single, 'A0', 100 * semitones + cents);
          expect(pitch).toMatchObject({
            midi: 21 + semitones,
            cents: expect.closeTo(cents),
          });
        },
      ),
      { seed: 3 },
    );
  });

  test('a locked pitch is relative to the locked string', () => {
    expect(applyNote(toggleLock(single, 1), 'E2', 0).pitch).toMatchObject({
      stringIndex: 1,
      cents: expect.closeTo(-500),
    });
  });

  test('the trace is bounded', () => {
    let state = single;
    for (let index = 0; index < 2 * TRACE_LENGTH; index++) {
      state = applyNote(state, 'G3', 0);
    }
    expect(state.traceCents).toHaveLength(TRACE_LENGTH);
  });

  test('the trace restarts for another note', () => {
    expect(
      applyNote(applyNote(single, 'G3', 0), 'B3', 0).traceCents,
    ).toHaveLength(1);
  });

  test('the pitch is held when the stream ends', () => {
    expect(holdMeasurements(applyNote(single, 'G3', 5)).pitch).toMatchObject({
      cents: expect.closeTo(5),
      isLive: false,
    });
  });
});

describe('applyConfig', () => {
  test('keeps the selected mode', () => {
    expect(applyConfig(single, createState('Bass')).mode).toBe('single');
  });

  test('selects single mode for a tuning that cannot be strummed', () => {
    expect(applyConfig(strummed, createState('Mandolin')).mode).toBe('single');
  });
});

describe('strobe', () => {
  test('follows the string with the largest offset', () => {
    expect(getStrobeCents(strummed)).toBe(-20);
  });

  test('has zero velocity when all strings are in tune', () => {
    expect(
      computeStrobeVelocity(
        getStrobeCents(applyStrum(strummed, [1, 2, 3, -1, -2, -3])),
      ),
    ).toBe(0);
  });

  test('has a velocity proportional to cents', () => {
    expect(computeStrobeVelocity(-20) / computeStrobeVelocity(0.5)).toBe(-40);
  });
});
