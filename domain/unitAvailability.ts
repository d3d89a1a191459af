import { listVehicleIds, type UnitSelection } from "./couplings";
import type { Unit, Vehicle } from "./model";

export interface UnavailableUnit {
  vehicleId: string;
  reason: "held" | "deleted" | "typeChanged";
  /** The reason as a sentence for the driver. */
  message: string;
}

export function isHeldByOtherDriver({ coupledBy }: Vehicle, driverId: string): boolean {
  return coupledBy !== null && coupledBy !== driverId;
}

/** Returns the units of `selection` that `driverId` cannot couple, from front to rear. */
export function listUnavailableUnits(
  selection: UnitSelection,
  unitsById: ReadonlyMap<string, Unit>,
  driverId: string,
): UnavailableUnit[] {
  return listVehicleIds(selection).flatMap((vehicleId): UnavailableUnit[] => {
    const vehicle = unitsById.get(vehicleId)?.vehicle;
    const name = vehicle?.unitNumber ?? "A unit";
    if (!vehicle || vehicle.deletedAt) {
      return [{ vehicleId, reason: "deleted", message: `${name} is no longer in your fleet.` }];
    }
    if (vehicle.type !== (vehicleId === selection.tractorId ? "tractor" : "trailer")) {
      return [{ vehicleId, reason: "typeChanged", message: `${name} is now a ${vehicle.type}.` }];
    }
    if (isHeldByOtherDriver(vehicle, driverId)) {
      return [{ vehicleId, reason: "held", message: `Another driver has ${name}.` }];
    }
    return [];
  });
}
