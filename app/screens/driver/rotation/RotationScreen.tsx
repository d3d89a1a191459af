import { useState, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import type { DriverScreenProps } from "@/app/navigation/driverRoutes";
import { Button } from "@/components/Button";
import { SegmentedControl } from "@/components/Form/SegmentedControl";
import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { SensorTile } from "@/components/SensorTile";
import { Text } from "@/components/Text";
import { TireMap } from "@/components/TireMap";
import { showToast } from "@/components/Toast";
import { formatUnitRole } from "@/domain/couplings";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { RotationPreview } from "./RotationPreview";
import { useRotationSelection } from "./useRotationSelection";

/** The height of the system bars, header, unit selector, hint, preview and footer. */
const CONTROLS_HEIGHT = 390;
const SELECTION_FLAGS = ["FROM", "TO"];

export function RotationScreen({
  navigation,
  route: { params },
}: DriverScreenProps<"Rotation">): ReactNode {
  const { coupling, monitoring } = useDriverServices();
  const units = useStoreValue(monitoring.tires.store, (state) => state.units);
  const [vehicleId, setVehicleId] = useState(params?.vehicleId);
  const { height: windowHeight } = useWindowDimensions();
  const unit = units.find(({ vehicle }) => vehicle.id === vehicleId) ?? units[0];
  const { selection, selectPosition, clearSelection } = useRotationSelection(
    unit?.sensors ?? {},
    params?.position,
  );
  if (!unit) return null;

  const { vehicle, sensors } = unit;
  const [fromPosition, toPosition] = selection;
  const isMove = toPosition !== undefined && !sensors[toPosition];

  function selectUnit(nextVehicleId: string): void {
    setVehicleId(nextVehicleId);
    clearSelection();
  }

  function saveRotation(): void {
    if (!fromPosition || !toPosition) return;
    coupling.rotateSensors({ vehicleId: vehicle.id, fromPosition, toPosition });
    showToast(
      isMove
        ? `Moved ${fromPosition} to ${toPosition}`
        : `Swapped ${fromPosition} and ${toPosition}`,
    );
    clearSelection();
  }

  return (
    <Screen
      header={<Header title="Rotate tires" onClose={() => navigation.goBack()} />}
      footer={
        <Button
          label={isMove ? "Move sensor" : "Swap sensors"}
          isDisabled={!toPosition}
          onPress={saveRotation}
        />
      }
    >
      {units.length > 1 && (
        <SegmentedControl
          accessibilityLabel="Unit"
          options={units.map((option, index) => ({
            value: option.vehicle.id,
            label: formatUnitRole(index),
          }))}
          value={vehicle.id}
          onChange={selectUnit}
        />
      )}
      <Text variant="detail" color="textSecondary" align="center">
        Tap the tire that moved, then where it is now.
      </Text>
      <TireMap
        availableHeight={windowHeight - CONTROLS_HEIGHT}
        units={[{ ...vehicle, title: vehicle.unitNumber, subtitle: "Front" }]}
        renderTire={(position) => (
          <SensorTile
            position={position}
            sensorId={sensors[position]}
            emptyIcon="minus"
            isSelected={selection.includes(position)}
            flag={SELECTION_FLAGS[selection.indexOf(position)]}
            onPress={() => selectPosition(position)}
          />
        )}
      />
      {fromPosition && toPosition && (
        <RotationPreview fromPosition={fromPosition} toPosition={toPosition} isMove={isMove} />
      )}
    </Screen>
  );
}
