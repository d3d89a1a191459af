import { DEFAULT_BLUETOOTH_CONFIG, type Advertisement } from "@/domain/advertisement";
import type { DongleCode, DongleTransport } from "@/services/ports/bluetooth";
import type { PhoneEnvironment } from "./phoneEnvironment";

export const FAKE_DONGLE = { deviceId: "C4:7C:8D:6A:4F:2A", name: "Dongle 4F2A" };

export const DONGLE_ADVERTISEMENT: Advertisement = {
  deviceId: FAKE_DONGLE.deviceId,
  localName: FAKE_DONGLE.name,
  rssi: -48,
  manufacturerData: null,
  serviceUuids: [DEFAULT_BLUETOOTH_CONFIG.dongleServiceUuid],
  serviceData: {},
};

export class FakeDongle implements DongleTransport {
  /** Set while connected. */
  private onDisconnect: (() => void) | null = null;

  constructor(private readonly environment: PhoneEnvironment) {
    environment.store.subscribe(() => {
      if (this.isReachable()) return;
      const { onDisconnect } = this;
      this.disconnectDevice();
      onDisconnect?.();
    });
  }

  connectDevice(deviceId: string, onDisconnect: () => void): Promise<void> {
    if (!this.isReachable()) return Promise.reject(new Error(`Device ${deviceId} is unreachable`));
    this.onDisconnect = this.environment.process.bindCallback(onDisconnect);
    return Promise.resolve();
  }

  writeCode(deviceId: string, code: DongleCode): Promise<void> {
    if (!this.onDisconnect) return Promise.reject(new Error(`Device ${deviceId} is not connected`));
    this.environment.outputs.emit({ type: "dongle", code });
    return Promise.resolve();
  }

  disconnectDevice(): void {
    this.onDisconnect = null;
  }

  private isReachable(): boolean {
    const { isBluetoothOn, isDongleInRange } = this.environment.store.getState();
    return isBluetoothOn && isDongleInRange;
  }
}
