import { useCallback, useEffect, useRef, useState } from 'react';
import type { PermissionStatus } from '../services/Permissions';
import { useServices } from './services';

/**
 * Checks the permission whenever `isNeeded` becomes true. It prompts by itself
 * only once, because Android's dialog sends the app to the background and back.
 * `status` is null until it is known.
 */
export function useMicrophonePermission(isNeeded: boolean) {
  const { permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const hasPromptedRef = useRef(false);

  const request = useCallback(() => {
    hasPromptedRef.current = true;
    permissions
      .request('microphone')
      .then(setStatus, () => setStatus('requestable'));
  }, [permissions]);

  useEffect(() => {
    if (!isNeeded) {
      return;
    }
    let isCanceled = false;
    function applyCheckedStatus(checkedStatus: PermissionStatus) {
      if (isCanceled) {
        return;
      }
      if (checkedStatus !== 'requestable') {
        setStatus(checkedStatus);
      } else if (!hasPromptedRef.current) {
        request();
      } else {
        // Android's check reports a blocked permission as requestable.
        setStatus(known => (known === 'blocked' ? known : checkedStatus));
      }
    }
    permissions
      .check('microphone')
      .then(applyCheckedStatus, () => applyCheckedStatus('requestable'));
    return () => {
      isCanceled = true;
    };
  }, [isNeeded, permissions, request]);

  return { status, request };
}
