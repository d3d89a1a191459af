import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { SelectionMark } from "@/components/SelectionMark";
import { joinDetails } from "@/domain/vehicleText";
import { useAdminServices } from "@/hooks/useServices";
import { useStoreState, useStoreValue } from "@/hooks/useStoreValue";
import type { SensorSelection } from "./sensorSelection";

/** Offers each ID of the last scanned kit. Those already assigned move to the end. */
export function KitSensorList({ selectedId, onSelect }: SensorSelection): ReactNode {
  const { fleet, sensorKit } = useAdminServices();
  const sensorIds = useStoreValue(sensorKit, (state) => state.sensorIds);
  // Renders again when a binding changes, which `findSensor` alone would not cause.
  useStoreState(fleet.store);

  if (sensorIds.length === 0) return null;
  const sensors = sensorIds.map((sensorId) => ({ sensorId, holder: fleet.findSensor(sensorId) }));
  const unboundSensors = sensors.filter(({ holder }) => !holder);
  const boundSensors = sensors.filter(({ holder }) => holder);
  const countText = `${unboundSensors.length} of ${sensors.length} unassigned`;
  return (
    <>
      <ListSection label={joinDetails("Pick from the kit", countText)}>
        {[...unboundSensors, ...boundSensors].map(({ sensorId, holder }) => (
          <ListRow
            key={sensorId}
            role="radio"
            title={sensorId}
            subtitle={holder && `On ${holder.unit.vehicle.unitNumber} at ${holder.position}`}
            isDisabled={holder !== undefined}
            isSelected={sensorId === selectedId}
            trailing={!holder && <SelectionMark isSelected={sensorId === selectedId} />}
            onPress={() => onSelect(sensorId)}
          />
        ))}
      </ListSection>
      <Button
        label="Clear this kit"
        variant="text"
        onPress={() => sensorKit.setState({ sensorIds: [] })}
      />
    </>
  );
}
