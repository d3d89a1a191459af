import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useMemo, type ReactNode } from "react";
import { useStore } from "zustand";
import { UiProvider } from "@/components/UiProvider";
import {
  DependenciesContext,
  UserServicesContext,
  type AppDependencies,
} from "@/context/ServicesContext";
import { useAppFonts } from "@/hooks/useAppFonts";
import { RootNavigator } from "./navigation/RootNavigator";
import { ErrorBoundary } from "./screens/recovery/ErrorBoundary";

void preventAutoHideAsync();

export function App({ services, QrCamera }: AppDependencies): ReactNode {
  const dependencies = useMemo(() => ({ services, QrCamera }), [services, QrCamera]);
  const { isStarted, userServices } = useStore(services.store);
  const isReady = useAppFonts() && isStarted;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <DependenciesContext value={dependencies}>
      <UserServicesContext value={userServices}>
        {/* The key unmounts open sheets together with the services that they read. */}
        <UiProvider key={userServices?.role}>
          <ErrorBoundary logger={services.logger}>
            <RootNavigator role={userServices?.role} />
          </ErrorBoundary>
        </UiProvider>
      </UserServicesContext>
    </DependenciesContext>
  );
}
