import type { Unit, Vehicle } from "@/domain/model";
import type { AdminContext } from "@/services/createAdminServices";
import { readFirstValue } from "./readFirstValue";

/**
 * Resolves to every unit, including deleted ones, as the server has it now. The cache alone can be
 * stale or half loaded, so this reads whatever it lacks and rejects if the server does not answer.
 */
export async function loadConfirmedFleet(context: AdminContext): Promise<Unit[]> {
  const { fleet, fleetRepository, fleetSync, scope, user } = context;
  const changedVehicles = await readFirstValue<Vehicle[]>(context, (observer) =>
    fleetRepository.watchVehicles(fleet.getCursor(), observer),
  );
  await fleetSync.applyFleetChanges(changedVehicles);
  if (!scope.isActive()) throw new Error(`User ${user.id} signed out during the download`);
  return [...fleet.store.getState().unitsById.values()];
}
