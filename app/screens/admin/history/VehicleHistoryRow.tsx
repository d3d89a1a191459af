import type { ReactNode } from "react";
import { useAdminNavigation } from "@/app/navigation/adminRoutes";
import { ListRow } from "@/components/ListRow";

export function VehicleHistoryRow({ vehicleId }: { vehicleId: string }): ReactNode {
  const navigation = useAdminNavigation();
  return (
    <ListRow
      icon="history"
      title="History"
      subtitle="Alarms and rotations"
      hasChevron
      onPress={() => navigation.navigate("VehicleHistory", { vehicleId })}
    />
  );
}
