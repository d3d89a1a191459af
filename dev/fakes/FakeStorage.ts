import type { KeyValueStorage } from "@/services/ports/system";
import type { PhoneEnvironment } from "./phoneEnvironment";

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** The number of keys written or removed. */
  writeCount = 0;

  constructor(private readonly environment: PhoneEnvironment) {}

  getAllKeys(): Promise<string[]> {
    return this.runOperation(() => [...this.items.keys()]);
  }

  multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return this.runOperation(() => keys.map((key) => [key, this.items.get(key) ?? null]));
  }

  multiSet(entries: [string, string][]): Promise<void> {
    if (this.environment.store.getState().storageFault === "full") {
      return Promise.reject(new Error("database or disk is full"));
    }
    return this.runWrite(entries, ([key, value]) => this.items.set(key, value));
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    return this.runWrite(keys, (key) => this.items.delete(key));
  }

  private runOperation<Result>(accessItems: () => Result): Promise<Result> {
    const { store, process } = this.environment;
    if (store.getState().storageFault === "unreadable") {
      return Promise.reject(new Error("database disk image is malformed"));
    }
    return process.bindPromise(Promise.resolve(accessItems()));
  }

  private runWrite<Change>(
    changes: readonly Change[],
    applyChange: (change: Change) => void,
  ): Promise<void> {
    return this.runOperation(() => {
      changes.forEach(applyChange);
      this.writeCount += changes.length;
    });
  }
}
