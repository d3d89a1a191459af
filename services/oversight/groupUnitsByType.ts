import type { VehicleType } from "@/domain/model";
import type { FleetUnit } from "@/services/fleet/FleetCache";

export type TypeFilter = VehicleType | "all";

export function groupUnitsByType(
  units: readonly FleetUnit[],
): Record<TypeFilter, readonly FleetUnit[]> {
  return {
    all: units,
    tractor: units.filter(({ vehicle }) => vehicle.type === "tractor"),
    trailer: units.filter(({ vehicle }) => vehicle.type === "trailer"),
  };
}
