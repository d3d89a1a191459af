import { useContext, type ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { UserServicesContext } from "@/context/ServicesContext";
import { formatAlarmLine } from "@/domain/voiceLines";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { useStoreValue } from "@/hooks/useStoreValue";
import type { DriverServices } from "@/services/createDriverServices";

/** Uses none of the monitor's components, because one of them may be what failed to render. */
function MonitoringStatus({ driver }: { driver: DriverServices }): ReactNode {
  const displayUnits = useDisplayUnits();
  const isCoupled = useStoreValue(driver.coupling.store, (state) => state.current !== null);
  const alarm = useStoreValue(driver.monitoring.alarms.store, (state) =>
    state.alarms.find(({ record }) => !record.ackAt),
  );

  if (!isCoupled) return null;
  if (!alarm) return <Notice variant="success" message="This does not affect your tire alerts." />;
  return (
    <>
      <Notice variant="error" message={formatAlarmLine(alarm, displayUnits)} />
      <Button
        label="Acknowledge"
        variant="destructive"
        onPress={() => driver.announcer.acknowledgeAnnouncedAlarms()}
      />
    </>
  );
}

export function RecoveryScreen({ onReload }: { onReload: () => void }): ReactNode {
  const userServices = useContext(UserServicesContext);
  return (
    <Screen>
      <EmptyState
        illustration="error"
        title="This screen ran into a problem"
        message="Reload it to carry on."
        action={{ label: "Reload", icon: "refresh", onPress: onReload }}
      />
      {userServices?.role === "driver" && <MonitoringStatus driver={userServices} />}
    </Screen>
  );
}
