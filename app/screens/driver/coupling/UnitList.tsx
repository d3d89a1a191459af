import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { getRowEdges } from "@/components/ListCell/rowEdges";
import { SectionLabel } from "@/components/SectionLabel";
import { ThemedRefreshControl } from "@/components/ThemedRefreshControl";
import { LIST_WINDOW_SIZE } from "@/constants/lists";
import { RADII, SPACING } from "@/constants/spacing";
import type { Unit, VehicleType } from "@/domain/model";
import { useTheme } from "@/hooks/useTheme";
import { buildSections, type PickerSection } from "./pickerSections";
import { UnitRow } from "./UnitRow";
import type { NearbyView } from "./useNearbyUnits";

const FLOATING_BUTTON_CLEARANCE = 64;

interface UnitListProps {
  type: VehicleType;
  units: readonly Unit[];
  /** A change scrolls the list to its first row. */
  query: string;
  nearby: NearbyView;
  selectedIds: readonly string[];
  isDisabled: boolean;
  isRefreshing: boolean;
  emptyState: ReactElement;
  onSelect: (vehicleId: string) => void;
  onRefresh: () => void;
}

function scrollToTop(list: SectionList<Unit, PickerSection> | null): void {
  list?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
}

export function UnitList(props: UnitListProps): ReactNode {
  const { type, units, query, nearby, selectedIds } = props;
  const { colors } = useTheme();
  const listRef = useRef<SectionList<Unit, PickerSection>>(null);
  const unlistedCount = units.filter(
    ({ vehicle }) => nearby.statuses.has(vehicle.id) && !nearby.listedStatuses.has(vehicle.id),
  ).length;

  useEffect(() => scrollToTop(listRef.current), [query]);

  function showNearbyUnits(): void {
    nearby.unfreezeOrder();
    scrollToTop(listRef.current);
  }

  return (
    <View style={styles.container}>
      <SectionList<Unit, PickerSection>
        ref={listRef}
        testID={`${type} list`}
        sections={buildSections(units, nearby.listedStatuses)}
        keyExtractor={({ vehicle }) => vehicle.id}
        renderSectionHeader={({ section }) =>
          section.key === "nearby" ? (
            <SectionLabel label="Near you" icon="access-point" color="brand" style={styles.label} />
          ) : (
            <SectionLabel label={`All available ${type}s`} style={styles.label} />
          )
        }
        renderItem={({ item: unit, index, section }) => (
          <UnitRow
            unit={unit}
            nearbyStatus={
              section.key === "nearby" ? nearby.statuses.get(unit.vehicle.id) : undefined
            }
            ordinal={selectedIds.indexOf(unit.vehicle.id) + 1}
            {...getRowEdges(index, section.data.length)}
            isDisabled={props.isDisabled}
            onSelect={props.onSelect}
          />
        )}
        ListEmptyComponent={props.emptyState}
        refreshControl={
          <ThemedRefreshControl refreshing={props.isRefreshing} onRefresh={props.onRefresh} />
        }
        initialNumToRender={12}
        windowSize={LIST_WINDOW_SIZE}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        onTouchStart={nearby.freezeOrder}
      />
      {unlistedCount > 0 && (
        <Button
          label={`Show ${unlistedCount} new near you`}
          icon="access-point"
          variant="outlined"
          size="compact"
          onPress={showNearbyUnits}
          style={[styles.floatingButton, { backgroundColor: colors.brandTint }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  label: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  floatingButton: {
    position: "absolute",
    bottom: SPACING.md,
    alignSelf: "center",
    borderRadius: RADII.pill,
  },
});
