import { useEffect, useRef, useSyncExternalStore } from 'react';
import type { Metronome } from '../services/audio/Metronome';
import { useUpdateSettings } from './settings';

const SAVE_DEBOUNCE_MS = 500;

/** Stores the metronome's settings for the next launch. */
export function useMetronomePersistence(metronome: Metronome): void {
  const updateSettings = useUpdateSettings();
  const settings = useSyncExternalStore(
    metronome.subscribe,
    () => metronome.getState().settings,
  );
  const initialSettingsRef = useRef(settings);

  useEffect(() => {
    if (settings === initialSettingsRef.current) {
      return;
    }
    const timer = setTimeout(
      () => updateSettings({ metronome: settings }),
      SAVE_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [settings, updateSettings]);
}
