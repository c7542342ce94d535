import { createContext, useReducer, type ReactNode } from 'react';
import { useRequiredContext } from './useRequiredContext';

const RemountContext = createContext<(() => void) | null>(null);

export function RemountProvider({ children }: { children: ReactNode }) {
  const [mountCount, remountScreens] = useReducer(count => count + 1, 0);
  return (
    <RemountContext key={mountCount} value={remountScreens}>
      {children}
    </RemountContext>
  );
}

/** The returned function discards the state of every screen and stack, as a restart does. */
export function useRemountScreens(): () => void {
  return useRequiredContext(RemountContext, 'RemountContext');
}
