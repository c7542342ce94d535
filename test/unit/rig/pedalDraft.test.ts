import {
  changeCategory,
  createPedalDraft,
  pedalDraftSchema,
} from '../../../model/pedal';
import { createPedal } from '../../support/pedals';

test('a typical current follows the category', () => {
  expect(changeCategory(createPedalDraft(), 'looper')).toMatchObject({
    currentMa: '150',
    currentSource: 'typical',
  });
});

test('an entered current survives a category change', () => {
  const draft = createPedalDraft(createPedal({ currentMa: 7 }));
  expect(changeCategory(draft, 'looper').currentMa).toBe('7');
});

test('a blank name defaults to the category label', () => {
  expect(
    pedalDraftSchema.parse({ ...createPedalDraft(), name: '  ' }).name,
  ).toBe('Drive');
});

test('a stored default name follows a category change', () => {
  const draft = createPedalDraft(createPedal({ name: 'Drive' }));
  expect(pedalDraftSchema.parse(changeCategory(draft, 'delay')).name).toBe(
    'Delay',
  );
});

test.each([
  ['0', 0],
  ['250 mA', 250],
  ['0.3 A', 300],
  ['1,200', 1200],
])('parses the current %j as %i mA', (currentMa, expected) => {
  expect(
    pedalDraftSchema.parse({ ...createPedalDraft(), currentMa }).currentMa,
  ).toBe(expected);
});

test.each([
  { currentMa: '' },
  { currentMa: '-5' },
  { currentMa: '10001' },
  { voltage: '0' },
  { voltage: 'nine' },
])('rejects %j', changes => {
  const { error } = pedalDraftSchema.safeParse({
    ...createPedalDraft(),
    ...changes,
  });
  expect(error?.issues[0].path).toEqual(Object.keys(changes));
});
