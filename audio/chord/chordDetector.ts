import { DecimatedStream } from '../dsp/decimatedStream';
import { BANDWIDTH_HZ, PeakFinder } from '../tuner/peakFinder';
import { ChordTracker, type ChordUpdate } from './chordTracker';

// Just long enough to resolve a semitone at a guitar's low E.
const FRAME_SECONDS = 0.4;
// Reaches back past the start of a slow strum from the last frame of its onset.
const HISTORY_SECONDS = 0.7;
const HOP_SECONDS = 0.125;
const FFT_SIZE = 4096;

/** Names the chords and single notes in a stream of microphone samples. */
export class ChordDetector {
  private readonly stream: DecimatedStream;
  private readonly finder: PeakFinder;
  private readonly tracker: ChordTracker;
  private readonly frameLength: number;
  private readonly historyLength: number;

  constructor(sampleRateHz: number, a4Hz: number) {
    this.stream = new DecimatedStream({
      inputRateHz: sampleRateHz,
      bandwidthHz: BANDWIDTH_HZ,
      historySeconds: HISTORY_SECONDS,
      hopSeconds: HOP_SECONDS,
    });
    const { rateHz } = this.stream;
    this.finder = new PeakFinder(FFT_SIZE, rateHz);
    this.tracker = new ChordTracker(rateHz, HOP_SECONDS, a4Hz);
    this.frameLength = Math.min(FFT_SIZE, Math.floor(FRAME_SECONDS * rateHz));
    this.historyLength = Math.floor(HISTORY_SECONDS * rateHz);
  }

  /** Returns the updates that `block` completes, oldest first; none while no string sounds. */
  push(block: Float32Array): ChordUpdate[] {
    const { stream, finder, tracker, frameLength, historyLength } = this;
    const updates: ChordUpdate[] = [];
    stream.push(block, () => {
      // A partly filled frame would smear mains hum into notes.
      if (stream.history.writtenCount < frameLength) {
        return;
      }
      const peaks = finder.findPeaks(stream.history.getView(frameLength));
      const update = tracker.addFrame(
        peaks,
        stream.history.getView(historyLength),
      );
      if (update) {
        updates.push(update);
      }
    });
    return updates;
  }
}
