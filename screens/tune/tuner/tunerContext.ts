import { createContext, useEffect, useSyncExternalStore } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useRequiredContext } from '../../../contexts/useRequiredContext';
import type { TunerState } from '../../../model/tuner/tunerState';
import type { TunerStore } from '../../../model/tuner/TunerStore';

type Selector<Value> = (state: TunerState) => Value;

export const TunerContext = createContext<TunerStore | null>(null);

export function useTuner(): TunerStore {
  return useRequiredContext(TunerContext, 'TunerContext');
}

/** Renders again only when the selected value changes. `selector` must not create objects. */
export function useTunerValue<Value>(selector: Selector<Value>): Value {
  const store = useTuner();
  return useSyncExternalStore(store.subscribe, () =>
    selector(store.getState()),
  );
}

/** Sends the selected value to the UI thread without rendering. `selector` must be stable. */
export function useTunerSharedValue<Value>(
  selector: Selector<Value>,
): SharedValue<Value> {
  const store = useTuner();
  const sharedValue = useSharedValue(selector(store.getState()));
  useEffect(() => {
    const updateValue = () => sharedValue.set(selector(store.getState()));
    updateValue();
    return store.subscribe(updateValue);
  }, [store, selector, sharedValue]);
  return sharedValue;
}
