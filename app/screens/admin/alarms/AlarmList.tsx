import { useCallback, useState, type ReactElement, type ReactNode } from "react";
import { PagedList } from "@/app/screens/admin/shared/PagedList";
import { useUserNames } from "@/app/screens/admin/shared/useUserNames";
import type { Alarm } from "@/domain/model";
import type { WatchItems } from "@/hooks/useListQuery";
import { useWallTime } from "@/hooks/useNow";
import { useAdminServices } from "@/hooks/useServices";
import type { AlarmFilter } from "@/services/ports/backend";
import { AdminAlarmRow } from "./AdminAlarmRow";
import { RepairSheet } from "./RepairSheet";

interface AlarmListProps {
  /** Must keep its identity; to show another list, give this component another `key`. */
  filter: AlarmFilter;
  emptyState: ReactElement;
  onOpenVehicle?: (vehicleId: string) => void;
}

export function AlarmList({ filter, emptyState, onOpenVehicle }: AlarmListProps): ReactNode {
  const { fleetRepository } = useAdminServices();
  const userNames = useUserNames();
  const now = useWallTime();
  const [selectedAlarm, setSelectedAlarm] = useState<Alarm | null>(null);
  const watchAlarms = useCallback<WatchItems<Alarm>>(
    (limit, observer) => fleetRepository.watchAlarms(filter, limit, observer),
    [filter, fleetRepository],
  );
  return (
    <>
      <PagedList
        subject="alarms"
        watchItems={watchAlarms}
        emptyState={emptyState}
        renderRow={(alarm, edges) => (
          <AdminAlarmRow
            alarm={alarm}
            userNames={userNames}
            now={now}
            onRepair={setSelectedAlarm}
            onOpenVehicle={onOpenVehicle}
            {...edges}
          />
        )}
      />
      {selectedAlarm && (
        <RepairSheet alarm={selectedAlarm} now={now} onClose={() => setSelectedAlarm(null)} />
      )}
    </>
  );
}
