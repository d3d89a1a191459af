import type { ReactNode } from "react";
import { PermissionsLinkRow } from "@/app/screens/permissions/PermissionsLinkRow";
import { DongleStatusRow } from "@/app/screens/settings/DongleStatusRow";
import { VolumeRow } from "@/app/screens/settings/VolumeRow";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { Notice } from "@/components/Notice";
import { useServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import type { TestAlertResult } from "./useAlertFindings";

const RESULT_BADGES = {
  untested: { label: "Not tested", tone: "neutral" },
  heard: { label: "Heard", icon: "check", tone: "ok" },
  notHeard: { label: "Not heard", tone: "warn" },
} as const;

export function AlertChecks({ testResult }: { testResult: TestAlertResult }): ReactNode {
  const { permissions } = useServices();
  const isBatteryOptimized = useStoreValue(
    permissions.store,
    ({ report }) => report?.isBatteryOptimized,
  );
  return (
    <>
      <ListSection label="Alerts">
        <VolumeRow />
        <PermissionsLinkRow />
        <DongleStatusRow />
        <ListRow title="Test alert" trailing={<Badge {...RESULT_BADGES[testResult]} />} />
      </ListSection>
      {isBatteryOptimized && (
        <Notice
          icon="battery-alert-variant-outline"
          title="Battery optimization is on"
          message="It can stop alerts with the screen off. Set Haulgauge's battery use to Unrestricted, and keep your phone charging."
          actions={[{ label: "Open app settings", onPress: () => permissions.openSettings("app") }]}
        />
      )}
    </>
  );
}
