import type { z } from "zod";
import { createStore } from "zustand/vanilla";
import { splitIntoChunks } from "@/domain/splitIntoChunks";
import type { KeyValueStorage, Logger } from "@/services/ports/system";
import { Backoff } from "@/services/runtime/Backoff";
import type { Scheduler } from "@/services/runtime/Scheduler";

/** Parsing a page at a time lets packets be handled while a large fleet loads. */
const READ_PAGE_SIZE = 100;

export interface StoredItem<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

export interface StoredCollection<Value> {
  keyPrefix: string;
  schema: z.ZodType<Value>;
}

export function getCollectionItem<Value>(
  collection: StoredCollection<Value>,
  id: string,
): StoredItem<Value> {
  return { key: collection.keyPrefix + id, schema: collection.schema };
}

/**
 * Validated JSON on top of the phone's storage. Writes return at once: those of one task are
 * stored in one batch, and a failed batch stays in memory until a retry succeeds.
 */
export class LocalStore {
  readonly store = createStore(() => ({ hasWriteError: false }));
  /** JSON by key; null marks a removal. */
  private readonly unsavedChanges = new Map<string, string | null>();
  private readonly backoff: Backoff;
  private isFlushing = false;

  constructor(
    private readonly storage: KeyValueStorage,
    scheduler: Scheduler,
    private readonly logger: Logger,
  ) {
    this.backoff = new Backoff(scheduler.createTimer(() => this.scheduleFlush()));
  }

  /** Resolves to null if `item` is absent, invalid or unreadable. */
  async readItem<Value>(item: StoredItem<Value>): Promise<Value | null> {
    try {
      const [value] = await this.readValues([item.key], item.schema);
      return value ?? null;
    } catch (error) {
      this.logger.logError(`Reading storage key "${item.key}" failed`, error);
      return null;
    }
  }

  /** Resolves to the valid items of `collection`. Rejects if the storage is unreadable. */
  async readCollection<Value>(collection: StoredCollection<Value>): Promise<Value[]> {
    const allKeys = new Set([...this.unsavedChanges.keys(), ...(await this.storage.getAllKeys())]);
    const keys = [...allKeys].filter((key) => key.startsWith(collection.keyPrefix));
    const values: Value[] = [];
    for (const pageKeys of splitIntoChunks(keys, READ_PAGE_SIZE)) {
      values.push(...(await this.readValues(pageKeys, collection.schema)));
    }
    return values;
  }

  writeItem<Value>(item: StoredItem<Value>, value: Value): void {
    this.unsavedChanges.set(item.key, JSON.stringify(value));
    this.scheduleFlush();
  }

  removeItem(item: StoredItem<unknown>): void {
    this.unsavedChanges.set(item.key, null);
    this.scheduleFlush();
  }

  private async readValues<Value>(keys: string[], schema: z.ZodType<Value>): Promise<Value[]> {
    // Copied first, because a flush can finish while the read is in progress.
    const unsavedChanges = new Map(this.unsavedChanges);
    const entries = await this.storage.multiGet(keys);
    return entries.flatMap(([key, storedJson]) => {
      const json = unsavedChanges.has(key) ? unsavedChanges.get(key) : storedJson;
      if (!json) return [];
      try {
        return [schema.parse(JSON.parse(json))];
      } catch (error) {
        this.logger.logError(`Storage key "${key}" holds an invalid value`, error);
        return [];
      }
    });
  }

  private scheduleFlush(): void {
    if (this.isFlushing) return;
    this.isFlushing = true;
    void Promise.resolve().then(() => this.flushChanges());
  }

  private async flushChanges(): Promise<void> {
    try {
      while (this.unsavedChanges.size > 0) await this.saveBatch([...this.unsavedChanges]);
      this.backoff.reset();
    } catch (error) {
      this.logger.logError(`Writing ${this.unsavedChanges.size} storage keys failed`, error);
      this.backoff.scheduleRetry();
    }
    this.isFlushing = false;
    this.store.setState({ hasWriteError: this.backoff.isRetryPending() });
  }

  private async saveBatch(changes: [string, string | null][]): Promise<void> {
    const entries = changes.filter((change): change is [string, string] => change[1] !== null);
    const removedKeys = changes.filter(([, json]) => json === null).map(([key]) => key);
    try {
      if (entries.length > 0) await this.storage.multiSet(entries);
    } finally {
      // Full storage still accepts removals, which free space and make a sign-out permanent.
      if (removedKeys.length > 0) await this.storage.multiRemove(removedKeys);
    }
    for (const [key, json] of changes) {
      if (this.unsavedChanges.get(key) === json) this.unsavedChanges.delete(key);
    }
  }
}
