import type { CoreServices } from "@/services/createCoreServices";
import type { Unsubscribe } from "@/services/ports/subscription";

export interface DiscoveredDongle {
  deviceId: string;
  name: string;
  rssi: number;
}

/** Scans for voice dongles. Calls `listener` with all of them, in order of discovery. */
export function watchDongles(
  { adapters, scan }: Pick<CoreServices, "adapters" | "scan">,
  listener: (dongles: DiscoveredDongle[]) => void,
): Unsubscribe {
  const dongles = new Map<string, DiscoveredDongle>();
  return scan.watchAdvertisements(({ deviceId, localName, rssi, serviceUuids }) => {
    if (!serviceUuids.includes(adapters.bluetoothConfig.dongleServiceUuid)) return;
    if (dongles.has(deviceId)) return;
    const idSuffix = deviceId.replace(/[:-]/g, "").slice(-4).toUpperCase();
    dongles.set(deviceId, { deviceId, name: localName ?? `Dongle ${idSuffix}`, rssi });
    listener([...dongles.values()]);
  });
}
