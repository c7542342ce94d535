import {
  describeDrift,
  DRIFT_READING_COUNT,
  findLargestDrift,
} from '../../../model/tuningDrift';
import { buildTuningReading } from '../../support/tuningRecords';

function findDrift(...offsets: (number | null)[][]) {
  return findLargestDrift(
    offsets.map(cents => buildTuningReading(cents)),
    'sharps',
  );
}

test('names the string with the largest mean offset and its direction', () => {
  expect(
    describeDrift(findDrift([4, 0, 0, -12, 0, 0], [6, 0, 0, -8, 0, 0])),
  ).toBe('The G string drifts most: 10.0 cents on average, usually flat.');
});

test('opposite offsets do not cancel', () => {
  expect(findDrift([10, 4, 0, 0, 0, 0], [-10, 4, 0, 0, 0, 0])).toMatchObject({
    stringName: 'low E',
    direction: 'both',
  });
});

test('an unheard string does not count as in tune', () => {
  expect(findDrift([0, 0, 0, 0, 0, 8], [0, 0, 0, 0, 0, null])).toMatchObject({
    meanAbsCents: 8,
    direction: 'sharp',
    readingCount: 1,
  });
});

test('returns null without readings', () => {
  expect(findDrift()).toBeNull();
});

test('ignores readings beyond DRIFT_READING_COUNT', () => {
  const recentOffsets = Array(DRIFT_READING_COUNT).fill([1, 1, 1, 1, 1, 1]);
  expect(findDrift(...recentOffsets, [90, 0, 0, 0, 0, 0])).toBeNull();
});

test('one reading of a slack string does not outweigh steady drift', () => {
  const steadyOffsets = Array(19).fill([0, 0, 0, -8, 0, 0]);
  expect(findDrift([-700, 0, 0, -8, 0, 0], ...steadyOffsets).stringName).toBe(
    'G',
  );
});
