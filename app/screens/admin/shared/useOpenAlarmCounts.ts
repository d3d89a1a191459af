import { useMemo } from "react";
import { useAdminServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { countOpenAlarms, type OpenAlarmCounts } from "@/services/oversight/alarmCounts";

/** Returns undefined until the server has answered. */
export function useOpenAlarmCounts(): OpenAlarmCounts | undefined {
  const { activeAlarmQuery, unresolvedAlarmQuery } = useAdminServices().oversight;
  const activeAlarms = useStoreValue(activeAlarmQuery.store, ({ value }) => value);
  const unresolvedAlarms = useStoreValue(unresolvedAlarmQuery.store, ({ value }) => value);
  return useMemo(
    () => activeAlarms && unresolvedAlarms && countOpenAlarms(activeAlarms, unresolvedAlarms),
    [activeAlarms, unresolvedAlarms],
  );
}
