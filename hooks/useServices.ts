import { useContext } from "react";
import {
  DependenciesContext,
  UserServicesContext,
  type AppDependencies,
} from "@/context/ServicesContext";
import type { AdminServices } from "@/services/createAdminServices";
import type { DriverServices } from "@/services/createDriverServices";
import type { Services, UserServices } from "@/services/createServices";

export function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) throw new Error("useDependencies requires a DependenciesContext provider");
  return dependencies;
}

export function useServices(): Services {
  return useDependencies().services;
}

export function useUserServices(): UserServices {
  const userServices = useContext(UserServicesContext);
  if (!userServices) throw new Error("useUserServices requires a signed-in user");
  return userServices;
}

export function useDriverServices(): DriverServices {
  const userServices = useUserServices();
  if (userServices.role !== "driver") throw new Error('useDriverServices requires role "driver"');
  return userServices;
}

export function useAdminServices(): AdminServices {
  const userServices = useUserServices();
  if (userServices.role !== "admin") throw new Error('useAdminServices requires role "admin"');
  return userServices;
}
