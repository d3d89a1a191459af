import { type Advertisement, expandUuid } from "@/domain/advertisement";
import type { SensorPacket } from "@/domain/model";
import { createDataView, readSensorId } from "./payloadFields";

export const SYSGRATION_SERVICE_UUID = expandUuid("FBB0");

const COMPANY_ID = 0x0100;
const ADDRESS_PREFIX = 0xeaca;

/** Ignores the kit position in byte 2, because the binding determines the tire's position. */
export function decodeSysgration({ manufacturerData }: Advertisement): SensorPacket | null {
  if (manufacturerData?.length !== 18) return null;
  const view = createDataView(manufacturerData);
  if (view.getUint16(0, true) !== COMPANY_ID || view.getUint16(3) !== ADDRESS_PREFIX) return null;
  return {
    sensorId: readSensorId(view, 5),
    kpa: view.getUint32(8, true) / 1000,
    tempC: view.getInt32(12, true) / 100,
    batteryPct: Math.min(100, view.getUint8(16)),
    leakFlag: view.getUint8(17) === 1,
  };
}
