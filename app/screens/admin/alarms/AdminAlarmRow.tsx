import { memo, type ReactNode } from "react";
import { AlarmRow } from "@/components/AlarmRow";
import { Button } from "@/components/Button";
import type { RowEdges } from "@/components/ListCell/rowEdges";
import { getAlarmStatus } from "@/domain/alarmStatus";
import type { Alarm } from "@/domain/model";
import { useUnit } from "@/hooks/useFleet";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { getUnitNumber } from "@/services/oversight/displayNames";
import { AlarmDetails } from "./AlarmDetails";

interface AdminAlarmRowProps extends RowEdges {
  alarm: Alarm;
  userNames: ReadonlyMap<string, string>;
  now: number;
  onRepair: (alarm: Alarm) => void;
  onOpenVehicle: ((vehicleId: string) => void) | undefined;
}

export const AdminAlarmRow = memo(function AdminAlarmRow({
  alarm,
  userNames,
  now,
  onRepair,
  onOpenVehicle,
  ...edges
}: AdminAlarmRowProps): ReactNode {
  const unit = useUnit(alarm.vehicleId);
  const displayUnits = useDisplayUnits();
  const canOpenVehicle = onOpenVehicle && unit?.vehicle.deletedAt === null;
  return (
    <AlarmRow
      alarm={alarm}
      unitNumber={getUnitNumber(unit)}
      displayUnits={displayUnits}
      now={now}
      action={
        getAlarmStatus(alarm) === "unresolved" && (
          <Button
            label="Mark repaired"
            icon="wrench-outline"
            variant="outlined"
            size="compact"
            onPress={() => onRepair(alarm)}
          />
        )
      }
      onPress={canOpenVehicle ? () => onOpenVehicle(alarm.vehicleId) : undefined}
      {...edges}
    >
      <AlarmDetails alarm={alarm} userNames={userNames} now={now} />
    </AlarmRow>
  );
});
