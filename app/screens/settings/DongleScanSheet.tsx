import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { PermissionList, SCAN_PERMISSION_NAMES } from "@/app/screens/permissions/PermissionList";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { SignalBars } from "@/components/SignalBars";
import { SkeletonList } from "@/components/SkeletonList";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";
import { type ScanProblem, useScanBlocker } from "@/hooks/useScanBlocker";
import { useDriverServices } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";
import type { DiscoveredDongle } from "@/services/dongle/watchDongles";
import { useDongleScan } from "./useDongleScan";

const BLOCKER_REMEDIES: Record<ScanProblem, string> = {
  bluetoothPermission: "Allow Bluetooth",
  bluetoothOff: "Turn on Bluetooth",
  scanFailing: "Turn Bluetooth off and on again",
  preciseLocation: "Allow precise location",
  locationOff: "Turn on location",
};

interface DongleScanSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

function ScanResults({ onPaired }: { onPaired: () => void }): ReactNode {
  const { dongle: dongleService } = useDriverServices();
  const { dongles, hasTimedOut } = useDongleScan();

  function pairDongle(dongle: DiscoveredDongle): void {
    dongleService.pairDongle(dongle);
    onPaired();
  }

  if (dongles.length === 0 && hasTimedOut) {
    return (
      <EmptyState
        illustration="noResults"
        title="No dongle found"
        message="Plug it into a powered USB port near this phone, and check that no other phone is using it."
      />
    );
  }
  if (dongles.length === 0) return <SkeletonList rowCount={1} />;
  return (
    <ListGroup>
      {dongles.map((dongle) => (
        <ListRow
          key={dongle.deviceId}
          icon="usb-flash-drive-outline"
          title={dongle.name}
          trailing={<SignalBars rssi={dongle.rssi} />}
          control={
            <Button
              label="Pair"
              accessibilityLabel={`Pair ${dongle.name}`}
              size="compact"
              onPress={() => pairDongle(dongle)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}

export function DongleScanSheet({ isOpen, onClose }: DongleScanSheetProps): ReactNode {
  const { colors } = useTheme();
  const scanBlocker = useScanBlocker();
  return (
    <Sheet isOpen={isOpen} title="Pair a voice dongle" onClose={onClose}>
      {scanBlocker ? (
        <>
          <Text color="textSecondary">{BLOCKER_REMEDIES[scanBlocker]} to find your dongle.</Text>
          <PermissionList names={SCAN_PERMISSION_NAMES} />
        </>
      ) : (
        <>
          <ScanResults onPaired={onClose} />
          <View style={styles.status}>
            <ActivityIndicator aria-hidden color={colors.brand} />
            <Text variant="detail" color="textSecondary">
              Looking for dongles nearby
            </Text>
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
});
