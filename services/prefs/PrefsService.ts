import { createStore } from "zustand/vanilla";
import type { Prefs } from "@/domain/model";
import type { LocalStore } from "@/services/storage/LocalStore";
import { PREFS_ITEM } from "@/services/storage/storageSchema";

const DEFAULT_PREFS: Prefs = {
  pressureUnit: "psi",
  tempUnit: "F",
  voiceOn: true,
  volume: 1,
  dongleId: null,
  dongleName: null,
  isBackgroundLocationSkipped: false,
};

/** The settings of this phone, shared by everyone who signs in on it. */
export class PrefsService {
  readonly store = createStore<Prefs>(() => DEFAULT_PREFS);

  constructor(private readonly localStore: LocalStore) {}

  async restorePrefs(): Promise<void> {
    const storedPrefs = await this.localStore.readItem(PREFS_ITEM);
    if (storedPrefs) this.store.setState(storedPrefs);
  }

  updatePrefs(changes: Partial<Prefs>): void {
    this.store.setState(changes);
    this.localStore.writeItem(PREFS_ITEM, this.store.getState());
  }
}
