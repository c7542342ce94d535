import { useState } from 'react';
import {
  useRemoveSession,
  useSession,
} from '../../../contexts/queries/sessions';
import { useServices } from '../../../contexts/services';
import { showErrorToast } from '../../../contexts/toast';
import { DeleteButton } from '../../../controls/DeleteButton';
import { IconButton } from '../../../controls/IconButton';
import { QueryScreen } from '../../../controls/QueryScreen';
import { Screen } from '../../../controls/Screen';
import { useDiscardGuard } from '../../../controls/useDiscardGuard';
import {
  createEmptySession,
  formatSessionText,
  formatSessionTitle,
  type Session,
} from '../../../model/session';
import type { ScreenProps } from '../../../routes';
import { ChordsSection } from './ChordsSection';
import { ClipsSection } from './ClipsSection';
import { DetailFields } from './DetailFields';
import { InstrumentSection } from './InstrumentSection';
import { PhotosSection } from './PhotosSection';
import { RecordControls } from './RecordControls';
import { RetryRow } from './RetryRow';
import { TabSection } from './TabSection';
import { useSessionAutosave } from './useSessionAutosave';

function SessionEditor({
  sessionId,
  storedSession,
}: {
  sessionId: string;
  storedSession: Session | null;
}) {
  const { sharing } = useServices();
  const { session, changeSession, saveError } = useSessionAutosave(
    storedSession ?? createEmptySession(sessionId),
  );
  const { mutate: removeSession } = useRemoveSession();
  const closeScreen = useDiscardGuard(saveError !== null);
  const [isRecording, setIsRecording] = useState(false);

  function shareSession() {
    sharing
      .shareText(formatSessionTitle(session), formatSessionText(session))
      .catch(error =>
        showErrorToast(error, 'That session couldn’t be shared.'),
      );
  }

  return (
    <Screen
      title="Session"
      help="Everything here saves as you type. Chords that Strumwright recognises get a shape in the linked instrument’s tuning. Clips stop at 60 seconds."
      actions={
        <IconButton
          icon="share-variant-outline"
          label="Share session"
          disabled={!storedSession}
          onPress={shareSession}
        />
      }
      panel={
        saveError && (
          <RetryRow message="Not saved" onRetry={() => changeSession({})} />
        )
      }
      footer={
        <RecordControls
          sessionId={sessionId}
          isRecording={isRecording}
          onRecordingChange={setIsRecording}
        />
      }
    >
      <DetailFields session={session} onChange={changeSession} />
      <ClipsSection sessionId={sessionId} isRecording={isRecording} />
      <ChordsSection session={session} onChange={changeSession} />
      <TabSection session={session} onChange={changeSession} />
      <PhotosSection sessionId={sessionId} />
      <InstrumentSection session={session} onChange={changeSession} />
      {storedSession && (
        <DeleteButton
          label="Delete session"
          message="Its photos and clips are deleted too."
          disabled={isRecording}
          onDelete={() => removeSession(sessionId, { onSuccess: closeScreen })}
        />
      )}
    </Screen>
  );
}

export default function SessionScreen({ route }: ScreenProps<'Session'>) {
  const { sessionId } = route.params;
  const sessionQuery = useSession(sessionId);
  return (
    <QueryScreen title="Session" query={sessionQuery}>
      {storedSession => (
        <SessionEditor sessionId={sessionId} storedSession={storedSession} />
      )}
    </QueryScreen>
  );
}
