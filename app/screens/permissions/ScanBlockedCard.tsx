import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import type { IllustrationName } from "@/components/Illustration";
import type { ScanProblem } from "@/hooks/useScanBlocker";
import { useServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import type { PermissionName, SettingsTarget } from "@/services/ports/permissions";

interface BlockerContent {
  illustration: IllustrationName;
  title: string;
  remedy: string;
  settingsTarget: SettingsTarget;
  permission?: PermissionName;
}

const BLOCKER_CONTENTS: Record<ScanProblem, BlockerContent> = {
  bluetoothPermission: {
    illustration: "bluetoothBlocked",
    title: "Bluetooth is not allowed",
    remedy: "allow Haulgauge to use Bluetooth",
    settingsTarget: "app",
    permission: "bluetooth",
  },
  bluetoothOff: {
    illustration: "bluetoothBlocked",
    title: "Bluetooth is off",
    remedy: "turn Bluetooth on",
    settingsTarget: "bluetooth",
  },
  scanFailing: {
    illustration: "bluetoothBlocked",
    title: "Bluetooth is not responding",
    remedy: "turn Bluetooth off and on again",
    settingsTarget: "bluetooth",
  },
  preciseLocation: {
    illustration: "locationBlocked",
    title: "Precise location is off",
    remedy: "allow precise location for Haulgauge",
    settingsTarget: "app",
    permission: "preciseLocation",
  },
  locationOff: {
    illustration: "locationBlocked",
    title: "Location is off",
    remedy: "turn on your phone's location",
    settingsTarget: "location",
  },
};

export function ScanBlockedCard({ blocker }: { blocker: ScanProblem }): ReactNode {
  const { permissions } = useServices();
  const statuses = useStoreValue(permissions.store, (state) => state.report?.statuses);
  const { illustration, title, remedy, settingsTarget, permission } = BLOCKER_CONTENTS[blocker];
  const canRequest = permission !== undefined && statuses?.[permission] === "requestable";
  return (
    <Card role="alert">
      <EmptyState
        illustration={illustration}
        title={title}
        message={`No tire sensor can be read until you ${remedy}.`}
      />
      {canRequest && (
        <Button label="Allow" onPress={() => void permissions.requestPermission(permission)} />
      )}
      <Button
        label="Open system settings"
        variant={canRequest ? "outlined" : "primary"}
        onPress={() => permissions.openSettings(settingsTarget)}
      />
    </Card>
  );
}
