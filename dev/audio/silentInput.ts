import type { BlockHandler } from '../../services/AudioSource';

const BLOCK_FRAME_COUNT = 2048;
const POLL_INTERVAL_MS = 20;

/** Delivers silence from `startFrame` at the pace of the context's clock. */
export function startSilentInput(
  context: AudioContext,
  startFrame: number,
  handleBlock: BlockHandler,
): () => void {
  let blockEndFrame = startFrame + BLOCK_FRAME_COUNT;
  const timer = setInterval(() => {
    const currentFrame = context.currentTime * context.sampleRate;
    for (; blockEndFrame <= currentFrame; blockEndFrame += BLOCK_FRAME_COUNT) {
      handleBlock(new Float32Array(BLOCK_FRAME_COUNT));
    }
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
