import fc from 'fast-check';
import {
  findMatchingPlace,
  normalizePlace,
  suggestPlaces,
} from '../../../model/place';

fc.configureGlobal({ seed: 8, numRuns: 500 });

const PLACES = ['Music room', 'Bedroom', 'Case'];

test.each([
  ['Music room', '  MUSIC \u00a0 ROOM '],
  ['Bedroom', 'bed room'],
  ['Küche', 'KU\u0308CHE'],
  ['Große Stube', 'GROSSE STUBE'],
  ['Спальня', 'спальня'],
  ['Χώρος', 'ΧΏΡΟΣ'],
  ['Müzik odası', 'MÜZİK ODASI'],
  ['音楽室1', '音楽室\u3000１'],
  ['Sam’s room', "sam's room"],
])('%j matches input %j', (place, input) => {
  expect(findMatchingPlace(['Attic', place], input)).toBe(place);
});

test.each(['Music', 'Music room 2', 'Müsic room', '%', ''])(
  'input %j matches no place',
  input => {
    expect(findMatchingPlace(PLACES, input)).toBeUndefined();
  },
);

test('any place matches its padded upper-case form', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), place => {
      expect(findMatchingPlace([place], ` ${place.toUpperCase()}\t`)).toBe(
        place,
      );
    }),
  );
});

test('normalizePlace collapses white space and keeps the case', () => {
  expect(normalizePlace('  Music \n Room ')).toBe('Music Room');
});

test('partial input suggests the places that contain it', () => {
  expect(suggestPlaces(PLACES, 'ROO')).toEqual(['Music room', 'Bedroom']);
});

test('a complete name suggests every place', () => {
  expect(suggestPlaces(PLACES, 'case')).toEqual(PLACES);
});
