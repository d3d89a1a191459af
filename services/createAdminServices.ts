import type { UserContext } from "./createCoreServices";
import { createFleetServices, type FleetServices } from "./fleet/createFleetServices";
import type { AdminRepository } from "./ports/adminRepository";

/** What each of an admin's services receives. */
export interface AdminContext extends UserContext, FleetServices {
  adminRepository: AdminRepository;
}

export interface AdminServices extends AdminContext {
  role: "admin";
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
  };
}
