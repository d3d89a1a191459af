import type { ReactNode } from "react";
import { useAdminNavigation } from "@/app/navigation/adminRoutes";
import { StaleListStrip } from "@/app/screens/admin/shared/StaleListStrip";
import { Button } from "@/components/Button";
import { Header } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { QueryPlaceholder } from "@/components/QueryPlaceholder";
import { Screen } from "@/components/Screen";
import { useFleet } from "@/hooks/useFleet";
import { useAdminServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { EmptyFleet } from "./EmptyFleet";
import { VehicleList } from "./VehicleList";

export function AdminHomeScreen(): ReactNode {
  const navigation = useAdminNavigation();
  const { oversight } = useAdminServices();
  const { units, isRefreshing, errorCode, refreshFleet } = useFleet();
  const activeAlarmErrorCode = useStoreValue(
    oversight.activeAlarmQuery.store,
    (query) => query.errorCode,
  );
  const unresolvedAlarmErrorCode = useStoreValue(
    oversight.unresolvedAlarmQuery.store,
    (query) => query.errorCode,
  );
  const openEditor = (): void => navigation.navigate("VehicleEditor", { mode: "add" });
  const openImport = (): void => navigation.navigate("Import");

  function refreshList(): void {
    refreshFleet();
    oversight.refreshBadges();
  }

  const header = (
    <Header
      title="Vehicles"
      left={
        <IconButton
          icon="tray-arrow-down"
          accessibilityLabel="Import and export"
          onPress={openImport}
        />
      }
      right={
        <Button
          label="Add"
          accessibilityLabel="Add vehicle"
          icon="plus"
          size="compact"
          onPress={openEditor}
        />
      }
    />
  );

  if (!units) {
    return (
      <Screen header={header}>
        <QueryPlaceholder subject="vehicles" errorCode={errorCode} onRetry={refreshList} />
      </Screen>
    );
  }
  if (units.length === 0) {
    return (
      <Screen header={header}>
        <EmptyFleet onAdd={openEditor} onImport={openImport} />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false} isPadded={false}>
      <StaleListStrip
        errorCode={errorCode ?? activeAlarmErrorCode ?? unresolvedAlarmErrorCode}
        onRetry={refreshList}
      />
      <VehicleList units={units} isRefreshing={isRefreshing} onRefresh={refreshList} />
    </Screen>
  );
}
