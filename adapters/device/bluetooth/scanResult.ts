import { expandUuid, type Advertisement } from "@/domain/advertisement";

/** The value that Core Bluetooth reports when it has no signal measurement. */
const UNAVAILABLE_RSSI = 127;
const MINIMUM_RSSI = -127;

/** The fields of a react-native-ble-plx `Device` that the app reads. Data is in base64. */
export interface ScanResult {
  id: string;
  name: string | null;
  localName: string | null;
  rssi: number | null;
  manufacturerData: string | null;
  serviceUUIDs: string[] | null;
  serviceData: Record<string, string> | null;
}

function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export function convertScanResult(result: ScanResult): Advertisement {
  const serviceData: Record<string, Uint8Array> = {};
  for (const [uuid, base64] of Object.entries(result.serviceData ?? {})) {
    serviceData[expandUuid(uuid)] = decodeBase64(base64);
  }
  return {
    deviceId: result.id,
    localName: result.localName ?? result.name,
    rssi: result.rssi === null || result.rssi === UNAVAILABLE_RSSI ? MINIMUM_RSSI : result.rssi,
    manufacturerData: result.manufacturerData ? decodeBase64(result.manufacturerData) : null,
    serviceUuids: result.serviceUUIDs?.map(expandUuid) ?? [],
    serviceData,
  };
}
