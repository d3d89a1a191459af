import type { ReactNode } from "react";
import type { AdminScreenProps } from "@/app/navigation/adminRoutes";
import { MissingVehicleScreen } from "@/app/screens/admin/shared/MissingVehicleScreen";
import { EmptyState } from "@/components/EmptyState";
import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { listPositions } from "@/domain/positions";
import { useUnit } from "@/hooks/useFleet";
import { SensorAssignment } from "./SensorAssignment";

export function AssignSensorScreen({
  navigation,
  route,
}: AdminScreenProps<"AssignSensor">): ReactNode {
  const { vehicleId, position } = route.params;
  const unit = useUnit(vehicleId);
  const goBack = (): void => navigation.goBack();

  if (!unit || unit.vehicle.deletedAt) return <MissingVehicleScreen vehicleId={vehicleId} />;
  if (!listPositions(unit.vehicle.axles).includes(position)) {
    return (
      <Screen header={<Header title={`Assign ${position}`} onBack={goBack} />}>
        <EmptyState
          illustration="noSensors"
          title="The layout changed"
          message={`${unit.vehicle.unitNumber} no longer has a tire at ${position}.`}
          action={{ label: "Back to the tire map", onPress: goBack }}
        />
      </Screen>
    );
  }
  return <SensorAssignment unit={unit} position={position} />;
}
