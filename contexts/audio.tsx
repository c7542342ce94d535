import { createContext, useEffect, useState, type ReactNode } from 'react';
import { Metronome } from '../services/audio/Metronome';
import {
  createMicrophone,
  type Microphone,
} from '../services/audio/microphone';
import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

const MicrophoneContext = createContext<Microphone | null>(null);
const MetronomeContext = createContext<Metronome | null>(null);

/** Holds the audio objects that all screens share. */
export function AudioProvider({ children }: { children: ReactNode }) {
  const { audioSource, audioOutput } = useServices();
  const [microphone] = useState(() => createMicrophone(audioSource));
  const [metronome] = useState(() => new Metronome(audioOutput));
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
