import { getSeedUnit } from "@/dev/seed/units";
import { createAxles } from "@/domain/axleLayout";

export const POSITIONS = ["A1-L", "A1-R", "A2-L", "A2-R"];

function createUnit(unitNumber, sensors) {
  return { vehicle: { ...getSeedUnit(unitNumber).vehicle, axles: createAxles("S-S") }, sensors };
}

/** A small fleet with the default limits, so that random steps often affect the same tire. */
export const UNITS = [
  createUnit("T-101", { "A1-L": "A00001", "A1-R": "A00002", "A2-L": "A00003" }),
  createUnit("TR-5307", { "A1-L": "B00001", "A2-R": "B00002" }),
  createUnit("TR-5312", { "A1-R": "C00001" }),
];

export const VEHICLE_IDS = UNITS.map((unit) => unit.vehicle.id);

/** The last one starts unbound. */
export const SENSOR_IDS = [...UNITS.flatMap((unit) => Object.values(unit.sensors)), "D00001"];
