import { useEffect, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { PermissionList, SCAN_PERMISSION_NAMES } from "@/app/screens/permissions/PermissionList";
import { ScanBlockedCard } from "@/app/screens/permissions/ScanBlockedCard";
import { Button } from "@/components/Button";
import { IconTile } from "@/components/IconTile";
import { SPACING } from "@/constants/spacing";
import { useScanBlocker } from "@/hooks/useScanBlocker";
import { useServices } from "@/hooks/useServices";
import { DiscoveredSensorList, type DiscoveredSensorListProps } from "./DiscoveredSensorList";
import { InstructionCard } from "./InstructionCard";

export function AutoLearnTab(props: DiscoveredSensorListProps): ReactNode {
  const { session, position } = props;
  const { permissions } = useServices();
  const blocker = useScanBlocker();
  // A failing scan is retried only while it has a subscriber.
  const canScan = blocker === null || blocker === "scanFailing";

  useEffect(() => {
    if (canScan) session.startScan();
    else session.stopScan();
  }, [canScan, position, session]);
  useEffect(() => () => session.stopScan(), [session]);

  if (!blocker) return <DiscoveredSensorList {...props} />;
  const needsPermission = blocker === "bluetoothPermission" || blocker === "preciseLocation";
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {needsPermission ? (
        <>
          <InstructionCard
            leading={<IconTile icon="access-point" />}
            title="Let Haulgauge find sensors"
            message="Auto-learn needs these permissions. Manual and QR scan don't."
          />
          <PermissionList names={SCAN_PERMISSION_NAMES} />
          <Button
            label="Open system settings"
            variant="outlined"
            onPress={() => permissions.openSettings("app")}
          />
        </>
      ) : (
        <ScanBlockedCard blocker={blocker} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});
