import { useState, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import type { AdminScreenProps } from "@/app/navigation/adminRoutes";
import { VehicleHistoryRow } from "@/app/screens/admin/history/VehicleHistoryRow";
import { MissingVehicleScreen } from "@/app/screens/admin/shared/MissingVehicleScreen";
import { OfflineEditStrip } from "@/app/screens/admin/shared/OfflineEditStrip";
import { Button } from "@/components/Button";
import { Header } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { ListGroup } from "@/components/ListGroup";
import { Screen } from "@/components/Screen";
import { SensorTile } from "@/components/SensorTile";
import { TireMap } from "@/components/TireMap";
import type { Position } from "@/domain/model";
import type { PositionedSensor } from "@/domain/vehicleSettings";
import { findNextUnboundPosition } from "@/domain/walkingOrder";
import { useUnit } from "@/hooks/useFleet";
import { useAdminServices } from "@/hooks/useServices";
import { BoundSensorSheet } from "./BoundSensorSheet";
import { LimitsRow } from "./LimitsRow";
import { SensorProgress } from "./SensorProgress";

const MAP_TO_WINDOW_HEIGHT_RATIO = 0.45;

export function TireMapScreen({ navigation, route }: AdminScreenProps<"TireMap">): ReactNode {
  const { vehicleId } = route.params;
  const { vehicles } = useAdminServices();
  const unit = useUnit(vehicleId);
  const windowHeight = useWindowDimensions().height;
  const [selectedSensor, setSelectedSensor] = useState<PositionedSensor | null>(null);

  if (!unit || unit.vehicle.deletedAt) return <MissingVehicleScreen vehicleId={vehicleId} />;
  const { vehicle, sensors } = unit;
  const nextPosition = findNextUnboundPosition(unit);

  function openEditor(): void {
    navigation.navigate("VehicleEditor", { mode: "edit", vehicleId });
  }

  function openAssignSensor(position: Position): void {
    setSelectedSensor(null);
    navigation.navigate("AssignSensor", { vehicleId, position });
  }

  function selectPosition(position: Position): void {
    const sensorId = sensors[position];
    if (sensorId) setSelectedSensor({ position, sensorId });
    else openAssignSensor(position);
  }

  function removeSensor({ position, sensorId: expectedSensorId }: PositionedSensor): Promise<void> {
    return vehicles.changeBinding({ vehicleId, position, expectedSensorId, sensorId: null });
  }

  const header = (
    <>
      <Header
        title={vehicle.unitNumber}
        onBack={() => navigation.goBack()}
        right={
          <IconButton
            icon="pencil-outline"
            accessibilityLabel="Edit vehicle"
            onPress={openEditor}
          />
        }
      />
      <OfflineEditStrip />
    </>
  );
  const footer = nextPosition && (
    <Button label={`Assign next: ${nextPosition}`} onPress={() => openAssignSensor(nextPosition)} />
  );

  return (
    <Screen header={header} footer={footer}>
      <SensorProgress unit={unit} />
      <TireMap
        units={[{ id: vehicleId, type: vehicle.type, axles: vehicle.axles, subtitle: "Front" }]}
        availableHeight={windowHeight * MAP_TO_WINDOW_HEIGHT_RATIO}
        renderTire={(position) => (
          <SensorTile
            position={position}
            sensorId={sensors[position]}
            isSelected={position === selectedSensor?.position}
            onPress={() => selectPosition(position)}
          />
        )}
      />
      <ListGroup>
        <LimitsRow vehicle={vehicle} onPress={openEditor} />
        <VehicleHistoryRow vehicleId={vehicleId} />
      </ListGroup>
      {selectedSensor && (
        <BoundSensorSheet
          sensor={selectedSensor}
          isCoupled={vehicle.coupledBy !== null}
          onReplace={() => openAssignSensor(selectedSensor.position)}
          onRemove={() => removeSensor(selectedSensor)}
          onClose={() => setSelectedSensor(null)}
        />
      )}
    </Screen>
  );
}
