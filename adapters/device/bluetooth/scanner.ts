import { ScanMode, State, type ScanOptions } from "react-native-ble-plx";
import type { Advertisement } from "@/domain/advertisement";
import type { BluetoothScanner } from "@/services/ports/bluetooth";
import type { Observer, Unsubscribe } from "@/services/ports/subscription";
import type { Clock, Logger } from "@/services/ports/system";
import type { BleManagerProvider } from "./bleManager";
import { DuplicateFilter } from "./DuplicateFilter";
import { convertScanResult } from "./scanResult";

const SCAN_OPTIONS: ScanOptions = {
  // By default iOS reports each device once per scan, whatever its later packets hold.
  allowDuplicates: true,
  // Android's default low-power mode listens intermittently and misses short bursts.
  scanMode: ScanMode.LowLatency,
};

export function createScanner(
  getManager: BleManagerProvider,
  clock: Clock,
  logger: Logger,
): BluetoothScanner {
  const duplicateFilter = new DuplicateFilter();
  let activeScanId: symbol | null = null;

  function stopScan(): void {
    if (activeScanId === null) return;
    activeScanId = null;
    getManager()
      .stopDeviceScan()
      .catch((error: unknown) => logger.logError("stopDeviceScan failed", error));
  }

  function startScan(
    serviceUuids: readonly string[] | null,
    observer: Observer<Advertisement>,
  ): void {
    // A second start would leak the first scan. Native calls run in order, so no wait is needed.
    stopScan();
    const scanId = Symbol("scan");
    activeScanId = scanId;

    function failScan(error: Error): void {
      if (activeScanId !== scanId) return;
      stopScan();
      observer.onError(error);
    }

    getManager()
      .startDeviceScan(serviceUuids && [...serviceUuids], SCAN_OPTIONS, (error, device) => {
        if (error) {
          failScan(error);
        } else if (device && duplicateFilter.acceptResult(device, clock.getTime())) {
          observer.onValue(convertScanResult(device));
        }
      })
      .catch(failScan);
  }

  function watchPower(listener: (isOn: boolean) => void): Unsubscribe {
    const subscription = getManager().onStateChange((state) => {
      // Both states are transient. iOS reports Unknown at every launch, with the radio on.
      if (state === State.Unknown || state === State.Resetting) return;
      listener(state === State.PoweredOn);
    }, true);
    return () => subscription.remove();
  }

  return { startScan, stopScan, watchPower };
}
