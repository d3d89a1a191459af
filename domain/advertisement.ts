/** One Bluetooth advertisement. UUIDs are in the lower-case 128-bit form of `expandUuid`. */
export interface Advertisement {
  /** A MAC address on Android and a per-phone UUID on iOS, so it never identifies a sensor. */
  deviceId: string;
  localName: string | null;
  rssi: number;
  /** Includes the two company ID bytes, if the device sends them. */
  manufacturerData: Uint8Array | null;
  serviceUuids: readonly string[];
  serviceData: Readonly<Record<string, Uint8Array>>;
}

export interface BluetoothConfig {
  sensorCompanyId: number;
  sensorServiceUuid: string;
  dongleServiceUuid: string;
  dongleCharacteristicUuid: string;
}

/** Converts a 16-bit, 32-bit or 128-bit `uuid` to the lower-case 128-bit form. */
export function expandUuid(uuid: string): string {
  const lowerCaseUuid = uuid.toLowerCase();
  if (lowerCaseUuid.length > 8) return lowerCaseUuid;
  return `${lowerCaseUuid.padStart(8, "0")}-0000-1000-8000-00805f9b34fb`;
}

export const DEFAULT_BLUETOOTH_CONFIG: BluetoothConfig = {
  sensorCompanyId: 0xffff,
  sensorServiceUuid: expandUuid("FFF0"),
  dongleServiceUuid: expandUuid("FFE0"),
  dongleCharacteristicUuid: expandUuid("FFE1"),
};
