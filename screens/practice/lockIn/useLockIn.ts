import { useState } from 'react';
import type { TakeSettings } from '../../../audio/lockIn/takePlan';
import { useMetronome } from '../../../contexts/audio';
import { useSaveLockInSession } from '../../../contexts/queries/lockInSessions';
import { useServices } from '../../../contexts/services';
import { useMicrophone } from '../../../contexts/useMicrophone';
import type { LockInState } from '../../../services/audio/lockInState';
import { LockInTrainer } from '../../../services/audio/LockInTrainer';

const READY_STATE: LockInState = { phase: 'idle', reason: 'ready' };

/** A calibration ends with its stream, so its confirmation must not outlast that. */
function clearCalibratedState(state: LockInState): LockInState {
  return state.phase === 'idle' && state.reason === 'calibrated'
    ? READY_STATE
    : state;
}

/** Connects a LockInTrainer to the microphone, and saves each scored take. */
export function useLockIn() {
  const { audioOutput } = useServices();
  const metronome = useMetronome();
  const { mutate: saveSession, error: saveError } = useSaveLockInSession();
  const [state, setState] = useState(READY_STATE);
  const [trainer] = useState(
    () => new LockInTrainer(audioOutput, setState, saveSession),
  );
  const microphone = useMicrophone({
    isEnabled: true,
    profile: 'playAlong',
    onStream: trainer.attachCapture,
    onStreamEnd() {
      trainer.detachCapture();
      setState(clearCalibratedState);
    },
  });

  return {
    state,
    microphone,
    saveError,
    saveSession,
    startTake(settings: TakeSettings) {
      metronome.stop();
      trainer.startTake(settings);
    },
    startCalibration() {
      metronome.stop();
      trainer.startCalibration();
    },
    stop: trainer.stop,
  };
}

export type LockIn = ReturnType<typeof useLockIn>;
