import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '../KeepAwake';

/** Adds reference counting to the library's single on/off flag. */
export function createDeviceKeepAwake(): KeepAwake {
  const locks = new Set<symbol>();
  return {
    acquire() {
      const lock = Symbol();
      locks.add(lock);
      activateKeepAwake();
      return () => {
        locks.delete(lock);
        if (locks.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
