import { createContext, type ComponentType } from "react";
import type { Services, UserServices } from "@/services/createServices";
import type { QrCameraProps } from "@/services/ports/camera";

/** What an entry point passes to the app. */
export interface AppDependencies {
  services: Services;
  QrCamera: ComponentType<QrCameraProps>;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export const UserServicesContext = createContext<UserServices | null>(null);
