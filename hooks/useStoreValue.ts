import { useCallback, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand/vanilla";
import { useServices } from "./useServices";

/**
 * Subscribes to one value of a service's `store`. `selectValue` must return a primitive or an
 * existing object. Changes in the background cause no render until the app returns.
 */
export function useStoreValue<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Value {
  const { device } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const notifyInForeground = (): void => {
        if (device.getState().isForeground) onChange();
      };
      const unsubscribeFromStore = store.subscribe(notifyInForeground);
      const unsubscribeFromDevice = device.subscribe(notifyInForeground);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromDevice();
      };
    },
    [device, store],
  );
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}

/** Subscribes to the whole state of `store`. */
export function useStoreState<State>(store: StoreApi<State>): State {
  return useStoreValue(store, (state) => state);
}
