import { useState } from 'react';
import { ChordDetector } from '../../../audio/chord/chordDetector';
import type { ChordReading } from '../../../audio/chord/chordReading';
import { useSettings } from '../../../contexts/settings';
import { useMicrophone } from '../../../contexts/useMicrophone';
import {
  updateRecentChords,
  type RecentChord,
} from '../../../model/recentChords';

/** The last reading stays until another replaces it, so it can be read after the strings stop. */
export function useChordId() {
  const { a4Hz } = useSettings();
  const [isEnabled, setIsEnabled] = useState(false);
  const [reading, setReading] = useState<ChordReading | null>(null);
  const [recentChords, setRecentChords] = useState<RecentChord[]>([]);

  const microphone = useMicrophone({
    isEnabled,
    onStream({ sampleRate }) {
      const detector = new ChordDetector(sampleRate, a4Hz);
      return block => {
        for (const update of detector.push(block)) {
          setReading(update.reading);
          setRecentChords(chords => updateRecentChords(chords, update));
        }
      };
    },
  });

  return {
    microphone,
    reading,
    recentChords,
    toggleListening: () => setIsEnabled(wasEnabled => !wasEnabled),
    selectRecentChord: (chord: RecentChord) => setReading(chord),
    clearRecentChords: () => setRecentChords([]),
  };
}
