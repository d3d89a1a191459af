import { createStore, type StoreApi } from "zustand/vanilla";
import type { UserContext } from "@/services/createCoreServices";
import type { Timer } from "@/services/runtime/Scheduler";
import type { Checkpoint } from "@/services/storage/storageSchema";

const HEARTBEAT_INTERVAL_MS = 60_000;
const OUTAGE_THRESHOLD_MS = 2 * 60_000;
const WATCHDOG_DELAY_MS = 5 * 60_000;
const WATCHDOG_NOTIFICATION_ID = "monitoring-watchdog";

export type HeartbeatState = Pick<Checkpoint, "heartbeatAt" | "outageMs">;

/**
 * Detects that the system suspended or killed the app. Each heartbeat postpones a scheduled
 * notification, and a gap between two heartbeats becomes `outageMs`.
 */
export class Heartbeat {
  readonly store: StoreApi<HeartbeatState>;
  private readonly timer: Timer;

  constructor(
    private readonly context: UserContext,
    { heartbeatAt, outageMs }: HeartbeatState,
  ) {
    this.store = createStore(() => ({ heartbeatAt, outageMs }));
    this.timer = context.scope.createTimer(() => {
      this.recordHeartbeat();
      // No event reports that location services were switched off.
      void context.permissions.refreshReport();
    });
  }

  start(): void {
    this.recordHeartbeat();
  }

  stop(): void {
    this.timer.cancel();
    this.context.adapters.notifier.cancelNotification(WATCHDOG_NOTIFICATION_ID);
    this.store.setState({ heartbeatAt: null, outageMs: null });
  }

  dismissOutage(): void {
    this.store.setState({ outageMs: null });
  }

  private recordHeartbeat(): void {
    const now = this.context.scheduler.getTime();
    const { heartbeatAt, outageMs } = this.store.getState();
    const gapMs = now - (heartbeatAt ?? now);
    this.timer.start(HEARTBEAT_INTERVAL_MS);
    this.store.setState({
      heartbeatAt: now,
      outageMs: gapMs > OUTAGE_THRESHOLD_MS ? (outageMs ?? 0) + gapMs : outageMs,
    });
    this.context.adapters.notifier.notify(
      "Monitoring stopped",
      "Your tires are not being watched. Open Haulgauge to start again.",
      { id: WATCHDOG_NOTIFICATION_ID, delayMs: WATCHDOG_DELAY_MS },
    );
  }
}
