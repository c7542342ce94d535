import { METERS } from '../../../audio/rhythm/meter';
import {
  getPulsePattern,
  isSubdivisionAvailable,
  listSubdivisions,
} from '../../../audio/rhythm/subdivision';
import { formatSubdivision } from '../../../text/subdivision';

test.each([
  ['332', 'x..x..x.'],
  ['clave32', 'x..x..x...x.x...'],
  ['clave23', '..x.x...x..x..x.'],
] as const)('%s has the pulses %s', (subdivision, expected) => {
  const { pulses } = getPulsePattern(subdivision, '4/4');

  expect(pulses.map(sound => (sound ? 'x' : '.')).join('')).toBe(expected);
});

test('the paradiddle is RLRR LRLL with accents on pulses 0 and 4', () => {
  expect(getPulsePattern('paradiddle', '4/4').pulses.join(' ')).toBe(
    'rightAccent left right right leftAccent right left left',
  );
});

test.each([
  ['332', ['2/4', '4/4', '6/4']],
  ['paradiddle', ['2/4', '4/4', '6/4']],
  ['clave32', ['2/4', '4/4']],
  ['clave23', ['2/4', '4/4']],
  ['quarter', METERS],
] as const)('%s is available in %j', (subdivision, expected) => {
  expect(
    METERS.filter(meter => isSubdivisionAvailable(subdivision, meter)),
  ).toEqual(expected);
});

test('eighths divide a dotted-quarter beat in three', () => {
  expect(getPulsePattern('eighth', '6/8').pulsesPerBeat).toBe(3);
});

test.each([
  ['6/8', ['Dotted quarters', 'Eighths']],
  ['7/8', ['Eighths', 'Sixteenths', 'Triplets']],
] as const)('the subdivisions of %s are labeled %j', (meter, expected) => {
  const labels = listSubdivisions(meter).map(subdivision =>
    formatSubdivision(subdivision, meter),
  );

  expect(labels).toEqual(expected);
});
