import type { ReactNode } from "react";
import { useAdminNavigation } from "@/app/navigation/adminRoutes";
import { ListRow } from "@/components/ListRow";
import { useHistorySummary } from "./useHistorySummary";

export function VehicleHistoryRow({ vehicleId }: { vehicleId: string }): ReactNode {
  const navigation = useAdminNavigation();
  const summary = useHistorySummary(vehicleId);
  return (
    <ListRow
      icon="history"
      title="History"
      subtitle={summary ?? "Alarms and rotations"}
      hasChevron
      onPress={() => navigation.navigate("VehicleHistory", { vehicleId })}
    />
  );
}
