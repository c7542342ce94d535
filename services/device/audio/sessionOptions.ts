import type { SessionOptions } from 'react-native-audio-api';
import type { CaptureProfile } from '../../AudioSource';

export type AudioUsage = CaptureProfile | 'playback';

/** The iOS session options that serve all of `usages` at once. */
export function selectSessionOptions(usages: AudioUsage[]): SessionOptions {
  if (usages.every(usage => usage === 'playback')) {
    return { iosCategory: 'playback', iosMode: 'default', iosOptions: [] };
  }
  return {
    iosCategory: 'playAndRecord',
    iosMode: usages.includes('measurement') ? 'measurement' : 'default',
    // `allowBluetoothHFP` is omitted: it selects a narrowband headset microphone.
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  };
}
