import { useTunings } from '../../../contexts/queries/tunings';
import { useSelection } from '../../../contexts/useSelection';
import type { Tuning } from '../../../model/tuning';

/** The linked instrument's default tuning, or the current tuning if there is no link. */
export function useSessionTuning(instrumentId: string | null): Tuning {
  const { instruments, tuning: currentTuning } = useSelection();
  const { data: tunings } = useTunings();
  const instrument = instruments.find(({ id }) => id === instrumentId);
  return (
    tunings?.find(({ id }) => id === instrument?.tuningId) ?? currentTuning
  );
}
