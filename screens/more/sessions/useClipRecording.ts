import { useRef, useState } from 'react';
import { ClipRecorder } from '../../../audio/ClipRecorder';
import { clamp, computeRms } from '../../../audio/statistics';
import { useMicrophone } from '../../../contexts/useMicrophone';
import type { AttachmentSource } from '../../../services/sessionWrites';

const METER_RANGE_DB = 60;
const METER_INTERVAL_S = 0.08;
const INITIAL_METER = { durationS: 0, level: 0 };

function computeLevel(samples: Float32Array): number {
  const levelDb = 20 * Math.log10(computeRms(samples));
  return clamp(1 + levelDb / METER_RANGE_DB, 0, 1);
}

interface ClipRecordingOptions {
  isRecording: boolean;
  /** Called once per recording, whatever ends it. `clip` is null if no sample arrived. */
  onFinish(clip: AttachmentSource | null): void;
}

export function useClipRecording({
  isRecording,
  onFinish,
}: ClipRecordingOptions) {
  const recorderRef = useRef<ClipRecorder | null>(null);
  const [meter, setMeter] = useState(INITIAL_METER);

  function finishRecording() {
    const recorder = recorderRef.current;
    if (recorder) {
      recorderRef.current = null;
      setMeter(INITIAL_METER);
      const { durationS } = recorder;
      onFinish(
        durationS > 0
          ? { kind: 'audio', wav: recorder.encodeWav(), durationS }
          : null,
      );
    }
  }

  function recordBlock(samples: Float32Array) {
    const recorder = recorderRef.current;
    if (!recorder) {
      return;
    }
    recorder.push(samples);
    const { durationS } = recorder;
    const level = computeLevel(samples);
    setMeter(previous =>
      durationS - previous.durationS < METER_INTERVAL_S
        ? previous
        : { durationS, level },
    );
    if (recorder.isFull) {
      finishRecording();
    }
  }

  const microphone = useMicrophone({
    isEnabled: isRecording,
    // The measurement profile has no input gain, which makes clips too quiet.
    profile: 'playAlong',
    onStream({ sampleRate }) {
      recorderRef.current = new ClipRecorder(sampleRate);
      return recordBlock;
    },
    onStreamEnd: finishRecording,
  });

  return { microphone, ...meter };
}
