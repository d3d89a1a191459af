import { type ReactNode, useCallback, useMemo, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { SearchField } from "@/components/Form/SearchField";
import { NoticeStrip } from "@/components/NoticeStrip";
import { QueryPlaceholder } from "@/components/QueryPlaceholder";
import { SPACING } from "@/constants/spacing";
import type { VehicleType } from "@/domain/model";
import { isHeldByOtherDriver } from "@/domain/unitAvailability";
import { useFleet } from "@/hooks/useFleet";
import { useDriverServices } from "@/hooks/useServices";
import { searchUnits } from "@/services/fleet/FleetCache";
import { NoUnitsState } from "./NoUnitsState";
import { UnitList } from "./UnitList";
import { useNearbyUnits } from "./useNearbyUnits";

interface UnitPickerProps {
  type: VehicleType;
  /** In order of selection. */
  selectedIds?: readonly string[];
  isDisabled?: boolean;
  onSelect: (vehicleId: string) => void;
}

/** A searchable list of the units of `type` that the driver can couple. */
export function UnitPicker({
  type,
  selectedIds = [],
  isDisabled = false,
  onSelect,
}: UnitPickerProps): ReactNode {
  const { user } = useDriverServices();
  const { units, errorCode, isRefreshing, refreshFleet } = useFleet();
  const nearby = useNearbyUnits();
  const { freezeOrder, unfreezeOrder } = nearby;
  const [query, setQuery] = useState("");
  const unitsOfType = useMemo(
    () => units?.filter(({ vehicle }) => vehicle.type === type) ?? [],
    [type, units],
  );
  const matchingUnits = searchUnits(unitsOfType, query);

  const selectUnit = useCallback(
    (vehicleId: string) => {
      Keyboard.dismiss();
      // A screen reader activates a row without a touch event.
      freezeOrder();
      onSelect(vehicleId);
    },
    [freezeOrder, onSelect],
  );

  function changeQuery(text: string): void {
    unfreezeOrder();
    setQuery(text);
  }

  function refreshList(): void {
    unfreezeOrder();
    refreshFleet();
  }

  const emptyState = units ? (
    <NoUnitsState
      type={type}
      query={query.trim()}
      heldUnits={matchingUnits}
      onClearSearch={() => changeQuery("")}
      onRefresh={refreshList}
    />
  ) : (
    <View style={styles.placeholder}>
      <QueryPlaceholder subject={`${type}s`} errorCode={errorCode} onRetry={refreshList} />
    </View>
  );

  return (
    <>
      {units && errorCode && (
        <NoticeStrip
          icon="cloud-off-outline"
          message={
            errorCode === "unavailable"
              ? "You're offline. You can still couple from this saved list."
              : "Could not update this list. Pull down to try again."
          }
        />
      )}
      <View style={styles.search}>
        <SearchField placeholder="Search unit number" value={query} onChangeText={changeQuery} />
      </View>
      <UnitList
        type={type}
        units={matchingUnits.filter(({ vehicle }) => !isHeldByOtherDriver(vehicle, user.id))}
        query={query}
        nearby={nearby}
        selectedIds={selectedIds}
        isDisabled={isDisabled}
        isRefreshing={isRefreshing}
        emptyState={emptyState}
        onSelect={selectUnit}
        onRefresh={refreshList}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  placeholder: { flexGrow: 1, paddingTop: SPACING.md },
});
