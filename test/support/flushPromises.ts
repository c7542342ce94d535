import { setImmediate } from 'node:timers/promises';

/** Resolves after all pending promise callbacks, also under fake timers. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}
