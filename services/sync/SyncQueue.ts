import { createStore } from "zustand/vanilla";
import type { UserContext } from "@/services/createCoreServices";
import { getErrorCode, type BackendErrorCode } from "@/services/ports/backendError";
import type { Unsubscribe } from "@/services/ports/subscription";
import { Backoff } from "@/services/runtime/Backoff";
import { Emitter } from "@/services/runtime/Emitter";
import { getDriverStorage, type SyncOperation } from "@/services/storage/storageSchema";
import { getRecordId, QueueStorage } from "./QueueStorage";

const SEND_TIMEOUT_MS = 30_000;
const MAX_RESTORE_ATTEMPT_COUNT = 3;

interface SyncQueueState {
  isRestored: boolean;
  /** The operations that the server has not confirmed, oldest first. */
  operations: readonly SyncOperation[];
  /** True from a failed attempt until the next answer from the server. */
  isRetrying: boolean;
}

export interface SyncResult {
  operation: SyncOperation;
  /** Null if the server accepted `operation`. */
  errorCode: BackendErrorCode | null;
}

/** Sends one driver's writes to the server in order, across outages, sign-outs and restarts. */
export class SyncQueue {
  readonly store = createStore<SyncQueueState>(() => ({
    isRestored: false,
    operations: [],
    isRetrying: false,
  }));
  /** Emits before the operation leaves the queue, so that a listener can replace it at its index. */
  readonly results = new Emitter<SyncResult>();
  private readonly storage: QueueStorage;
  private readonly backoff: Backoff;
  private isFlushing = false;
  private restoreAttemptCount = 0;

  constructor(
    private readonly context: UserContext,
    private readonly sendOperation: (operation: SyncOperation) => Promise<void>,
  ) {
    const { scope, device, session, localStore, user } = context;
    this.storage = new QueueStorage(localStore, getDriverStorage(user).queue);
    this.backoff = new Backoff(scope.createTimer(() => void this.flushQueue()));
    scope.addCleanup(device.subscribe(() => this.resumeSync()));
    scope.addCleanup(session.store.subscribe(() => this.resumeSync()));
  }

  enqueueOperation(operation: SyncOperation): void {
    this.storage.putOperation(operation);
    this.store.setState({ operations: this.storage.listOperations() });
    if (!this.backoff.isRetryPending()) void this.flushQueue();
  }

  /** Loads the stored queue if necessary and sends it, without waiting for a pending retry. */
  resumeSync(): void {
    this.backoff.reset();
    void this.flushQueue();
  }

  /**
   * Calls `sendRequest` once every queued operation has reached the server. Rejects with
   * "unavailable" unless both finish within the request timeout.
   */
  async sendAfterQueue(sendRequest: () => Promise<void>): Promise<void> {
    let unsubscribe: Unsubscribe | undefined;
    const idlePromise = new Promise<void>((resolve) => {
      if (this.isIdle()) return resolve();
      unsubscribe = this.store.subscribe(() => {
        if (this.isIdle()) resolve();
      });
      this.resumeSync();
    });
    try {
      await this.context.scheduler.applyTimeout(idlePromise.then(sendRequest));
    } finally {
      unsubscribe?.();
    }
  }

  private isIdle(): boolean {
    const { isRestored, operations } = this.store.getState();
    return isRestored && operations.length === 0 && this.canSend();
  }

  private canSend(): boolean {
    const { scope, device, session } = this.context;
    return scope.isActive() && device.getState().isOnline && session.isAuthConfirmed();
  }

  private async flushQueue(): Promise<void> {
    if (this.isFlushing) return;
    this.isFlushing = true;
    try {
      if (!this.store.getState().isRestored) await this.restoreQueue();
      while (this.canSend()) {
        const [operation] = this.store.getState().operations;
        if (!operation) break;
        this.completeOperation({ operation, errorCode: await this.attemptOperation(operation) });
      }
    } catch (error) {
      this.context.logger.logError("Sync attempt failed and will be retried", error);
      this.backoff.scheduleRetry();
    }
    this.isFlushing = false;
    this.store.setState({ isRetrying: this.backoff.isRetryPending() });
  }

  private async restoreQueue(): Promise<void> {
    this.restoreAttemptCount += 1;
    try {
      await this.storage.restoreOperations();
    } catch (error) {
      if (this.restoreAttemptCount < MAX_RESTORE_ATTEMPT_COUNT) throw error;
      // New records, changed limits and the recovery of the coupling all wait for `isRestored`.
      this.context.logger.logError("The stored queue is unreadable and was skipped", error);
      this.storage.skipStoredOperations(this.context.scheduler.getTime());
    }
    this.store.setState({ isRestored: true, operations: this.storage.listOperations() });
  }

  /** Resolves to null on success or to the code of a refusal. Rejects if a retry is needed. */
  private async attemptOperation(operation: SyncOperation): Promise<BackendErrorCode | null> {
    const { scheduler, session, logger, user } = this.context;
    try {
      await scheduler.applyTimeout(this.sendOperation(operation), SEND_TIMEOUT_MS);
      return null;
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === "unavailable") throw error;
      // A disabled or signed-out account is denied every write; its records must stay queued.
      if (errorCode === "permissionDenied") await session.refreshProfile(user.id);
      if (!this.canSend()) throw error;
      logger.logError(`The server refused record ${getRecordId(operation)}`, error);
      return errorCode;
    }
  }

  private completeOperation(result: SyncResult): void {
    // After sign-out nothing handles the result, so the next session repeats the operation.
    if (!this.context.scope.isActive()) return;
    this.backoff.reset();
    this.results.emit(result);
    this.storage.removeOperation(result.operation);
    this.store.setState({ operations: this.storage.listOperations(), isRetrying: false });
  }
}
