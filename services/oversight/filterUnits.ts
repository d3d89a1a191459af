import type { Unit, VehicleType } from "@/domain/model";
import { listPositions } from "@/domain/positions";
import type { FleetUnit } from "@/services/fleet/FleetCache";

export type TypeFilter = VehicleType | "all";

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

export function groupUnitsByType(
  units: readonly FleetUnit[],
): Record<TypeFilter, readonly FleetUnit[]> {
  return {
    all: units,
    tractor: units.filter(({ vehicle }) => vehicle.type === "tractor"),
    trailer: units.filter(({ vehicle }) => vehicle.type === "trailer"),
  };
}
