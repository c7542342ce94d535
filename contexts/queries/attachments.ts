import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import type { Attachment } from '../../model/attachment';
import { getMediaPath, getTempPath } from '../../services/media';
import {
  addAttachment,
  type AttachmentSource,
} from '../../services/sessionWrites';
import { useServices } from '../services';
import { showErrorToast } from '../toast';
import { useDatabaseMutation, useRecords, useRemoveRecord } from './records';

export function useAttachments(sessionId: string, kind: Attachment['kind']) {
  return useRecords('attachments', { where: { sessionId, kind } });
}

export function useAddAttachment(sessionId: string) {
  const { files } = useServices();
  return useDatabaseMutation(
    ['attachments', 'sessions'],
    (database, source: AttachmentSource) =>
      addAttachment(database, files, sessionId, source),
  );
}

export function useRemoveAttachment() {
  return useRemoveRecord('attachments');
}

export function useShareClip() {
  const { files, sharing } = useServices();
  return useMutation({
    async mutationFn({ fileName, createdAt }: Attachment) {
      const path = getTempPath(
        `strumwright-clip-${format(createdAt, 'yyyy-MM-dd-HHmmss')}.wav`,
      );
      await files.remove(path);
      await files.copy(getMediaPath(fileName), path);
      await sharing.shareFile(path, 'audio/wav');
    },
    onError: error => showErrorToast(error, 'That clip couldn’t be shared.'),
  });
}
