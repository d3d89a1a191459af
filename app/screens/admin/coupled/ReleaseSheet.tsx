import type { ReactNode } from "react";
import { ConfirmRequestSheet } from "@/app/screens/admin/shared/ConfirmRequestSheet";
import { formatList } from "@/domain/text";
import { useAdminServices } from "@/hooks/useServices";
import type { CoupledDriver } from "@/services/oversight/coupledDrivers";
import { UnitBadges } from "./UnitBadges";

interface ReleaseSheetProps {
  driver: CoupledDriver;
  onClose: () => void;
}

export function ReleaseSheet({ driver, onClose }: ReleaseSheetProps): ReactNode {
  const { oversight } = useAdminServices();
  const { coupling, driverName, unitNumbers } = driver;
  return (
    <ConfirmRequestSheet
      title={`Release ${driverName}'s units?`}
      message={`Another driver can then couple them, and any active alarm becomes unresolved. ${driverName} is told, and keeps getting tire alerts until they stop monitoring.`}
      confirmLabel="Release units"
      successMessage={`Released ${formatList(unitNumbers)}`}
      variant="destructive"
      sendRequest={() => oversight.releaseCoupling(coupling.id)}
      onClose={onClose}
    >
      <UnitBadges unitNumbers={unitNumbers} />
    </ConfirmRequestSheet>
  );
}
