import fc from 'fast-check';
import { METERS } from '../../../audio/rhythm/meter';
import { SUBDIVISIONS } from '../../../audio/rhythm/subdivision';
import { metronomePresetSchema } from '../../../model/metronomePreset';
import {
  changeMeter,
  changeTempo,
  DEFAULT_METRONOME_SETTINGS as DEFAULTS,
  metronomeSettingsSchema,
} from '../../../model/metronomeSettings';
import {
  createRampInput,
  rampInputSchema,
  suggestRamp,
} from '../../../model/ramp';

test('a meter change always gives valid settings', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SUBDIVISIONS),
      fc.constantFrom(...METERS),
      (subdivision, meter) => {
        const settings = changeMeter({ ...DEFAULTS, subdivision }, meter);
        expect(metronomeSettingsSchema.safeParse(settings).success).toBe(true);
      },
    ),
    { seed: 1 },
  );
});

test('a meter change keeps a subdivision that still fits', () => {
  const settings = changeMeter({ ...DEFAULTS, subdivision: 'triplet' }, '3/4');
  expect(settings.subdivision).toBe('triplet');
});

test('a tempo change removes the ramp', () => {
  const settings = changeTempo({ ...DEFAULTS, ramp: suggestRamp(100) }, 90);
  expect(settings).toMatchObject({ bpm: 90, ramp: null });
});

test('a preset with too few emphases for its meter is invalid', () => {
  const preset = { ...DEFAULTS, id: 'a', name: 'Odd', meter: '7/4' };
  expect(metronomePresetSchema.safeParse(preset).success).toBe(false);
});

test('the suggested ramp is valid input at every tempo', () => {
  fc.assert(
    fc.property(fc.integer({ min: 20, max: 300 }), bpm => {
      const ramp = suggestRamp(bpm);
      expect(rampInputSchema.parse(createRampInput(ramp))).toEqual(ramp);
    }),
    { seed: 2 },
  );
});

test.each([
  ['stepBpm', '0'],
  ['barsPerStep', ''],
  ['endBpm', '301'],
  ['endBpm', '100'],
])('a ramp from 100 BPM rejects %s = "%s"', (field, text) => {
  const input = { ...createRampInput(suggestRamp(100)), [field]: text };
  const { error } = rampInputSchema.safeParse(input);
  expect(error?.issues.map(issue => issue.path)).toEqual([[field]]);
});
