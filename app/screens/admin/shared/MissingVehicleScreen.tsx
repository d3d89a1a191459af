import type { ReactNode } from "react";
import { useAdminNavigation } from "@/app/navigation/adminRoutes";
import { EmptyState } from "@/components/EmptyState";
import { Header } from "@/components/Header";
import { QueryPlaceholder } from "@/components/QueryPlaceholder";
import { Screen } from "@/components/Screen";
import { useFleet, useUnit } from "@/hooks/useFleet";

/** Replaces a screen whose vehicle is deleted or has not reached the fleet cache yet. */
export function MissingVehicleScreen({ vehicleId }: { vehicleId: string }): ReactNode {
  const navigation = useAdminNavigation();
  const { errorCode, refreshFleet } = useFleet();
  const vehicle = useUnit(vehicleId)?.vehicle;
  const title = vehicle?.unitNumber ?? "Vehicle";
  return (
    <Screen header={<Header title={title} onBack={() => navigation.goBack()} />}>
      {vehicle?.deletedAt ? (
        <EmptyState
          illustration="noResults"
          title="Vehicle deleted"
          message={`An admin deleted ${vehicle.unitNumber} and released its sensors.`}
          action={{ label: "Back to vehicles", onPress: () => navigation.popToTop() }}
        />
      ) : (
        <QueryPlaceholder subject="this vehicle" errorCode={errorCode} onRetry={refreshFleet} />
      )}
    </Screen>
  );
}
