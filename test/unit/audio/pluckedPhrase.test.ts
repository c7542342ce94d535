import { renderRun, renderStrum } from '../../../audio/pluckedPhrase';
import { measureAmplitude } from '../../support/measureAmplitude';

test('a strum contains each note at the A4 reference', () => {
  const sound = renderStrum([57, 60], 415);
  expect(measureAmplitude(sound, 207.5)).toBeGreaterThan(
    10 * measureAmplitude(sound, 220),
  );
  expect(measureAmplitude(sound, 246.8)).toBeGreaterThan(
    10 * measureAmplitude(sound, 261.6),
  );
});

test('a run sounds one note at a time', () => {
  const { samples, sampleRate } = renderRun([57, 60], 440);
  const lastNote = { samples: samples.subarray(-sampleRate), sampleRate };
  expect(measureAmplitude(lastNote, 261.6)).toBeGreaterThan(
    10 * measureAmplitude(lastNote, 220),
  );
});

test('a strum of twelve unison strings does not clip', () => {
  const { samples } = renderStrum(new Array(12).fill(55), 440);
  expect(Math.max(...samples.map(Math.abs))).toBeLessThan(1);
});

test('a strum ends at zero amplitude', () => {
  expect(renderStrum([40], 440).samples.at(-1)).toBeCloseTo(0, 9);
});
