import type { Unit } from "@/domain/model";
import type { NearbyStatuses } from "@/services/nearby/NearbyUnits";

export interface PickerSection {
  key: "nearby" | "other";
  data: Unit[];
}

/** Partitions `units`, keeping their order. A section without units is omitted. */
export function buildSections(units: readonly Unit[], nearby: NearbyStatuses): PickerSection[] {
  const sections: PickerSection[] = [
    { key: "nearby", data: units.filter(({ vehicle }) => nearby.has(vehicle.id)) },
    { key: "other", data: units.filter(({ vehicle }) => !nearby.has(vehicle.id)) },
  ];
  return sections.filter(({ data }) => data.length > 0);
}
