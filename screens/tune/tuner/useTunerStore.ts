import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useSettings } from '../../../contexts/settings';
import { useSelection } from '../../../contexts/useSelection';
import { createStringTargets } from '../../../model/tuner/stringTargets';
import { TunerStore } from '../../../model/tuner/TunerStore';

/** Creates a store that follows the selected instrument, its tuning and the settings. */
export function useTunerStore(): TunerStore {
  const { a4Hz, capoFret, accidentals } = useSettings();
  const { instrument, tuning } = useSelection();
  const { notes, shortString } = tuning;
  const config = useMemo(
    () => ({
      targets: createStringTargets(
        { notes, shortString },
        { a4Hz, capoFret, accidentals },
      ),
      a4Hz,
    }),
    [notes, shortString, a4Hz, capoFret, accidentals],
  );
  const [store] = useState(() => new TunerStore(config));
  useLayoutEffect(() => store.reset(config), [store, config]);

  // Leaving an instrument clears its measurements. Creating the first instrument keeps them.
  const instrumentId = instrument?.id;
  useEffect(
    () => (instrumentId ? () => store.reset() : undefined),
    [store, instrumentId],
  );

  return store;
}
