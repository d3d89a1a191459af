import { type Advertisement, expandUuid } from "@/domain/advertisement";
import { convertToKpa } from "@/domain/measurements";
import type { SensorPacket } from "@/domain/model";
import { convertToBatteryPct, createDataView, readSensorId } from "./payloadFields";

export const TC_TPMS_SERVICE_UUID = expandUuid("A828");

const ATMOSPHERIC_OFFSET_DECIPSI = 146;

/** Ignores the status in byte 0: it follows any pressure change, so it does not indicate a leak. */
export function decodeTcTpms(advertisement: Advertisement): SensorPacket | null {
  const { manufacturerData, serviceUuids, localName } = advertisement;
  if (manufacturerData?.length !== 11) return null;
  if (!serviceUuids.includes(TC_TPMS_SERVICE_UUID) && localName !== "TC.TPMS") return null;
  const view = createDataView(manufacturerData);
  const gaugePsi = Math.max(0, view.getUint16(3) - ATMOSPHERIC_OFFSET_DECIPSI) / 10;
  return {
    sensorId: readSensorId(view, 8),
    kpa: convertToKpa(gaugePsi, "psi"),
    tempC: view.getInt8(2),
    batteryPct: convertToBatteryPct(100 * view.getUint8(1)),
    leakFlag: false,
  };
}
