import { useEffect, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { PermissionList } from "@/app/screens/permissions/PermissionList";
import { ScanBlockedCard } from "@/app/screens/permissions/ScanBlockedCard";
import { IconTile } from "@/components/IconTile";
import { SPACING } from "@/constants/spacing";
import { useScanBlocker } from "@/hooks/useScanBlocker";
import { DiscoveredSensorList, type DiscoveredSensorListProps } from "./DiscoveredSensorList";
import { InstructionCard } from "./InstructionCard";

const REQUIRED_PERMISSIONS = ["bluetooth", "preciseLocation"] as const;

export function AutoLearnTab(props: DiscoveredSensorListProps): ReactNode {
  const { session, position } = props;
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
            message="Auto-learn needs both permissions. Manual and QR scan work without them."
          />
          <PermissionList names={REQUIRED_PERMISSIONS} />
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
