import fc from 'fast-check';
import { DecimatedStream } from '../../../audio/dsp/decimatedStream';
import { PeakPicker } from '../../../audio/dsp/peakPicker';
import { RingBuffer } from '../../../audio/dsp/ringBuffer';
import { Spectrum } from '../../../audio/dsp/spectrum';
import { computeRms } from '../../../audio/statistics';
import { generatePluck } from '../../../dev/signals/strings';

function generateSine(frequencyHz: number, sampleRateHz: number): Float32Array {
  return generatePluck({
    frequencyHz,
    sampleRateHz,
    amplitude: 1,
    partialAmplitudes: [1],
    decaySeconds: Infinity,
    startSeconds: 0,
    durationSeconds: 0.5,
  });
}

function measureDecimatedLevelDb(input: Float32Array): number {
  const stream = new DecimatedStream({
    inputRateHz: 48000,
    bandwidthHz: 3200,
    historySeconds: 0.2,
    hopSeconds: 0.03,
  });
  stream.push(input, () => {});
  return 20 * Math.log10(Math.SQRT2 * computeRms(stream.history.getView(1600)));
}

describe('RingBuffer', () => {
  it('returns the latest samples after any sequence of writes', () => {
    fc.assert(
      fc.property(fc.array(fc.array(fc.nat(99), { maxLength: 8 })), blocks => {
        const ring = new RingBuffer(8);
        blocks.forEach(block => ring.write(Float64Array.from(block)));
        expect([...ring.getView(8)]).toEqual(
          [...new Float64Array(8), ...blocks.flat()].slice(-8),
        );
      }),
      { seed: 3 },
    );
  });

  it('throws for samples that were overwritten', () => {
    const ring = new RingBuffer(4);
    ring.write(new Float64Array(4));
    ring.write(new Float64Array(4));
    expect(() => ring.getView(2, 5)).toThrow(RangeError);
  });
});

describe('DecimatedStream', () => {
  it.each([80, 1000, 3100])('passes %d Hz within 0.6 dB', frequencyHz => {
    expect(
      Math.abs(measureDecimatedLevelDb(generateSine(frequencyHz, 48000))),
    ).toBeLessThan(0.6);
  });

  it.each([4800, 9000])(
    'attenuates the alias of %d Hz by 50 dB',
    frequencyHz => {
      expect(
        measureDecimatedLevelDb(generateSine(frequencyHz, 48000)),
      ).toBeLessThan(-50);
    },
  );

  it('removes a DC step', () => {
    expect(
      measureDecimatedLevelDb(new Float32Array(24000).fill(0.5, 100)),
    ).toBeLessThan(-100);
  });
});

describe('PeakPicker', () => {
  it.each([2048, 1200])(
    'finds the frequency and amplitude of a sine in a frame of %d samples',
    frameLength => {
      const spectrum = new Spectrum(2048, 8000);
      const picker = new PeakPicker(spectrum);
      spectrum.compute(generateSine(1000, 8000).subarray(0, 2048));
      spectrum.compute(generateSine(441.3, 8000).subarray(0, frameLength));
      picker.findPeaks(0.01);

      expect([
        picker.count,
        picker.frequenciesHz[0],
        picker.amplitudes[0],
      ]).toEqual([1, expect.closeTo(441.3, 1), expect.closeTo(1, 1)]);
    },
  );
});
