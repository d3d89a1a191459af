import { useState, type ReactElement, type ReactNode } from "react";
import { useAdminNavigation } from "@/app/navigation/adminRoutes";
import { ListControls } from "@/app/screens/admin/shared/ListControls";
import { RowList } from "@/app/screens/admin/shared/RowList";
import { StaleListStrip } from "@/app/screens/admin/shared/StaleListStrip";
import { EmptyState } from "@/components/EmptyState";
import { SearchField } from "@/components/Form/SearchField";
import { Header } from "@/components/Header";
import { QueryPlaceholder } from "@/components/QueryPlaceholder";
import { Screen } from "@/components/Screen";
import { SectionLabel } from "@/components/SectionLabel";
import { formatCount } from "@/domain/text";
import { useWallTime } from "@/hooks/useNow";
import { searchCoupledDrivers, type CoupledDriver } from "@/services/oversight/coupledDrivers";
import { CoupledDriverRow } from "./CoupledDriverRow";
import { ReleaseSheet } from "./ReleaseSheet";
import { useCoupledDrivers } from "./useCoupledDrivers";

export function CoupledScreen(): ReactNode {
  const navigation = useAdminNavigation();
  const now = useWallTime();
  const { drivers, isRefreshing, errorCode, refreshDrivers } = useCoupledDrivers();
  const [query, setQuery] = useState("");
  const [selectedDriver, setSelectedDriver] = useState<CoupledDriver | null>(null);
  const matches = searchCoupledDrivers(drivers ?? [], query);

  function renderPlaceholder(): ReactElement {
    if (!drivers)
      return <QueryPlaceholder subject="drivers" errorCode={errorCode} onRetry={refreshDrivers} />;
    if (drivers.length > 0) {
      return (
        <EmptyState
          illustration="noResults"
          title="No matches"
          message="No coupled driver or unit has that name or number."
          action={{ label: "Clear search", variant: "neutral", onPress: () => setQuery("") }}
        />
      );
    }
    return (
      <EmptyState
        illustration="truck"
        title="Nothing is coupled"
        message="Drivers appear here with their units as soon as they couple."
        action={{
          label: "View vehicles",
          variant: "neutral",
          onPress: () => navigation.navigate("Tabs", { screen: "Vehicles" }),
        }}
      />
    );
  }

  return (
    <Screen header={<Header title="Coupled" />} isScrollable={false} isPadded={false}>
      {drivers && <StaleListStrip errorCode={errorCode} onRetry={refreshDrivers} />}
      <ListControls>
        <SearchField placeholder="Search driver or unit" value={query} onChangeText={setQuery} />
        {matches.length > 0 && <SectionLabel label={formatCount(matches.length, "driver")} />}
      </ListControls>
      <RowList
        items={matches}
        keyExtractor={({ coupling }) => coupling.id}
        renderRow={(driver, edges) => (
          <CoupledDriverRow driver={driver} now={now} onRelease={setSelectedDriver} {...edges} />
        )}
        isRefreshing={isRefreshing}
        onRefresh={refreshDrivers}
        ListEmptyComponent={renderPlaceholder()}
      />
      {selectedDriver && (
        <ReleaseSheet driver={selectedDriver} onClose={() => setSelectedDriver(null)} />
      )}
    </Screen>
  );
}
