import { MAX_CLIP_SECONDS } from '../../../audio/ClipRecorder';
import { useAddAttachment } from '../../../contexts/queries/attachments';
import { showToast } from '../../../contexts/toast';
import { Button } from '../../../controls/Button';
import { MicrophoneNotice } from '../../../controls/MicrophoneNotice';
import { ProgressBar } from '../../../controls/ProgressBar';
import { Text } from '../../../controls/Text';
import { useDiscardGuard } from '../../../controls/useDiscardGuard';
import type { AttachmentSource } from '../../../services/sessionWrites';
import { RetryRow } from './RetryRow';
import { useClipRecording } from './useClipRecording';

interface RecordControlsProps {
  sessionId: string;
  isRecording: boolean;
  onRecordingChange(isRecording: boolean): void;
}

export function RecordControls({
  sessionId,
  isRecording,
  onRecordingChange,
}: RecordControlsProps) {
  const saving = useAddAttachment(sessionId);
  useDiscardGuard(saving.isError);

  function saveClip(clip: AttachmentSource) {
    saving.mutate(clip, {
      onSuccess: () => showToast('success', 'Clip saved'),
    });
  }

  const { microphone, durationS, level } = useClipRecording({
    isRecording,
    onFinish(clip) {
      onRecordingChange(false);
      if (clip) {
        saveClip(clip);
      }
    },
  });

  if (saving.isError) {
    return (
      <RetryRow
        message="Clip not saved"
        onRetry={() => saveClip(saving.variables)}
      />
    );
  }
  if (!isRecording) {
    return (
      <Button
        icon="microphone"
        label="Record a clip"
        disabled={saving.isPending}
        onPress={() => onRecordingChange(true)}
      />
    );
  }
  if (microphone.status !== 'listening') {
    return (
      <>
        <MicrophoneNotice
          microphone={microphone}
          purpose="Recording a clip needs it."
        />
        <Button label="Cancel" onPress={() => onRecordingChange(false)} />
      </>
    );
  }
  return (
    <>
      <Text variant="heading" color="bad" align="center">
        Recording · {Math.ceil(MAX_CLIP_SECONDS - durationS)} s left
      </Text>
      <ProgressBar label="Input level" fraction={level} color="good" />
      <Button
        type="primary"
        icon="stop"
        label="Stop recording"
        onPress={() => onRecordingChange(false)}
      />
    </>
  );
}
