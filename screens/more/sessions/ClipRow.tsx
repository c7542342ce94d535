import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useRemoveAttachment,
  useShareClip,
} from '../../../contexts/queries/attachments';
import { useFileUri } from '../../../contexts/useFileUri';
import { Button } from '../../../controls/Button';
import { Columns } from '../../../controls/Columns';
import { DeleteButton } from '../../../controls/DeleteButton';
import { ExpandableRow } from '../../../controls/ExpandableRow';
import { IconButton } from '../../../controls/IconButton';
import { ProgressBar } from '../../../controls/ProgressBar';
import type { Attachment } from '../../../model/attachment';
import { getMediaPath } from '../../../services/media';
import { formatDateTime } from '../../../text/formatDate';
import { spacing } from '../../../theme';

const PROGRESS_INTERVAL_MS = 100;

function PlaybackProgress({
  durationS,
  getPositionS,
}: {
  durationS: number;
  getPositionS(): number;
}) {
  const [positionS, setPositionS] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setPositionS(getPositionS()),
      PROGRESS_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [getPositionS]);
  return (
    <ProgressBar
      label="Playback position"
      fraction={Math.min(1, positionS / durationS)}
    />
  );
}

interface ClipRowProps {
  clip: Attachment;
  name: string;
  isPlaying: boolean;
  getPositionS(): number;
  onPlay(uri: string): void;
  onStop(): void;
}

export function ClipRow({
  clip,
  name,
  isPlaying,
  getPositionS,
  onPlay,
  onStop,
}: ClipRowProps) {
  const { data: uri } = useFileUri(getMediaPath(clip.fileName));
  const { mutate: shareClip } = useShareClip();
  const { mutate: removeAttachment } = useRemoveAttachment();
  const durationS = clip.durationS ?? 0;

  function deleteClip() {
    onStop();
    removeAttachment(clip.id);
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.playButton}>
          {isPlaying ? (
            <IconButton icon="stop" label={`Stop ${name}`} onPress={onStop} />
          ) : (
            <IconButton
              icon="play"
              label={`Play ${name}`}
              disabled={!uri}
              onPress={() => uri && onPlay(uri)}
            />
          )}
        </View>
        <View style={styles.details}>
          <ExpandableRow
            title={`${name} · ${Math.ceil(durationS)} s`}
            subtitle={
              uri === null
                ? 'The audio file is missing'
                : formatDateTime(clip.createdAt)
            }
          >
            <Columns>
              <Button
                icon="share-variant-outline"
                label="Share clip"
                disabled={!uri}
                onPress={() => shareClip(clip)}
              />
              <DeleteButton
                label="Delete clip"
                message="The recording is removed from this phone."
                onDelete={deleteClip}
              />
            </Columns>
          </ExpandableRow>
        </View>
      </View>
      {isPlaying && (
        <PlaybackProgress durationS={durationS} getPositionS={getPositionS} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  playButton: { paddingTop: spacing.xs },
  details: { flex: 1 },
});
