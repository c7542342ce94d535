import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { Metronome, type MetronomeState } from '../services/audio/Metronome';
import {
  createMicrophone,
  type Microphone,
} from '../services/audio/microphone';
import { useServices } from './services';
import { useSettings } from './settings';
import { useMetronomePersistence } from './useMetronomePersistence';
import { useRequiredContext } from './useRequiredContext';

const MicrophoneContext = createContext<Microphone | null>(null);
const MetronomeContext = createContext<Metronome | null>(null);

/** Holds the audio objects that all screens share. */
export function AudioProvider({ children }: { children: ReactNode }) {
  const { audioSource, audioOutput } = useServices();
  const settings = useSettings();
  const [microphone] = useState(() => createMicrophone(audioSource));
  const [metronome] = useState(
    () => new Metronome(audioOutput, settings.metronome),
  );
  useMetronomePersistence(metronome);
  useEffect(() => () => metronome.stop(), [metronome]);
  return (
    <MicrophoneContext value={microphone}>
      <MetronomeContext value={metronome}>{children}</MetronomeContext>
    </MicrophoneContext>
  );
}

/** Screens capture through `useMicrophone`, which adds permission and focus handling. */
export function useSharedMicrophone(): Microphone {
  return useRequiredContext(MicrophoneContext, 'MicrophoneContext');
}

export function useMetronome(): Metronome {
  return useRequiredContext(MetronomeContext, 'MetronomeContext');
}

/** Renders the caller again on every beat. */
export function useMetronomeState(): MetronomeState {
  const { subscribe, getState } = useMetronome();
  return useSyncExternalStore(subscribe, getState);
}
