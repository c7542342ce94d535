import { synthesizeClick, type ClickSound } from './clickSound';
import type { Beat } from './clickTimeline';

/** Converts beats to samples. Buffers of consecutive beats join without a gap. */
export class ClickRenderer {
  private readonly waveforms = new Map<ClickSound, Float32Array>();

  constructor(private readonly sampleRateHz: number) {}

  /** The frame of the timeline nearest to `timeS`. */
  computeFrameIndex(timeS: number): number {
    return Math.round(timeS * this.sampleRateHz);
  }

  /** `beats` must be consecutive and not empty. */
  renderBeats(beats: readonly Beat[]): Float32Array<ArrayBuffer> {
    const startFrame = this.computeFrameIndex(beats[0].startS);
    const endFrame = this.computeFrameIndex(beats[beats.length - 1].endS);
    const samples = new Float32Array(endFrame - startFrame);
    for (const { sound, timeS } of beats.flatMap(beat => beat.clicks)) {
      samples.set(
        this.getWaveform(sound),
        this.computeFrameIndex(timeS) - startFrame,
      );
    }
    return samples;
  }

  private getWaveform(sound: ClickSound): Float32Array {
    const waveform =
      this.waveforms.get(sound) ?? synthesizeClick(sound, this.sampleRateHz);
    this.waveforms.set(sound, waveform);
    return waveform;
  }
}
