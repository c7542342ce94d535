import type { CannedAiMode } from './cannedAiClient';

/** The device conditions that the panel and the browser tests control. */
interface Simulation {
  isMicrophoneDenied: boolean;
  isCameraDenied: boolean;
  isPhotoLibraryDenied: boolean;
  isOffline: boolean;
  isDiskFull: boolean;
  aiMode: CannedAiMode;
  /** Applied when the app loads. */
  textScale: number;
}

const DEFAULT_SIMULATION: Simulation = {
  isMicrophoneDenied: false,
  isCameraDenied: false,
  isPhotoLibraryDenied: false,
  isOffline: false,
  isDiskFull: false,
  aiMode: 'canned',
  textScale: 1,
};

// The panel and the app's iframe share session storage.
export const SIMULATION_STORAGE_KEY = 'simulation';

export function getSimulation(): Simulation {
  const json = sessionStorage.getItem(SIMULATION_STORAGE_KEY) ?? '{}';
  return { ...DEFAULT_SIMULATION, ...JSON.parse(json) };
}

export function updateSimulation(changes: Partial<Simulation>): void {
  sessionStorage.setItem(
    SIMULATION_STORAGE_KEY,
    JSON.stringify({ ...getSimulation(), ...changes }),
  );
  // The browser sends `storage` only to the other frames.
  window.dispatchEvent(new Event('storage'));
}

export function subscribeToSimulation(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

export function assertDiskNotFull(): void {
  if (getSimulation().isDiskFull) {
    throw new Error('ENOSPC: simulation.isDiskFull is true');
  }
}
