import type { ReactNode } from "react";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import { Notice } from "@/components/Notice";
import { ERROR_MESSAGES } from "@/constants/errorMessages";
import type { UnavailableUnit } from "@/domain/unitAvailability";

interface UnavailableUnitNoticeProps {
  unit: UnavailableUnit;
  tractorId: string;
  onRemoveTrailer: (vehicleId: string) => void;
}

export function UnavailableUnitNotice({
  unit,
  tractorId,
  onRemoveTrailer,
}: UnavailableUnitNoticeProps): ReactNode {
  const navigation = useDriverNavigation();
  const action =
    unit.vehicleId === tractorId
      ? { label: "Pick another tractor", onPress: () => navigation.popTo("PickTractor") }
      : { label: "Remove this trailer", onPress: () => onRemoveTrailer(unit.vehicleId) };
  return (
    <Notice
      variant="error"
      title={unit.reason === "held" ? ERROR_MESSAGES.couplingConflict : "Unit not available"}
      message={unit.message}
      actions={[action]}
    />
  );
}
