import type { Unit } from "./model";
import { listPositions } from "./positions";
import { formatCount } from "./text";

interface SensorCoverage {
  sensorCount: number;
  tireCount: number;
}

export function getSensorCoverage({ vehicle, sensors }: Unit): SensorCoverage {
  const positions = listPositions(vehicle.axles);
  const sensorCount = positions.filter((position) => sensors[position]).length;
  return { sensorCount, tireCount: positions.length };
}

export function hasMissingSensors(unit: Unit): boolean {
  const { sensorCount, tireCount } = getSensorCoverage(unit);
  return sensorCount < tireCount;
}

/** Tells a driver which part of `unit` is not monitored. Returns null if every tire is bound. */
export function describeMissingSensors(unit: Unit): string | null {
  const { sensorCount, tireCount } = getSensorCoverage(unit);
  if (sensorCount === tireCount) return null;
  if (sensorCount === 0) return "No sensors yet";
  return `${formatCount(tireCount - sensorCount, "sensor")} missing`;
}
