import { useState } from 'react';
import { useUpdateSession } from '../../../contexts/queries/sessions';
import type { Session, SessionChanges } from '../../../model/session';

function isApplied(changes: SessionChanges, session: Session): boolean {
  const storedValues = new Map(Object.entries(session));
  return Object.entries(changes).every(
    ([key, value]) => storedValues.get(key) === value,
  );
}

/**
 * Writes each change at once, so nothing is pending when the app is left. Only
 * changed fields are written, which preserves changes made from other screens.
 */
export function useSessionAutosave(storedSession: Session) {
  const { mutate, isPending, error } = useUpdateSession();
  const [unsavedChanges, setUnsavedChanges] = useState<SessionChanges | null>(
    null,
  );
  if (
    unsavedChanges &&
    !isPending &&
    isApplied(unsavedChanges, storedSession)
  ) {
    setUnsavedChanges(null);
  }

  function changeSession(changes: SessionChanges) {
    const allChanges = { ...unsavedChanges, ...changes };
    setUnsavedChanges(allChanges);
    mutate({ sessionId: storedSession.id, changes: allChanges });
  }

  return {
    session: { ...storedSession, ...unsavedChanges },
    changeSession,
    saveError: unsavedChanges && error,
  };
}

export interface SessionSectionProps {
  session: Session;
  onChange(changes: SessionChanges): void;
}
