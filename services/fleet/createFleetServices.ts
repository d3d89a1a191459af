import type { UserContext } from "@/services/createCoreServices";
import type { FleetRepository } from "@/services/ports/backend";
import { FleetCache } from "./FleetCache";
import { FleetSync } from "./FleetSync";

/** The services that both roles have. */
export interface FleetServices {
  fleetRepository: FleetRepository;
  fleet: FleetCache;
  fleetSync: FleetSync;
}

export function createFleetServices(context: UserContext): FleetServices {
  const fleetRepository = context.adapters.backend.createFleetRepository(context.user);
  const fleet = new FleetCache(context);
  const fleetSync = new FleetSync(context, fleetRepository, fleet);
  void fleetSync.startSync();
  return { fleetRepository, fleet, fleetSync };
}
