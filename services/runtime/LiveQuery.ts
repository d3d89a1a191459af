import { createStore } from "zustand/vanilla";
import type { CoreServices } from "@/services/createCoreServices";
import { getErrorCode, type BackendErrorCode } from "@/services/ports/backendError";
import type { Observer, Unsubscribe } from "@/services/ports/subscription";
import type { Timer } from "./Scheduler";
import { watchWithRetry } from "./watchWithRetry";

const RESPONSE_TIMEOUT_MS = 15_000;

export interface LiveQueryState<Value> {
  /** The latest result; undefined until the server has answered. It is kept after a failure. */
  value: Value | undefined;
  /** True from `refreshQuery` until the next answer or failure. */
  isRefreshing: boolean;
  /** Why the latest attempt failed; "unavailable" while offline. The query keeps retrying. */
  errorCode: BackendErrorCode | null;
}

interface LiveQueryOptions<Value> {
  /** Identifies the query in the log. */
  name: string;
  subscribe: (observer: Observer<Value>) => Unsubscribe;
  /** Runs before a result is published. A rejection counts as a failure of the query. */
  processValue?: (value: Value) => Promise<void>;
}

/** A backend query with its loading state. It listens only in the foreground, once Auth is ready. */
export class LiveQuery<Value> {
  readonly store = createStore<LiveQueryState<Value>>(() => ({
    value: undefined,
    isRefreshing: false,
    errorCode: null,
  }));
  private readonly responseTimer: Timer;
  private stopWatcher: Unsubscribe | null = null;
  private isStarted = false;
  private isPaused = false;

  constructor(
    private readonly core: CoreServices,
    private readonly options: LiveQueryOptions<Value>,
  ) {
    this.responseTimer = core.scheduler.createTimer(() => this.reportFailure("unavailable"));
  }

  startQuery(): Unsubscribe {
    const unsubscribeFromDevice = this.core.device.subscribe(() => this.restartWatcher());
    const unsubscribeFromSession = this.core.session.store.subscribe((session, previous) => {
      if (session.authStatus !== previous.authStatus) this.restartWatcher();
    });
    this.isStarted = true;
    this.restartWatcher();
    return () => {
      unsubscribeFromDevice();
      unsubscribeFromSession();
      this.isStarted = false;
      this.restartWatcher();
    };
  }

  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.restartWatcher();
  }

  refreshQuery(): void {
    this.store.setState({ isRefreshing: true });
    this.restartWatcher();
  }

  private restartWatcher(): void {
    const { isForeground, isOnline } = this.core.device.getState();
    this.stopWatcher?.();
    this.responseTimer.cancel();
    if (!this.isStarted || this.isPaused || !isForeground) return;
    if (!isOnline) return this.reportFailure("unavailable");

    this.store.setState({ errorCode: null });
    this.responseTimer.start(RESPONSE_TIMEOUT_MS);
    if (!this.core.session.isAuthConfirmed()) return;
    this.stopWatcher = watchWithRetry(this.core, {
      name: this.options.name,
      subscribe: this.options.subscribe,
      onValue: (value) => this.publishValue(value),
      onError: (error) => this.reportFailure(getErrorCode(error)),
    });
  }

  private async publishValue(value: Value): Promise<void> {
    this.responseTimer.cancel();
    await this.options.processValue?.(value);
    this.store.setState({ value, isRefreshing: false, errorCode: null });
  }

  private reportFailure(errorCode: BackendErrorCode): void {
    this.responseTimer.cancel();
    this.store.setState({ isRefreshing: false, errorCode });
  }
}
