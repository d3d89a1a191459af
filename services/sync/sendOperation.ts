import { listVehicleIds } from "@/domain/couplings";
import type { FleetSync } from "@/services/fleet/FleetSync";
import type { DriverRepository } from "@/services/ports/driverRepository";
import type { SyncOperation } from "@/services/storage/storageSchema";

/** Performs `operation` on the server. Repeating it changes nothing. */
export async function sendOperation(
  operation: SyncOperation,
  repository: DriverRepository,
  fleetSync: FleetSync,
): Promise<void> {
  switch (operation.type) {
    case "saveAlarm":
      return repository.saveAlarm(operation.alarm);
    case "saveRotation":
      await repository.saveRotation(operation.rotation);
      // The cache must hold the new bindings before the rotation leaves the queue.
      return fleetSync.refreshUnit(operation.rotation.vehicleId);
    case "openCoupling":
      return repository.openCoupling(operation.coupling, operation.previousCouplingId);
    case "saveRejectedCoupling": {
      const { coupling, previousCouplingId } = operation;
      // The driver has left the previous coupling's trailers, so they must not stay claimed.
      if (previousCouplingId) await repository.endCoupling(previousCouplingId, coupling.startedAt);
      return repository.saveEndedCoupling({ ...coupling, endedAt: coupling.startedAt });
    }
    case "endCoupling": {
      const { coupling, endedAt, retainedVehicleIds = [] } = operation;
      const vehicleIds = listVehicleIds(coupling).filter((id) => !retainedVehicleIds.includes(id));
      await repository.endCoupling(coupling.id, endedAt);
      // Covers alarms that this phone does not know, such as those from before a reinstall.
      return repository.endActiveAlarms(vehicleIds, endedAt);
    }
  }
}
