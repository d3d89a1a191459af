import type { Unit, Vehicle } from "@/domain/model";
import type { AdminContext } from "@/services/createAdminServices";
import { readFirstValue } from "./readFirstValue";

const DOWNLOAD_TIMEOUT_MS = 120_000;
const MAX_TRANSACTIONAL_READ_COUNT = 30;

/**
 * Resolves to every unit, including deleted ones, as the server has it now. The cache alone can be
 * stale or half loaded, so this reads whatever it lacks and rejects if the server does not answer.
 */
export async function loadConfirmedFleet(context: AdminContext): Promise<Unit[]> {
  const { fleet, fleetRepository, fleetSync, scope, user } = context;
  const changedVehicles = await readFirstValue<Vehicle[]>(context, (observer) =>
    fleetRepository.watchVehicles(fleet.getCursor(), observer),
  );
  const uncachedVehicles = changedVehicles.filter((vehicle) => fleet.isNewer(vehicle));
  if (uncachedVehicles.length > MAX_TRANSACTIONAL_READ_COUNT) {
    await downloadUnits(context, uncachedVehicles);
  } else {
    // FleetSync may be querying the same few vehicles, and Firestore gives identical concurrent
    // queries one result, which can predate the latest binding.
    await Promise.all(uncachedVehicles.map((vehicle) => fleetSync.refreshUnit(vehicle.id)));
  }
  if (!scope.isActive()) throw new Error(`User ${user.id} signed out during the download`);
  return [...fleet.store.getState().unitsById.values()];
}

async function downloadUnits(context: AdminContext, vehicles: readonly Vehicle[]): Promise<void> {
  const { fleet, fleetRepository, scheduler, scope } = context;
  const request = fleetRepository.getSensorMaps(vehicles.map((vehicle) => vehicle.id));
  const sensorMaps = await scheduler.applyTimeout(request, DOWNLOAD_TIMEOUT_MS);
  if (!scope.isActive()) return;
  fleet.saveUnits(
    vehicles.map((vehicle) => ({ vehicle, sensors: sensorMaps.get(vehicle.id) ?? {} })),
  );
}
