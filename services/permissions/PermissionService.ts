import { createStore } from "zustand/vanilla";
import type { CoreServices } from "@/services/createCoreServices";
import type {
  PermissionName,
  PermissionReport,
  SettingsTarget,
} from "@/services/ports/permissions";

/** A condition that makes scanning impossible. */
export type ScanBlocker =
  "bluetoothPermission" | "bluetoothOff" | "preciseLocation" | "locationOff";

interface PermissionState {
  /** Null until the first check has finished. */
  report: PermissionReport | null;
  /** Null until the radio has reported its state, which requires the Bluetooth permission. */
  isBluetoothOn: boolean | null;
}

export function getScanBlocker({ report, isBluetoothOn }: PermissionState): ScanBlocker | null {
  if (!report) return null;
  if (report.statuses.bluetooth !== "granted") return "bluetoothPermission";
  if (isBluetoothOn === false) return "bluetoothOff";
  if (!report.isLocationEnabled) return "locationOff";
  if (report.statuses.preciseLocation !== "granted") return "preciseLocation";
  return null;
}

/** Tracks the permissions and system switches that monitoring needs. No method rejects. */
export class PermissionService {
  readonly store = createStore<PermissionState>(() => ({ report: null, isBluetoothOn: null }));
  private isWatchingPower = false;

  constructor(private readonly core: Pick<CoreServices, "adapters" | "logger" | "device">) {
    core.device.subscribe((device, previousDevice) => {
      if (device.isForeground && !previousDevice.isForeground) void this.refreshReport();
    });
  }

  canScan(): boolean {
    const state = this.store.getState();
    return state.isBluetoothOn === true && getScanBlocker(state) === null;
  }

  isGranted(name: PermissionName): boolean {
    return this.store.getState().report?.statuses[name] === "granted";
  }

  async refreshReport(): Promise<void> {
    try {
      this.store.setState({ report: await this.core.adapters.permissions.getReport() });
      if (this.isGranted("bluetooth")) this.watchPower();
    } catch (error) {
      this.core.logger.logError("Reading the permissions failed", error);
      // The scan is attempted anyway, and reports its own failure if a permission is missing.
      this.watchPower();
    }
  }

  async requestPermission(name: PermissionName): Promise<void> {
    try {
      await this.core.adapters.permissions.requestPermission(name);
    } catch (error) {
      this.core.logger.logError(`Requesting permission "${name}" failed`, error);
    }
    await this.refreshReport();
  }

  openSettings(target: SettingsTarget): void {
    this.core.adapters.permissions
      .openSettings(target)
      .catch((error) => this.core.logger.logError(`Opening settings "${target}" failed`, error));
  }

  private watchPower(): void {
    if (this.isWatchingPower) return;
    this.core.adapters.scanner.watchPower((isBluetoothOn) =>
      this.store.setState({ isBluetoothOn }),
    );
    this.isWatchingPower = true;
  }
}
