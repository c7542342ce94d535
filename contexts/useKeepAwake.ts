import { useEffect } from 'react';
import { useServices } from './services';

export function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake } = useServices();
  useEffect(
    () => (isEnabled ? keepAwake.acquire() : undefined),
    [isEnabled, keepAwake],
  );
}
