export interface Pluck {
  /** The exact frequency of the first partial. */
  frequencyHz: number;
  startSeconds?: number;
  /** Scales `partialAmplitudes`. */
  amplitude?: number;
  /** Relative amplitudes, from the first partial up. */
  partialAmplitudes?: readonly number[];
  /** The stiffness coefficient B: about 1e-5 to 2e-4 on a guitar, 0 for exact harmonics. */
  inharmonicity?: number;
  /** The time constant of the first partial. Higher partials decay faster. */
  decaySeconds?: number;
}

// A string plucked at a fraction p of its length drives the bridge with sin(kπp) / k.
const PLUCK_POSITION = 0.14;
export function computePluckAmplitudes(partialCount: number): number[] {
  return Array.from(
    { length: partialCount },
    (_, index) =>
      Math.sin((index + 1) * Math.PI * PLUCK_POSITION) /
      ((index + 1) * Math.sin(Math.PI * PLUCK_POSITION)),
  );
}

const DEFAULT_PARTIAL_AMPLITUDES = computePluckAmplitudes(6);
const DAMPING_PER_PARTIAL = 0.25;
const MAX_FREQUENCY_RATIO = 0.45;

/** Mixes one plucked string into `track`, from `pluck.startSeconds` to the end. */
export function addPluck(
  track: Float32Array,
  sampleRateHz: number,
  pluck: Pluck,
): void {
  const {
    frequencyHz,
    startSeconds = 0,
    amplitude = 0.1,
    partialAmplitudes = DEFAULT_PARTIAL_AMPLITUDES,
    inharmonicity = 0,
    decaySeconds = 1.5,
  } = pluck;
  const output = track.subarray(Math.round(startSeconds * sampleRateHz));

  partialAmplitudes.forEach((partialAmplitude, index) => {
    const harmonic = index + 1;
    const stretch = Math.sqrt(
      (1 + inharmonicity * harmonic ** 2) / (1 + inharmonicity),
    );
    const frequencyRatio = (frequencyHz * harmonic * stretch) / sampleRateHz;
    if (frequencyRatio < MAX_FREQUENCY_RATIO) {
      addDampedSine(
        output,
        amplitude * partialAmplitude,
        2 * Math.PI * frequencyRatio,
        (1 + DAMPING_PER_PARTIAL * index) / (decaySeconds * sampleRateHz),
      );
    }
  });
}

// A two-pole resonator: exact in pitch, with no trigonometry per sample.
function addDampedSine(
  output: Float32Array,
  amplitude: number,
  radiansPerSample: number,
  dampingPerSample: number,
): void {
  const radius = Math.exp(-dampingPerSample);
  const feedback1 = 2 * radius * Math.cos(radiansPerSample);
  const feedback2 = radius * radius;
  let previous = (-amplitude * Math.sin(radiansPerSample)) / radius;
  let current = 0;
  for (let index = 0, count = output.length; index < count; index++) {
    output[index] += current;
    const next = feedback1 * current - feedback2 * previous;
    previous = current;
    current = next;
  }
}
