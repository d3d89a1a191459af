import type { Advertisement, BluetoothConfig } from "@/domain/advertisement";
import type { SensorPacket } from "@/domain/model";
import { createDataView, readSensorId } from "./payloadFields";

const PAYLOAD_LENGTH = 8;
const COMPANY_ID_LENGTH = 2;
const TEMPERATURE_OFFSET_C = 50;
const LEAK_FLAG = 0x01;
const MAX_PLAUSIBLE_TEMP_C = 125;

function findPayload(advertisement: Advertisement, config: BluetoothConfig): DataView | null {
  const bytes = advertisement.manufacturerData;
  if (bytes?.length === PAYLOAD_LENGTH) return createDataView(bytes);
  if (bytes?.length !== COMPANY_ID_LENGTH + PAYLOAD_LENGTH) return null;
  if (createDataView(bytes).getUint16(0, true) !== config.sensorCompanyId) return null;
  return createDataView(bytes.subarray(COMPANY_ID_LENGTH));
}

/** Decodes the 8-byte packet, which the configured company ID may precede. */
export function decodeStandard(
  advertisement: Advertisement,
  config: BluetoothConfig,
): SensorPacket | null {
  const view = findPayload(advertisement, config);
  if (!view) return null;
  return {
    sensorId: readSensorId(view, 0),
    // Dividing by 10 gives the nearest double; multiplying by 0.1 does not.
    kpa: view.getUint16(3, true) / 10,
    tempC: view.getUint8(5) - TEMPERATURE_OFFSET_C,
    batteryPct: Math.min(100, view.getUint8(6)),
    leakFlag: (view.getUint8(7) & LEAK_FLAG) !== 0,
  };
}

/** Distinguishes a sensor from other devices that advertise 8 bytes, such as thermometers. */
export function hasPlausibleStandardPayload(
  advertisement: Advertisement,
  config: BluetoothConfig,
): boolean {
  const view = findPayload(advertisement, config);
  if (!view) return false;
  const tempC = view.getUint8(5) - TEMPERATURE_OFFSET_C;
  const batteryPct = view.getUint8(6);
  const undefinedFlags = view.getUint8(7) & ~LEAK_FLAG;
  return tempC <= MAX_PLAUSIBLE_TEMP_C && batteryPct <= 100 && undefinedFlags === 0;
}
