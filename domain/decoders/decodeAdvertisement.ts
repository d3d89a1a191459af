import type { Advertisement, BluetoothConfig } from "@/domain/advertisement";
import type { SensorPacket } from "@/domain/model";
import { decodeFobo0126, FOBO_SERVICE_UUID } from "./fobo0126";
import { decodeHrtpms, HRTPMS_SERVICE_UUID } from "./hrtpms";
import { decodeStandard, hasPlausibleStandardPayload } from "./standard";
import { decodeSysgration, SYSGRATION_SERVICE_UUID } from "./sysgration";
import { decodeTcTpms, TC_TPMS_SERVICE_UUID } from "./tcTpms";
import { decodeWicarlink, WICARLINK_SERVICE_UUID } from "./wicarlink";

const VENDOR_SERVICE_UUIDS = [
  SYSGRATION_SERVICE_UUID,
  WICARLINK_SERVICE_UUID,
  HRTPMS_SERVICE_UUID,
  TC_TPMS_SERVICE_UUID,
  FOBO_SERVICE_UUID,
];

/** Returns the service UUIDs of every supported format, for the background scan filter. */
export function listSensorServiceUuids(config: BluetoothConfig): string[] {
  return [...new Set([config.sensorServiceUuid, ...VENDOR_SERVICE_UUIDS])];
}

/**
 * Decodes `advertisement` for monitoring, where the caller matches the ID against its bindings.
 * No value is rejected as implausible: 0 kPa and 180 °C are alarms.
 */
export function decodeAdvertisement(
  advertisement: Advertisement,
  config: BluetoothConfig,
): SensorPacket | null {
  return (
    decodeFobo0126(advertisement) ??
    decodeStandard(advertisement, config) ??
    decodeSysgration(advertisement) ??
    decodeWicarlink(advertisement) ??
    decodeTcTpms(advertisement) ??
    decodeHrtpms(advertisement)
  );
}

/** Decodes `advertisement` for auto-learn, where no binding confirms that it is from a sensor. */
export function decodeUnboundAdvertisement(
  advertisement: Advertisement,
  config: BluetoothConfig,
): SensorPacket | null {
  const packet = decodeAdvertisement(advertisement, config);
  if (!packet) return null;
  const hasSensorServiceUuid = listSensorServiceUuids(config).some((uuid) =>
    advertisement.serviceUuids.includes(uuid),
  );
  return hasSensorServiceUuid || hasPlausibleStandardPayload(advertisement, config) ? packet : null;
}
