import { type Advertisement, expandUuid } from "@/domain/advertisement";
import type { SensorPacket } from "@/domain/model";
import { convertToBatteryPct, createDataView, readSensorId } from "./payloadFields";

export const HRTPMS_SERVICE_UUID = expandUuid("A827");

const ATMOSPHERIC_OFFSET_KPA = 100;

/** Bytes 0 and 1 hold the mounting state, not a company ID, so they do not identify the format. */
export function decodeHrtpms(advertisement: Advertisement): SensorPacket | null {
  const { manufacturerData, serviceUuids, localName } = advertisement;
  if (manufacturerData?.length !== 11) return null;
  if (!serviceUuids.includes(HRTPMS_SERVICE_UUID) && localName !== "TPMS") return null;
  const view = createDataView(manufacturerData);
  return {
    sensorId: readSensorId(view, 6),
    kpa: Math.max(0, view.getUint16(4) - ATMOSPHERIC_OFFSET_KPA),
    tempC: view.getUint8(3) - 50,
    batteryPct: convertToBatteryPct(1220 + 10 * view.getUint8(2)),
    leakFlag: false,
  };
}
