import type { ReactNode } from "react";
import type { AdminScreenProps } from "@/app/navigation/adminRoutes";
import { MissingVehicleScreen } from "@/app/screens/admin/shared/MissingVehicleScreen";
import { duplicateSettings, NEW_VEHICLE_SETTINGS } from "@/domain/vehicleSettings";
import { useUnit } from "@/hooks/useFleet";
import { VehicleEditor } from "./VehicleEditor";

interface StoredVehicleEditorProps {
  mode: "edit" | "duplicate";
  vehicleId: string;
}

function StoredVehicleEditor({ mode, vehicleId }: StoredVehicleEditorProps): ReactNode {
  const unit = useUnit(vehicleId);
  if (!unit) return <MissingVehicleScreen vehicleId={vehicleId} />;
  return mode === "edit" ? (
    <VehicleEditor initialSettings={unit.vehicle} initialUnit={unit} />
  ) : (
    <VehicleEditor initialSettings={duplicateSettings(unit.vehicle)} />
  );
}

export function VehicleEditorScreen({ route }: AdminScreenProps<"VehicleEditor">): ReactNode {
  if (route.params.mode === "add") return <VehicleEditor initialSettings={NEW_VEHICLE_SETTINGS} />;
  return <StoredVehicleEditor {...route.params} />;
}
