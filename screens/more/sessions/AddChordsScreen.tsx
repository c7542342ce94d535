import { useUpdateSession } from '../../../contexts/queries/sessions';
import { Notice } from '../../../controls/Notice';
import { appendChords, type Session } from '../../../model/session';
import type { ScreenProps } from '../../../routes';
import { SessionBrowser } from './SessionBrowser';

export default function AddChordsScreen({
  navigation,
  route,
}: ScreenProps<'AddChords'>) {
  const { chordNames } = route.params;
  const { mutate: updateSession, isPending } = useUpdateSession();

  function addChords(session: Session) {
    if (!isPending) {
      updateSession(
        { sessionId: session.id, changes: appendChords(session, chordNames) },
        {
          onSuccess: () =>
            navigation.replace('Session', { sessionId: session.id }),
        },
      );
    }
  }

  return (
    <SessionBrowser
      title="Add to a session"
      header={
        <Notice
          type="info"
          title={chordNames.join('  ')}
          message="Choose where these chords go."
        />
      }
      onSelect={addChords}
    />
  );
}
