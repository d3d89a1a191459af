import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/services/ports/system";

const RUN_ID_KEY = "development/runId";

async function clearPreviousRun(runId: string): Promise<void> {
  if ((await AsyncStorage.getItem(RUN_ID_KEY)) === runId) return;
  await AsyncStorage.clear();
  await AsyncStorage.setItem(RUN_ID_KEY, runId);
}

/** AsyncStorage that survives a reload but, like the emulators, starts empty for each `runId`. */
export function createRunStorage(runId: string): KeyValueStorage {
  const ready = clearPreviousRun(runId);
  return {
    getAllKeys: () => ready.then(() => AsyncStorage.getAllKeys()),
    multiGet: (keys) => ready.then(() => AsyncStorage.multiGet(keys)),
    multiSet: (entries) => ready.then(() => AsyncStorage.multiSet(entries)),
    multiRemove: (keys) => ready.then(() => AsyncStorage.multiRemove(keys)),
  };
}
