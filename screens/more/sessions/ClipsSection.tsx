import { useEffect, useState } from 'react';
import { useAttachments } from '../../../contexts/queries/attachments';
import { usePlayback } from '../../../contexts/usePlayback';
import { Section } from '../../../controls/Section';
import { AttachmentList } from './AttachmentList';
import { ClipRow } from './ClipRow';

export function ClipsSection({
  sessionId,
  isRecording,
}: {
  sessionId: string;
  isRecording: boolean;
}) {
  const { data: clips = [] } = useAttachments(sessionId, 'audio');
  const { play, stop, isPlaying, getPositionS } = usePlayback();
  const [playedClipId, setPlayedClipId] = useState<string | null>(null);

  useEffect(() => {
    if (isRecording) {
      stop();
    }
  }, [isRecording, stop]);

  function playClip(clipId: string, uri: string) {
    setPlayedClipId(clipId);
    play({ uri });
  }

  if (clips.length === 0) {
    return null;
  }
  return (
    <Section title="Clips">
      <AttachmentList
        attachments={clips}
        noun="clip"
        renderAttachment={(clip, index) => (
          <ClipRow
            key={clip.id}
            clip={clip}
            name={`Clip ${index + 1}`}
            isPlaying={isPlaying && playedClipId === clip.id}
            getPositionS={getPositionS}
            onPlay={uri => playClip(clip.id, uri)}
            onStop={stop}
          />
        )}
      />
    </Section>
  );
}
