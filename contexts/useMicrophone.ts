import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type {
  BlockHandler,
  CaptureProfile,
  CaptureStream,
} from '../services/AudioSource';
import { useSharedMicrophone } from './audio';
import { useIsScreenActive } from './useIsScreenActive';
import { useKeepAwake } from './useKeepAwake';
import { useMicrophonePermission } from './useMicrophonePermission';

type CaptureStatus = 'starting' | 'listening' | 'interrupted' | 'failed';

export type MicrophoneStatus = CaptureStatus | 'off' | 'denied';

interface MicrophoneOptions {
  isEnabled: boolean;
  profile?: CaptureProfile;
  /** Called for each new stream. Returns the handler for that stream's blocks. */
  onStream(stream: CaptureStream): BlockHandler;
  /** Called once per stream, whatever ends it, unmounting included. */
  onStreamEnd?(): void;
}

export interface MicrophoneState {
  status: MicrophoneStatus;
  permission: ReturnType<typeof useMicrophonePermission>;
  /** Starts a new stream after a failure or an interruption. */
  retry(): void;
}

/**
 * Captures while `isEnabled`, the screen is focused and the app is in the
 * foreground, and keeps the screen awake meanwhile. Callbacks need no memoization.
 */
export function useMicrophone(options: MicrophoneOptions): MicrophoneState {
  const { isEnabled, profile = 'measurement' } = options;
  const microphone = useSharedMicrophone();
  const isNeeded = useIsScreenActive() && isEnabled;
  const permission = useMicrophonePermission(isNeeded);
  const shouldCapture = isNeeded && permission.status === 'granted';
  const [captureStatus, setCaptureStatus] = useState<CaptureStatus>('starting');
  const [retryCount, setRetryCount] = useState(0);

  const optionsRef = useRef(options);
  useLayoutEffect(() => {
    optionsRef.current = options;
  });

  useEffect(() => {
    if (!shouldCapture) {
      return;
    }
    let hasOpenStream = false;
    function endStream(nextStatus: CaptureStatus) {
      setCaptureStatus(nextStatus);
      if (hasOpenStream) {
        hasOpenStream = false;
        optionsRef.current.onStreamEnd?.();
      }
    }
    const release = microphone.acquire(profile, {
      onStream(stream) {
        endStream('listening');
        hasOpenStream = true;
        return optionsRef.current.onStream(stream);
      },
      onInterruption: () => endStream('interrupted'),
      onError: () => endStream('failed'),
    });
    return () => {
      release();
      endStream('starting');
    };
  }, [shouldCapture, microphone, profile, retryCount]);

  useKeepAwake(shouldCapture && captureStatus === 'listening');

  const retry = useCallback(() => setRetryCount(count => count + 1), []);

  if (!isNeeded) {
    return { status: 'off', permission, retry };
  }
  const isDenied = permission.status !== null && !shouldCapture;
  return { status: isDenied ? 'denied' : captureStatus, permission, retry };
}
