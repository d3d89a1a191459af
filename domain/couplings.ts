import type { Coupling } from "./model";

export const MAX_TRAILER_COUNT = 2;

export type UnitSelection = Pick<Coupling, "tractorId" | "trailerIds">;

/** Returns the vehicle IDs of `selection` from front to rear. */
export function listVehicleIds(selection: UnitSelection): string[] {
  return [selection.tractorId, ...selection.trailerIds];
}

/** Names a unit by its `unitIndex` in the coupling: "Tractor", "Trailer 1" or "Trailer 2". */
export function formatUnitRole(unitIndex: number): string {
  return unitIndex === 0 ? "Tractor" : `Trailer ${unitIndex}`;
}
