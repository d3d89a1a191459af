import type { Advertisement } from "@/domain/advertisement";
import type { Observer, Unsubscribe } from "./subscription";

export interface BluetoothScanner {
  /** Replaces any running scan. A null `serviceUuids` scans without a filter. */
  startScan(serviceUuids: readonly string[] | null, observer: Observer<Advertisement>): void;
  stopScan(): void;
  /**
   * Calls `listener` with the radio's current power state and on each change.
   * Requires the Bluetooth permission.
   */
  watchPower(listener: (isOn: boolean) => void): Unsubscribe;
}

export const DONGLE_CODES = { alarm: 1, warn: 2, clear: 3, test: 9 } as const;
export type DongleCode = (typeof DONGLE_CODES)[keyof typeof DONGLE_CODES];

export interface DongleTransport {
  /** Resolves once the characteristic is writable. `onDisconnect` reports a later link loss. */
  connectDevice(deviceId: string, onDisconnect: () => void): Promise<void>;
  writeCode(deviceId: string, code: DongleCode): Promise<void>;
  /** Ends the connection or the attempt, without calling `onDisconnect`. */
  disconnectDevice(deviceId: string): void;
}
