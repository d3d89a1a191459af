import { useCallback, useState, type ReactNode } from "react";
import { useAdminNavigation } from "@/app/navigation/adminRoutes";
import { useCsvExport } from "@/app/screens/admin/shared/useCsvExport";
import { useOpenAlarmCounts } from "@/app/screens/admin/shared/useOpenAlarmCounts";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { UnderlineTabs } from "@/components/UnderlineTabs";
import { ALARM_STATUS_LABELS, type AlarmStatus } from "@/domain/alarmStatus";
import type { OpenAlarmCounts } from "@/services/oversight/alarmCounts";
import { formatLimitedNumber } from "@/services/oversight/limitedCount";
import { exportAlarms } from "@/services/transfer/csvExports";
import { AlarmList } from "./AlarmList";

const STATUSES: readonly AlarmStatus[] = ["active", "unresolved", "cleared"];

const EMPTY_STATES: Record<AlarmStatus, { message: string; nextStatus: AlarmStatus }> = {
  active: {
    message: "An alarm appears here as soon as a driver's phone reports it.",
    nextStatus: "unresolved",
  },
  unresolved: {
    message: "A unit that is uncoupled with an alarm waits here for its repair.",
    nextStatus: "cleared",
  },
  cleared: {
    message: "Alarms move here once the tire is back in range or repaired.",
    nextStatus: "active",
  },
};

function formatTabLabel(status: AlarmStatus, counts: OpenAlarmCounts | undefined): string {
  const label = ALARM_STATUS_LABELS[status];
  if (!counts || status === "cleared" || counts[status].count === 0) return label;
  return `${label} ${formatLimitedNumber(counts[status])}`;
}

/** Opens on the alarms that the tab's badge counts. */
function getInitialStatus(counts: OpenAlarmCounts | undefined): AlarmStatus {
  return counts?.active.count === 0 && counts.unresolved.count > 0 ? "unresolved" : "active";
}

export function AdminAlarmsScreen(): ReactNode {
  const navigation = useAdminNavigation();
  const counts = useOpenAlarmCounts();
  const [filter, setFilter] = useState({ status: getInitialStatus(counts) });
  const { isExporting, startExport } = useCsvExport(exportAlarms);
  const openVehicle = useCallback(
    (vehicleId: string) => navigation.navigate("TireMap", { vehicleId }),
    [navigation],
  );
  const { message, nextStatus } = EMPTY_STATES[filter.status];
  const exportButton = (
    <Button
      label="Export"
      accessibilityLabel="Export all alarms"
      icon="export-variant"
      variant="text"
      size="compact"
      isBusy={isExporting}
      onPress={startExport}
    />
  );

  return (
    <Screen
      header={<Header title="Alarms" right={exportButton} />}
      isScrollable={false}
      isPadded={false}
    >
      <UnderlineTabs
        options={STATUSES.map((value) => ({ value, label: formatTabLabel(value, counts) }))}
        value={filter.status}
        onChange={(status) => setFilter({ status })}
      />
      <AlarmList
        key={filter.status}
        filter={filter}
        onOpenVehicle={openVehicle}
        emptyState={
          <EmptyState
            illustration="noAlarms"
            title={`No ${filter.status} alarms`}
            message={message}
            action={{
              label: `View ${nextStatus} alarms`,
              variant: "neutral",
              onPress: () => setFilter({ status: nextStatus }),
            }}
          />
        }
      />
    </Screen>
  );
}
