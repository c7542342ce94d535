import { useCallback, useEffect, useRef, useState } from 'react';
import type { Playback, Sound } from '../services/AudioOutput';
import { useServices } from './services';
import { showErrorToast } from './toast';
import { useIsScreenActive } from './useIsScreenActive';

/** Plays one sound at a time, and stops when the screen or the app is left. */
export function usePlayback() {
  const { audioOutput } = useServices();
  const isScreenActive = useIsScreenActive();
  const [isPlaying, setIsPlaying] = useState(false);
  const playbackRef = useRef<Playback | null>(null);
  // Incremented by `stop`, to detect a stop while a sound is still loading.
  const generationRef = useRef(0);

  const stop = useCallback(() => {
    generationRef.current++;
    playbackRef.current?.stop();
    playbackRef.current = null;
    setIsPlaying(false);
  }, []);

  /** Replaces the current sound. A failure shows a toast and does not reject. */
  const play = useCallback(
    async (sound: Sound) => {
      stop();
      const generation = generationRef.current;
      const isCurrent = () => generation === generationRef.current;
      setIsPlaying(true);
      try {
        const playback = await audioOutput.play(sound, () => {
          if (isCurrent()) {
            stop();
          }
        });
        if (isCurrent()) {
          playbackRef.current = playback;
        } else {
          playback.stop();
        }
      } catch (error) {
        if (isCurrent()) {
          stop();
          showErrorToast(error, 'That sound couldn’t be played. Try again.');
        }
      }
    },
    [audioOutput, stop],
  );

  useEffect(() => (isScreenActive ? stop : undefined), [isScreenActive, stop]);

  const getPositionS = useCallback(
    () => playbackRef.current?.getPositionS() ?? 0,
    [],
  );

  return { play, stop, isPlaying, getPositionS };
}
