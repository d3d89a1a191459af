import {
  getCollectionItem,
  type LocalStore,
  type StoredCollection,
} from "@/services/storage/LocalStore";
import type { QueueEntry, SyncOperation } from "@/services/storage/storageSchema";

/** Operations with the same record ID replace each other in the queue. */
export function getRecordId(operation: SyncOperation): string {
  switch (operation.type) {
    case "saveAlarm":
      return `alarm-${operation.alarm.id}`;
    case "saveRotation":
      return `rotation-${operation.rotation.id}`;
    case "openCoupling":
    case "saveRejectedCoupling":
      return `coupling-${operation.coupling.id}`;
    case "endCoupling":
      return `uncoupling-${operation.coupling.id}`;
  }
}

/** An ordered list of operations, stored under one key each. */
export class QueueStorage {
  /** Entries by record ID, in queue order. */
  private readonly entries = new Map<string, QueueEntry>();
  private nextSequence = 0;
  private isRestored = false;

  constructor(
    private readonly localStore: LocalStore,
    private readonly collection: StoredCollection<QueueEntry>,
  ) {}

  /** Loads the stored operations and appends the ones that were added in the meantime. */
  async restoreOperations(): Promise<void> {
    const storedEntries = await this.localStore.readCollection(this.collection);
    storedEntries.sort((first, second) => first.sequence - second.sequence);
    this.prependEntries(storedEntries, (storedEntries.at(-1)?.sequence ?? -1) + 1);
  }

  /**
   * Continues without the stored operations, which stay in storage for the next launch.
   * `nextSequence` must exceed their sequence numbers.
   */
  skipStoredOperations(nextSequence: number): void {
    this.prependEntries([], nextSequence);
  }

  listOperations(): SyncOperation[] {
    return Array.from(this.entries.values(), (entry) => entry.operation);
  }

  /** Appends `operation`, or replaces the one with the same record ID at its index. */
  putOperation(operation: SyncOperation): void {
    const recordId = getRecordId(operation);
    const entry = {
      sequence: this.entries.get(recordId)?.sequence ?? this.nextSequence++,
      operation,
    };
    this.entries.set(recordId, entry);
    if (!this.isRestored) return;
    this.localStore.writeItem(getCollectionItem(this.collection, recordId), entry);
  }

  /** Removes `operation`, unless a newer revision has replaced it. */
  removeOperation(operation: SyncOperation): void {
    const recordId = getRecordId(operation);
    if (this.entries.get(recordId)?.operation !== operation) return;
    this.entries.delete(recordId);
    this.localStore.removeItem(getCollectionItem(this.collection, recordId));
  }

  private prependEntries(storedEntries: readonly QueueEntry[], nextSequence: number): void {
    const addedOperations = this.listOperations();
    this.entries.clear();
    for (const entry of storedEntries) this.entries.set(getRecordId(entry.operation), entry);
    this.nextSequence = nextSequence;
    this.isRestored = true;
    for (const operation of addedOperations) this.putOperation(operation);
  }
}
