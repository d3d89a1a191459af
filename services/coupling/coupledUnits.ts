import { shallow } from "zustand/vanilla/shallow";
import { listVehicleIds, type UnitSelection } from "@/domain/couplings";
import type { Unit } from "@/domain/model";
import { applyRotation } from "@/domain/rotations";
import { BackendError } from "@/services/ports/backendError";
import { updateCurrentCoupling, type CouplingContext } from "./couplingStore";

/** Returns the server's `unit` with the queued rotations applied over its bindings. */
function applyQueuedRotations(context: CouplingContext, { vehicle, sensors }: Unit): Unit {
  const rotations = context.syncQueue.store
    .getState()
    .operations.flatMap((operation) =>
      operation.type === "saveRotation" ? [operation.rotation] : [],
    )
    .filter((rotation) => rotation.vehicleId === vehicle.id);
  return { vehicle, sensors: rotations.reduce(applyRotation, sensors) };
}

/** Returns the newest known version of `vehicleId`: the fleet cache's or the coupling's own copy. */
function findLatestUnit(context: CouplingContext, vehicleId: string): Unit | undefined {
  const { couplingStore, fleet, syncQueue } = context;
  const coupledUnit = couplingStore
    .getState()
    .current?.units.find((unit) => unit.vehicle.id === vehicleId);
  const cachedUnit = fleet.getUnit(vehicleId);
  if (!cachedUnit) return coupledUnit;
  const unit = applyQueuedRotations(context, cachedUnit);
  if (!coupledUnit) return unit;
  // A vehicle deleted while its coupling was pending keeps its sensors until the driver stops.
  if (unit.vehicle.deletedAt) return coupledUnit;
  // Until the queue is restored, only the coupling's copy includes the queued rotations.
  if (!syncQueue.store.getState().isRestored) return coupledUnit;
  if (unit.vehicle.syncTimestamp < coupledUnit.vehicle.syncTimestamp) return coupledUnit;
  const isUnchanged =
    unit.vehicle.updatedAt === coupledUnit.vehicle.updatedAt &&
    shallow(unit.sensors, coupledUnit.sensors);
  return isUnchanged ? coupledUnit : unit;
}

/** Returns the units of `selection` from front to rear. Throws "notFound" for an unknown one. */
export function resolveUnits(context: CouplingContext, selection: UnitSelection): Unit[] {
  return listVehicleIds(selection).map((vehicleId) => {
    const unit = findLatestUnit(context, vehicleId);
    if (!unit) throw new BackendError("notFound", `Vehicle ${vehicleId} is not in the fleet cache`);
    return unit;
  });
}

/** Applies changed limits and bindings to the coupled units as soon as they arrive. */
export function syncCoupledUnits(context: CouplingContext): void {
  const { couplingStore, fleet, fleetSync, syncQueue } = context;

  function refreshUnits(): void {
    const { current } = couplingStore.getState();
    if (!current) return;
    const units = resolveUnits(context, current.coupling);
    if (!shallow(units, current.units)) updateCurrentCoupling(couplingStore, { units });
  }

  function trackVehicles(): void {
    const { current } = couplingStore.getState();
    fleetSync.trackVehicles(current ? listVehicleIds(current.coupling) : []);
  }

  fleet.store.subscribe(refreshUnits);
  syncQueue.store.subscribe(refreshUnits);
  couplingStore.subscribe(trackVehicles);
  trackVehicles();
}
