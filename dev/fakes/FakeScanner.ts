import type { Advertisement } from "@/domain/advertisement";
import type { BluetoothScanner } from "@/services/ports/bluetooth";
import type { Observer, Unsubscribe } from "@/services/ports/subscription";
import { watchPhoneField, type PhoneEnvironment } from "./phoneEnvironment";

interface Scan extends Observer<Advertisement> {
  serviceUuids: readonly string[] | null;
}

export class FakeScanner implements BluetoothScanner {
  activeScan: Scan | null = null;
  startCount = 0;

  constructor(private readonly environment: PhoneEnvironment) {
    environment.store.subscribe(() => this.checkScan());
  }

  /** Delivers `advertisement` if a scan is running and its filter matches. */
  emitAdvertisement(advertisement: Advertisement): void {
    const filter = this.activeScan?.serviceUuids;
    if (filter && !advertisement.serviceUuids.some((uuid) => filter.includes(uuid))) return;
    this.activeScan?.onValue(advertisement);
  }

  startScan(serviceUuids: readonly string[] | null, observer: Observer<Advertisement>): void {
    this.startCount += 1;
    this.activeScan = { ...observer, serviceUuids };
    void Promise.resolve().then(() => this.checkScan());
  }

  stopScan(): void {
    this.activeScan = null;
  }

  watchPower(listener: (isOn: boolean) => void): Unsubscribe {
    listener(this.environment.store.getState().isBluetoothOn);
    return watchPhoneField(this.environment, "isBluetoothOn", listener);
  }

  private checkScan(): void {
    const { isBluetoothOn, isScanFailing } = this.environment.store.getState();
    if (isBluetoothOn && !isScanFailing) return;
    const failedScan = this.activeScan;
    this.activeScan = null;
    failedScan?.onError(new Error(isBluetoothOn ? "Scan start failed" : "Bluetooth is off"));
  }
}
