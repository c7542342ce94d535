import { clamp } from './statistics';

export const MAX_CLIP_SECONDS = 60;

const WAV_HEADER_SIZE = 44;
const BYTES_PER_SAMPLE = 2;
const INT16_MAX = 32767;

function writeAscii(view: DataView, offset: number, text: string) {
  [...text].forEach((character, index) =>
    view.setUint8(offset + index, character.charCodeAt(0)),
  );
}

function writeWavHeader(
  view: DataView,
  sampleRateHz: number,
  dataSize: number,
) {
  writeAscii(view, 0, 'RIFF');
  view.setUint32(4, WAV_HEADER_SIZE - 8 + dataSize, true);
  writeAscii(view, 8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // format chunk size
  view.setUint16(20, 1, true); // integer PCM
  view.setUint16(22, 1, true); // channel count
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeAscii(view, 36, 'data');
  view.setUint32(40, dataSize, true);
}

/** Encodes blocks as a mono 16-bit WAV file, up to MAX_CLIP_SECONDS of samples. */
export class ClipRecorder {
  private readonly sampleRateHz: number;
  private readonly view: DataView;
  private byteOffset = WAV_HEADER_SIZE;

  constructor(sampleRateHz: number) {
    const maxDataSize = MAX_CLIP_SECONDS * sampleRateHz * BYTES_PER_SAMPLE;
    this.sampleRateHz = sampleRateHz;
    this.view = new DataView(new ArrayBuffer(WAV_HEADER_SIZE + maxDataSize));
  }

  get durationS(): number {
    return (
      (this.byteOffset - WAV_HEADER_SIZE) / BYTES_PER_SAMPLE / this.sampleRateHz
    );
  }

  get isFull(): boolean {
    return this.byteOffset === this.view.byteLength;
  }

  push(samples: Float32Array): void {
    const freeSampleCount =
      (this.view.byteLength - this.byteOffset) / BYTES_PER_SAMPLE;
    const sampleCount = Math.min(samples.length, freeSampleCount);
    for (let index = 0; index < sampleCount; index++) {
      this.view.setInt16(
        this.byteOffset,
        Math.round(clamp(samples[index], -1, 1) * INT16_MAX),
        true,
      );
      this.byteOffset += BYTES_PER_SAMPLE;
    }
  }

  encodeWav(): Uint8Array {
    writeWavHeader(
      this.view,
      this.sampleRateHz,
      this.byteOffset - WAV_HEADER_SIZE,
    );
    return new Uint8Array(this.view.buffer, 0, this.byteOffset);
  }
}
