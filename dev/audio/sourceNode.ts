/** Creates an unstarted mono source that is connected to the context's destination. */
export function createSourceNode(
  context: BaseAudioContext,
  samples: Float32Array,
  sampleRate: number,
): AudioBufferSourceNode {
  const buffer = new AudioBuffer({ length: samples.length, sampleRate });
  buffer.getChannelData(0).set(samples);
  const node = new AudioBufferSourceNode(context, { buffer });
  node.connect(context.destination);
  return node;
}
