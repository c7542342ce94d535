import { useRef } from 'react';
import { Button } from '../../../controls/Button';
import { appendTap, computeTapBpm } from '../../../model/tapTempo';

export function TapButton({ onTempo }: { onTempo(bpm: number): void }) {
  const tapTimesRef = useRef<readonly number[]>([]);
  const pressInTimeRef = useRef<number | null>(null);

  function recordPressInTime() {
    pressInTimeRef.current = Date.now();
  }

  function recordTap() {
    // The beat is where the finger lands, but a screen reader sends only `onPress`.
    const timeMs = pressInTimeRef.current ?? Date.now();
    pressInTimeRef.current = null;
    tapTimesRef.current = appendTap(tapTimesRef.current, timeMs);
    const bpm = computeTapBpm(tapTimesRef.current);
    if (bpm !== null) {
      onTempo(bpm);
    }
  }

  return (
    <Button
      icon="gesture-tap"
      label="Tap"
      onPressIn={recordPressInTime}
      onPress={recordTap}
    />
  );
}
