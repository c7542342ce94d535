import { createFakeAudioOutput, createFakeAudioSource } from './fakeAudio';
import {
  createMemoryFileStore,
  createMemoryKeyValueStore,
} from './memoryStores';
import { createTestConnection } from './testDatabase';

function createFakeConnectivity() {
  const listeners = new Set<() => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach(listener => listener());
    },
  };
}

function createFakeKeepAwake() {
  let holderCount = 0;
  return {
    acquire() {
      holderCount++;
      return () => {
        holderCount--;
      };
    },
    isActive: () => holderCount > 0,
  };
}

export function createFakePermissions(status = 'granted') {
  return {
    check: jest.fn(async () => status),
    request: jest.fn(async () => status),
    openSettings: jest.fn(async () => {}),
  };
}

export async function createTestServices(overrides = {}) {
  const connection = await createTestConnection();
  return {
    aiClient: { isConfigured: true, send: jest.fn(async () => 'Test reply') },
    appVersion: '9.8.7',
    audioOutput: createFakeAudioOutput(),
    audioSource: createFakeAudioSource(),
    connectivity: createFakeConnectivity(),
    DatePicker: jest.fn(() => null),
    documentPicker: { pickDocument: jest.fn(async () => null) },
    files: createMemoryFileStore(),
    keepAwake: createFakeKeepAwake(),
    keyValueStore: createMemoryKeyValueStore(),
    openSqlConnection: async () => connection,
    permissions: createFakePermissions(),
    photoPicker: { pickPhoto: jest.fn(async () => ({ status: 'cancelled' })) },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    ...overrides,
  };
}
