/**
 * A fake of the parts of react-native-audio-api 0.13 that the adapters use. It
 * enforces the library's preconditions, and reports failures as the library does.
 */

type Listener = (event: object) => void;

function createState() {
  return {
    sessionOptions: { iosCategory: 'playback' } as Record<string, unknown>,
    isSessionActive: false,
    isObservingInterruptions: false,
    deviceIds: ['1'],
    failures: new Set<'activation' | 'recorder' | 'resume' | 'notification'>(),
    listeners: new Set<{ eventName: string; listener: Listener }>(),
    activeRecorder: null as AudioRecorder | null,
    contexts: [] as AudioContext[],
    files: new Map<string, Float32Array>(),
    notification: null as { title?: string; controls: string[] } | null,
  };
}

export const nativeAudio = createState();

export function resetNativeAudio() {
  Object.assign(nativeAudio, createState());
}

export function emitNativeEvent(eventName: string, event: object = {}) {
  [...nativeAudio.listeners]
    .filter(entry => entry.eventName === eventName)
    .forEach(entry => entry.listener(event));
}

export function beginInterruption() {
  nativeAudio.isSessionActive = false;
  if (nativeAudio.isObservingInterruptions) {
    emitNativeEvent('interruption', { type: 'began', shouldResume: false });
  }
}

export function endInterruption({ shouldResume }: { shouldResume: boolean }) {
  if (nativeAudio.isObservingInterruptions) {
    emitNativeEvent('interruption', { type: 'ended', shouldResume });
  }
}

function addListener(eventName: string, listener: Listener) {
  const entry = { eventName, listener };
  nativeAudio.listeners.add(entry);
  return { remove: () => nativeAudio.listeners.delete(entry) };
}

export const AudioManager = {
  addSystemEventListener: addListener,
  setAudioSessionOptions(options: Record<string, unknown>) {
    nativeAudio.sessionOptions = options;
  },
  async setAudioSessionActivity(isActive: boolean) {
    if (nativeAudio.failures.has('activation') && isActive) {
      throw new Error('Failed to set audio session active state');
    }
    if (!isActive) {
      nativeAudio.activeRecorder = null;
    }
    nativeAudio.isSessionActive = isActive;
  },
  observeAudioInterruptions(focusType: string | boolean) {
    nativeAudio.isObservingInterruptions = focusType !== false;
  },
  getDevicesInfo: async () => ({
    availableInputs: nativeAudio.deviceIds.map(id => ({ id })),
    availableOutputs: [],
  }),
};

export const PlaybackNotificationManager = {
  addEventListener: addListener,
  async show({ title }: { title: string }) {
    if (nativeAudio.failures.has('notification')) {
      throw new Error('Failed to show notification');
    }
    nativeAudio.notification = { title, controls: [] };
  },
  async enableControl(control: string, isEnabled: boolean) {
    nativeAudio.notification ??= { controls: [] };
    if (isEnabled) {
      nativeAudio.notification.controls.push(control);
    }
  },
  async hide() {
    nativeAudio.notification = null;
  },
};

function wrapSamples(samples: Float32Array) {
  return { getChannelData: () => samples };
}

export class AudioRecorder {
  callbackOptions: object | null = null;
  audioListener: Listener | null = null;
  errorListener: Listener | null = null;

  onAudioReady(options: object, listener: Listener) {
    this.callbackOptions = options;
    this.audioListener = listener;
    return { status: 'success' };
  }
  clearOnAudioReady() {
    this.audioListener = null;
  }
  onError(listener: Listener) {
    this.errorListener = listener;
  }
  clearOnError() {
    this.errorListener = null;
  }
  async start() {
    if (nativeAudio.activeRecorder) {
      return { status: 'error', message: 'Recorder is already recording' };
    }
    if (
      nativeAudio.failures.has('recorder') ||
      nativeAudio.sessionOptions.iosCategory !== 'playAndRecord' ||
      !nativeAudio.isSessionActive
    ) {
      return { status: 'error', message: 'Failed to open audio stream' };
    }
    nativeAudio.activeRecorder = this;
    return { status: 'success' };
  }
  async stop() {
    if (nativeAudio.activeRecorder !== this) {
      return {
        status: 'error',
        message: 'Recorder is not in recording state.',
      };
    }
    // The library flushes a short final block.
    this.emitBlock(new Float32Array(7));
    nativeAudio.activeRecorder = null;
    return { status: 'success' };
  }
  emitBlock(samples: Float32Array) {
    this.audioListener?.({
      buffer: wrapSamples(samples),
      numFrames: samples.length,
    });
  }
}

class AudioBufferSourceNode {
  buffer: ReturnType<typeof wrapSamples> | null = null;
  playbackRate = { value: 1 };
  onEnded: (() => void) | null = null;
  destination: object | null = null;
  startTimeS: number | null = null;
  isStopped = false;

  connect(destination: object) {
    this.destination = destination;
  }
  start(when: number) {
    if (when < 0 || this.startTimeS !== null) {
      throw new Error(`Invalid start(${when})`);
    }
    this.startTimeS = when;
  }
  stop() {
    if (this.startTimeS === null) {
      throw new Error('Cannot call stop without calling start first');
    }
    this.isStopped = true;
    this.onEnded?.();
  }
}

export class AudioContext {
  currentTime = 0;
  state: 'suspended' | 'running' = 'suspended';
  readonly destination = {};
  readonly nodes: AudioBufferSourceNode[] = [];

  constructor() {
    nativeAudio.contexts.push(this);
  }
  async resume() {
    if (nativeAudio.failures.has('resume') || !nativeAudio.isSessionActive) {
      throw new Error('Failed to resume audio context.');
    }
    this.state = 'running';
  }
  async suspend() {
    this.state = 'suspended';
  }
  createBuffer(_channelCount: number, length: number) {
    if (length <= 0) {
      throw new Error(`Invalid buffer length ${length}`);
    }
    return wrapSamples(new Float32Array(length));
  }
  createBufferSource() {
    const node = new AudioBufferSourceNode();
    this.nodes.push(node);
    return node;
  }
  async decodeAudioData(uri: string) {
    const samples = nativeAudio.files.get(uri);
    if (!samples) {
      throw new Error('Failed to decode audio data.');
    }
    return wrapSamples(samples);
  }
}
