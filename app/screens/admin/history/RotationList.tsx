import { useCallback, type ReactElement, type ReactNode } from "react";
import { PagedList } from "@/app/screens/admin/shared/PagedList";
import { useUserNames } from "@/app/screens/admin/shared/useUserNames";
import type { RotationLog } from "@/domain/model";
import type { WatchItems } from "@/hooks/useListQuery";
import { useWallTime } from "@/hooks/useNow";
import { useAdminServices } from "@/hooks/useServices";
import { getUserName } from "@/services/oversight/displayNames";
import { RotationRow } from "./RotationRow";

interface RotationListProps {
  vehicleId: string;
  emptyState: ReactElement;
}

export function RotationList({ vehicleId, emptyState }: RotationListProps): ReactNode {
  const { adminRepository } = useAdminServices();
  const userNames = useUserNames();
  const now = useWallTime();
  const watchRotations = useCallback<WatchItems<RotationLog>>(
    (limit, observer) => adminRepository.watchRotations(vehicleId, limit, observer),
    [adminRepository, vehicleId],
  );
  return (
    <PagedList
      subject="rotations"
      watchItems={watchRotations}
      emptyState={emptyState}
      renderRow={(rotation, edges) => (
        <RotationRow
          rotation={rotation}
          userName={getUserName(userNames, rotation.by)}
          now={now}
          {...edges}
        />
      )}
    />
  );
}
