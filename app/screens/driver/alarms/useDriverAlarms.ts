import { useCallback } from "react";
import type { Alarm } from "@/domain/model";
import { listPastAlarms } from "@/domain/pastAlarms";
import type { WatchItems } from "@/hooks/useListQuery";
import { usePagedQuery, type PagedQuery } from "@/hooks/usePagedQuery";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";

interface DriverAlarms {
  /** Worst first. */
  openAlarms: Alarm[];
  /** Newest first. */
  pastAlarms: Alarm[];
  queuedIds: ReadonlySet<string>;
  query: PagedQuery<Alarm>;
}

/** Merges the server's records with this phone's, which are newer and also exist offline. */
export function useDriverAlarms(): DriverAlarms {
  const { fleetRepository, monitoring, syncQueue, user } = useDriverServices();
  const watchAlarms = useCallback<WatchItems<Alarm>>(
    (limit, observer) => fleetRepository.watchAlarms({ driverId: user.id }, limit, observer),
    [fleetRepository, user.id],
  );
  const query = usePagedQuery("driver alarms", watchAlarms);
  const openAlarms = useStoreValue(monitoring.alarms.store, (state) => state.alarms).map(
    (alarm) => alarm.record,
  );
  const queuedAlarms = useStoreValue(syncQueue.store, (state) => state.operations).flatMap(
    (operation) => (operation.type === "saveAlarm" ? [operation.alarm] : []),
  );

  return {
    openAlarms,
    pastAlarms: listPastAlarms({ serverAlarms: query.items ?? [], queuedAlarms, openAlarms }),
    queuedIds: new Set(queuedAlarms.map((alarm) => alarm.id)),
    query,
  };
}
