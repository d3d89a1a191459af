import { type Advertisement, expandUuid } from "@/domain/advertisement";
import type { SensorPacket } from "@/domain/model";
import { convertToBatteryPct, createDataView, readSensorId } from "./payloadFields";

export const WICARLINK_SERVICE_UUID = expandUuid("FBB0");

const HEADER = 0xac00;
const STATUS_PRESSURE_DROP = 1;

/** Does not validate the checksum, because its formula differs between sensor models. */
export function decodeWicarlink({ manufacturerData }: Advertisement): SensorPacket | null {
  if (manufacturerData?.length !== 17) return null;
  const view = createDataView(manufacturerData);
  if (view.getUint16(0) !== HEADER) return null;
  // Only 1 is a carry: the TP630 model sends a constant 0x0C in byte 8.
  const pressureSteps = view.getUint8(3) + (view.getUint8(8) === 1 ? 256 : 0);
  return {
    sensorId: readSensorId(view, 14, true),
    kpa: (pressureSteps * 3144) / 1000,
    tempC: view.getUint8(4) - 55,
    batteryPct: convertToBatteryPct(1220 + 10 * view.getUint8(2)),
    leakFlag: view.getUint8(5) === STATUS_PRESSURE_DROP,
  };
}
