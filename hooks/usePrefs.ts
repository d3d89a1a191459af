import { useMemo } from "react";
import type { DisplayUnits, Prefs } from "@/domain/model";
import { useServices } from "./useServices";
import { useStoreState, useStoreValue } from "./useStoreValue";

export function usePrefs(): Prefs {
  return useStoreState(useServices().prefs.store);
}

export function useDisplayUnits(): DisplayUnits {
  const { store } = useServices().prefs;
  const pressureUnit = useStoreValue(store, (prefs) => prefs.pressureUnit);
  const tempUnit = useStoreValue(store, (prefs) => prefs.tempUnit);
  return useMemo(() => ({ pressureUnit, tempUnit }), [pressureUnit, tempUnit]);
}
