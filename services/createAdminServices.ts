import type { UserContext } from "./createCoreServices";
import { createFleetServices, type FleetServices } from "./fleet/createFleetServices";
import { OversightService } from "./oversight/OversightService";
import type { AdminRepository } from "./ports/adminRepository";
import { createSensorKitStore, type SensorKitStore } from "./vehicles/sensorKitStore";
import { VehicleService } from "./vehicles/VehicleService";

/** What each of an admin's services receives. */
export interface AdminContext extends UserContext, FleetServices {
  adminRepository: AdminRepository;
}

export interface AdminServices extends AdminContext {
  role: "admin";
  vehicles: VehicleService;
  sensorKit: SensorKitStore;
  oversight: OversightService;
}

export function createAdminServices(userContext: UserContext): AdminServices {
  const context: AdminContext = {
    ...userContext,
    ...createFleetServices(userContext),
    adminRepository: userContext.adapters.backend.createAdminRepository(userContext.user),
  };
  return {
    ...context,
    role: "admin",
    vehicles: new VehicleService(context),
    sensorKit: createSensorKitStore(),
    oversight: new OversightService(context),
  };
}
