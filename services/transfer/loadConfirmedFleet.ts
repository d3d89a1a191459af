import type { Unit, Vehicle } from "@/domain/model";
import type { AdminContext } from "@/services/createAdminServices";
import { readFirstValue } from "./readFirstValue";

const DOWNLOAD_TIMEOUT_MS = 120_000;

/**
 * Resolves to every unit, including deleted ones, as the server has it now. The cache alone can be
 * stale or half loaded, so this reads whatever it lacks and rejects if the server does not answer.
 */
export async function loadConfirmedFleet(context: AdminContext): Promise<Unit[]> {
  const { fleet, fleetRepository, scheduler, scope } = context;
  const changedVehicles = await readFirstValue<Vehicle[]>(context, (observer) =>
    fleetRepository.watchVehicles(fleet.getCursor(), observer),
  );
  const uncachedVehicles = changedVehicles.filter((vehicle) => fleet.isNewer(vehicle));
  const sensorMaps = await scheduler.applyTimeout(
    fleetRepository.getSensorMaps(uncachedVehicles.map((vehicle) => vehicle.id)),
    DOWNLOAD_TIMEOUT_MS,
  );
  if (!scope.isActive()) throw new Error(`User ${context.user.id} signed out during the download`);
  fleet.saveUnits(
    uncachedVehicles.map((vehicle) => ({ vehicle, sensors: sensorMaps.get(vehicle.id) ?? {} })),
  );
  return [...fleet.store.getState().unitsById.values()];
}
