import type { MicrophoneState } from '../contexts/useMicrophone';
import { Button } from './Button';
import { Notice } from './Notice';
import { PermissionCard } from './PermissionCard';

interface MicrophoneNoticeProps {
  microphone: MicrophoneState;
  /** A sentence that tells the player why the screen needs the microphone. */
  purpose: string;
}

const RETRY_NOTICES = {
  interrupted: {
    type: 'warning',
    title: 'Listening is paused',
    message: 'A call or another app is using the microphone.',
  },
  failed: {
    type: 'error',
    title: 'The microphone isn’t available',
    message: 'End any call or recording in another app, then try again.',
  },
} as const;

/** Explains why the microphone is not listening. Renders nothing if all is well. */
export function MicrophoneNotice({
  microphone: { status, permission, retry },
  purpose,
}: MicrophoneNoticeProps) {
  if (status === 'denied') {
    const canPrompt = permission.status === 'requestable';
    return (
      <PermissionCard
        kind="microphone"
        reason={purpose}
        onRequest={canPrompt ? permission.request : undefined}
      />
    );
  }
  if (status === 'interrupted' || status === 'failed') {
    return (
      <Notice {...RETRY_NOTICES[status]}>
        <Button label="Try again" onPress={retry} />
      </Notice>
    );
  }
  return null;
}
