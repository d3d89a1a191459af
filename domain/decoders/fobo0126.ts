import { type Advertisement, expandUuid } from "@/domain/advertisement";
import type { SensorPacket } from "@/domain/model";
import { convertToBatteryPct, createDataView, readSensorId } from "./payloadFields";

export const FOBO_SERVICE_UUID = expandUuid("FAF0");
export const FOBO_SERVICE_DATA_UUID = expandUuid("0126");

const LOW_7_BITS = 0x7f;
const LOW_10_BITS = 0x3ff;

/** Reads the service data only; the manufacturer data is an ordinary iBeacon frame. */
export function decodeFobo0126({ serviceData }: Advertisement): SensorPacket | null {
  const bytes = serviceData[FOBO_SERVICE_DATA_UUID];
  if (bytes?.length !== 10) return null;
  const view = createDataView(bytes);
  return {
    sensorId: readSensorId(view, 3),
    kpa: view.getUint16(8) & LOW_10_BITS,
    tempC: (view.getUint8(7) & LOW_7_BITS) - 40,
    batteryPct: convertToBatteryPct(2000 + 20 * (view.getUint8(6) & LOW_7_BITS)),
    leakFlag: false,
  };
}
