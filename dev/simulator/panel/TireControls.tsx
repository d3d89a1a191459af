import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { SegmentedControl } from "@/components/Form/SegmentedControl";
import { Notice } from "@/components/Notice";
import { SectionLabel } from "@/components/SectionLabel";
import type { SensorSimulator } from "@/dev/simulator/SensorSimulator";
import { listPositions } from "@/domain/positions";
import type { DriverServices } from "@/services/createDriverServices";
import { ButtonGrid } from "./ButtonGrid";
import { SensorFaultControls } from "./SensorFaultControls";

const COLD_MORNING_VALUES = { kpa: 600, tempC: -15 };

interface TireControlsProps {
  driver: DriverServices;
  sensors: SensorSimulator;
}

export function TireControls({ driver, sensors }: TireControlsProps): ReactNode {
  const units = useStore(driver.coupling.store, (state) => state.current?.units) ?? [];
  const [vehicleId, setVehicleId] = useState("");
  const [selectedPosition, setSelectedPosition] = useState("");
  const unit = units.find(({ vehicle }) => vehicle.id === vehicleId) ?? units[0];
  if (!unit) return <Notice message="The tires of the units that you couple appear here." />;

  const positions = listPositions(unit.vehicle.axles).filter((position) => unit.sensors[position]);
  const position = positions.includes(selectedPosition) ? selectedPosition : (positions[0] ?? "");
  const sensorId = unit.sensors[position];
  const allSensors = units
    .flatMap((coupledUnit) => Object.values(coupledUnit.sensors))
    .map((id) => sensors.getSensor(id));
  return (
    <>
      <SegmentedControl
        accessibilityLabel="Simulated unit"
        options={units.map(({ vehicle }) => ({ value: vehicle.id, label: vehicle.unitNumber }))}
        value={unit.vehicle.id}
        onChange={setVehicleId}
      />
      <ButtonGrid
        buttons={positions.map((label) => ({
          label,
          variant: label === position ? "primary" : "neutral",
          onPress: () => setSelectedPosition(label),
        }))}
      />
      {sensorId && <SensorFaultControls sensor={sensors.getSensor(sensorId)} />}
      <SectionLabel label="Every tire" />
      <ButtonGrid
        buttons={[
          {
            label: "Cold morning",
            onPress: () =>
              allSensors.forEach((sensor) => sensor.overrideValues(COLD_MORNING_VALUES)),
          },
          {
            label: "Restore all",
            onPress: () => allSensors.forEach((sensor) => sensor.restoreTire()),
          },
        ]}
      />
    </>
  );
}
