import { createStore } from "zustand/vanilla";
import type { Advertisement } from "@/domain/advertisement";
import { listSensorServiceUuids } from "@/domain/decoders/decodeAdvertisement";
import type { CoreServices } from "@/services/createCoreServices";
import type { Unsubscribe } from "@/services/ports/subscription";
import { Backoff } from "@/services/runtime/Backoff";
import { Emitter } from "@/services/runtime/Emitter";
import type { Timer } from "@/services/runtime/Scheduler";

// Android rejects a sixth scan start within 30 s. The last start is reserved for the filtered scan,
// because an unfiltered one delivers nothing with the screen off.
const THROTTLE_WINDOW_MS = 31_000;
const MAX_STARTS_PER_WINDOW = { unfiltered: 4, filtered: 5 };
// Android downgrades a scan that has run for 10 minutes.
const RESTART_INTERVAL_MS = 4 * 60_000;
// In the background, iOS reports each sensor only once per scan.
const IOS_BACKGROUND_RESTART_INTERVAL_MS = 20_000;
const RECOVERY_DURATION_MS = 10_000;
const FAILING_THRESHOLD_COUNT = 3;

type ScanMode = keyof typeof MAX_STARTS_PER_WINDOW;
type Dependencies = Pick<
  CoreServices,
  "adapters" | "logger" | "scheduler" | "device" | "permissions"
>;

/** Runs the app's single Bluetooth scan for as long as it has a subscriber. */
export class ScanService {
  readonly store = createStore(() => ({ isFailing: false }));
  private readonly advertisements = new Emitter<Advertisement>();
  private readonly restartTimer: Timer;
  private readonly recoveryTimer: Timer;
  private readonly backoff: Backoff;
  private activeMode: ScanMode | null = null;
  private recentStartTimes: number[] = [];

  constructor(private readonly core: Dependencies) {
    this.restartTimer = core.scheduler.createTimer(() => this.restartScan());
    this.recoveryTimer = core.scheduler.createTimer(() => this.clearFailures());
    this.backoff = new Backoff(core.scheduler.createTimer(() => this.restartScan()));
    core.device.subscribe(() => this.updateScan());
    core.permissions.store.subscribe(() => this.updateScan());
  }

  watchAdvertisements(listener: (advertisement: Advertisement) => void): Unsubscribe {
    const unsubscribe = this.advertisements.subscribe(listener);
    this.updateScan();
    return () => {
      unsubscribe();
      this.updateScan();
    };
  }

  private getRequiredMode(): ScanMode | null {
    if (!this.advertisements.hasListeners() || !this.core.permissions.canScan()) return null;
    return this.core.device.getState().isForeground ? "unfiltered" : "filtered";
  }

  private updateScan(): void {
    const mode = this.getRequiredMode();
    if (!mode) {
      this.stopScan();
      this.clearFailures();
    } else if (mode !== this.activeMode && !this.backoff.isRetryPending()) {
      this.restartScan();
    }
  }

  private restartScan(): void {
    const mode = this.getRequiredMode();
    if (!mode) return;
    const now = this.core.scheduler.getTime();
    this.recentStartTimes = this.recentStartTimes.filter((time) => now - time < THROTTLE_WINDOW_MS);
    const limitingStartTime = this.recentStartTimes.at(-MAX_STARTS_PER_WINDOW[mode]);
    if (limitingStartTime !== undefined) {
      // The running scan continues until another start is allowed.
      this.restartTimer.start(limitingStartTime + THROTTLE_WINDOW_MS - now);
      return;
    }
    this.recentStartTimes.push(now);
    this.stopScan();
    this.startScan(mode);
  }

  private startScan(mode: ScanMode): void {
    const { scanner, platform, bluetoothConfig } = this.core.adapters;
    const isIosBackground = platform === "ios" && mode === "filtered";
    this.activeMode = mode;
    this.restartTimer.start(
      isIosBackground ? IOS_BACKGROUND_RESTART_INTERVAL_MS : RESTART_INTERVAL_MS,
    );
    if (this.backoff.getFailureCount() > 0) this.recoveryTimer.start(RECOVERY_DURATION_MS);
    scanner.startScan(mode === "filtered" ? listSensorServiceUuids(bluetoothConfig) : null, {
      onValue: (advertisement) => {
        this.advertisements.emit(advertisement);
        this.core.scheduler.processDeadlines();
      },
      onError: (error) => this.handleScanError(mode, error),
    });
  }

  private stopScan(): void {
    if (this.activeMode) this.core.adapters.scanner.stopScan();
    this.activeMode = null;
    this.restartTimer.cancel();
    this.recoveryTimer.cancel();
  }

  private handleScanError(mode: ScanMode, error: Error): void {
    this.core.logger.logError(`The ${mode} scan failed`, error);
    this.stopScan();
    this.backoff.scheduleRetry();
    this.store.setState({ isFailing: this.backoff.getFailureCount() >= FAILING_THRESHOLD_COUNT });
    void this.core.permissions.refreshReport();
  }

  private clearFailures(): void {
    this.backoff.reset();
    this.store.setState({ isFailing: false });
  }
}
