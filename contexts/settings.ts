import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import type { Settings } from '../model/settings';
import { loadSettings, saveSettings } from '../services/settingsStorage';
import { useServices } from './services';
import { showWriteErrorToast } from './toast';
import { useRequiredContext } from './useRequiredContext';

const SETTINGS_KEY = ['settings'];

export const SettingsContext = createContext<Settings | null>(null);

export function useSettingsQuery(isEnabled: boolean) {
  const { keyValueStore } = useServices();
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => loadSettings(keyValueStore),
    enabled: isEnabled,
  });
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

/** The returned function applies changes at once, and reverts them if the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (changes: Partial<Settings>) =>
      saveSettings(keyValueStore, changes),
    // A shared scope runs the writes in order.
    scope: { id: 'settings' },
    onMutate(changes) {
      queryClient.setQueryData<Settings>(
        SETTINGS_KEY,
        current => current && { ...current, ...changes },
      );
    },
    onError(error) {
      showWriteErrorToast(error);
      return queryClient.invalidateQueries({ queryKey: SETTINGS_KEY });
    },
  });
  return mutate;
}
