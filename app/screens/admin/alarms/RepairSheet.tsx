import type { ReactNode } from "react";
import { ConfirmRequestSheet } from "@/app/screens/admin/shared/ConfirmRequestSheet";
import { AlarmRow } from "@/components/AlarmRow";
import type { Alarm } from "@/domain/model";
import { useUnit } from "@/hooks/useFleet";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { useAdminServices } from "@/hooks/useServices";
import { getUnitNumber } from "@/services/oversight/displayNames";

interface RepairSheetProps {
  alarm: Alarm;
  now: number;
  onClose: () => void;
}

export function RepairSheet({ alarm, now, onClose }: RepairSheetProps): ReactNode {
  const { oversight } = useAdminServices();
  const unitNumber = getUnitNumber(useUnit(alarm.vehicleId));
  const displayUnits = useDisplayUnits();
  return (
    <ConfirmRequestSheet
      title="Is this tire repaired?"
      message="The alarm is cleared in your name. This cannot be undone."
      confirmLabel="Yes, mark repaired"
      successMessage={`Alarm on ${unitNumber} marked repaired`}
      sendRequest={() => oversight.resolveAlarm(alarm.id)}
      onClose={onClose}
    >
      <AlarmRow
        alarm={alarm}
        unitNumber={unitNumber}
        displayUnits={displayUnits}
        now={now}
        isFirst
        isLast
      />
    </ConfirmRequestSheet>
  );
}
