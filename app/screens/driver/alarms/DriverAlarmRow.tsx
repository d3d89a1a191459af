import type { ReactNode } from "react";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import { AlarmRow } from "@/components/AlarmRow";
import type { RowEdges } from "@/components/ListCell/rowEdges";
import type { Alarm } from "@/domain/model";
import { useUnit } from "@/hooks/useFleet";
import { useDisplayUnits } from "@/hooks/usePrefs";

interface DriverAlarmRowProps extends RowEdges {
  alarm: Alarm;
  now: number;
  isOpen: boolean;
  isQueued: boolean;
}

export function DriverAlarmRow({ isOpen, isQueued, ...rowProps }: DriverAlarmRowProps): ReactNode {
  const { vehicleId, position } = rowProps.alarm;
  const navigation = useDriverNavigation();
  const unit = useUnit(vehicleId);
  const displayUnits = useDisplayUnits();
  return (
    <AlarmRow
      {...rowProps}
      unitNumber={unit?.vehicle.unitNumber}
      displayUnits={displayUnits}
      details={isQueued ? ["Waiting to sync"] : []}
      onPress={
        isOpen ? () => navigation.navigate("TireDetail", { vehicleId, position }) : undefined
      }
    />
  );
}
