import { useMemo, useState } from 'react';
import { PluckSampler } from '../../../audio/pluckSampler';
import { useSettings } from '../../../contexts/settings';
import { useMicrophone } from '../../../contexts/useMicrophone';
import { useSelection } from '../../../contexts/useSelection';
import {
  advanceString,
  applyPluck,
  createCoachState,
  hasResults,
  selectString,
} from '../../../model/intonationCoach';

export function useIntonationCoach() {
  const { a4Hz } = useSettings();
  const { instrument, instruments, tuning } = useSelection();
  const instrumentId = instrument?.id;
  const setup = useMemo(
    () => ({ instrumentId, tuning, a4Hz }),
    [instrumentId, tuning, a4Hz],
  );
  const [state, setState] = useState(() => createCoachState(setup));
  // A check with results keeps its setup, even if the selection changes on another tab.
  if (state.setup !== setup && !hasResults(state)) {
    setState(createCoachState(setup));
  }

  const microphone = useMicrophone({
    isEnabled: state.pendingIndexes.length > 0,
    onStream({ sampleRate }) {
      const sampler = new PluckSampler(sampleRate);
      return block => {
        const sample = sampler.push(block);
        if (sample) {
          setState(current => applyPluck(current, sample));
        }
      };
    },
  });

  return {
    state,
    microphone,
    instrument:
      instruments.find(({ id }) => id === state.setup.instrumentId) ??
      instrument,
    skipString: () => setState(advanceString),
    selectString: (stringIndex: number) =>
      setState(current => selectString(current, stringIndex)),
    restart: () => setState(createCoachState(setup)),
  };
}
