import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useDriverNavigation, type DriverTabParams } from "@/app/navigation/driverRoutes";
import { ConnectionBadge } from "@/app/screens/driver/status/ConnectionBadge";
import { DriverNotices } from "@/app/screens/driver/status/DriverNotices";
import { ScanBlockedCard } from "@/app/screens/permissions/ScanBlockedCard";
import { EmptyState } from "@/components/EmptyState";
import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { useScanBlocker } from "@/hooks/useScanBlocker";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { LiveTireMap } from "./LiveTireMap";
import { SummaryBar } from "./SummaryBar";
import { UnitsToggle } from "./UnitsToggle";

export function LiveMonitorScreen({
  route,
}: BottomTabScreenProps<DriverTabParams, "Monitor">): ReactNode {
  const navigation = useDriverNavigation();
  const units = useStoreValue(useDriverServices().monitoring.tires.store, (state) => state.units);
  const blocker = useScanBlocker();
  const header = <Header title="Live Monitor" left={<ConnectionBadge />} right={<UnitsToggle />} />;

  if (blocker) {
    return (
      <Screen header={header} contentStyle={styles.blocked}>
        <ScanBlockedCard blocker={blocker} />
      </Screen>
    );
  }
  if (units.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="noSensors"
          title="No tires to watch yet"
          message="Once you are coupled, every tire shows up here, live."
          action={{
            label: "Couple a vehicle",
            icon: "link-variant",
            onPress: () => navigation.navigate("PickTractor"),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false} isPadded={false}>
      <SummaryBar />
      <DriverNotices />
      <LiveTireMap units={units} requestedVehicleId={route.params?.vehicleId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  blocked: { justifyContent: "center" },
});
