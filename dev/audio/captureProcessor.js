/* global AudioWorkletProcessor, registerProcessor */

const BLOCK_FRAME_COUNT = 2048;

/** Collects 128-frame render quanta into blocks and posts them to the main thread. */
class CaptureProcessor extends AudioWorkletProcessor {
  block = new Float32Array(BLOCK_FRAME_COUNT);
  frameCount = 0;
  isStopped = false;

  constructor() {
    super();
    this.port.onmessage = () => {
      this.isStopped = true;
    };
  }

  process([[samples]]) {
    if (samples) {
      this.block.set(samples, this.frameCount);
      this.frameCount += samples.length;
    }
    if (this.frameCount === BLOCK_FRAME_COUNT) {
      this.port.postMessage(this.block);
      this.frameCount = 0;
    }
    return !this.isStopped;
  }
}

registerProcessor('capture', CaptureProcessor);
