import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import { ScanBlockedCard } from "@/app/screens/permissions/ScanBlockedCard";
import { ActionTile } from "@/components/ActionTile";
import { ListSection } from "@/components/ListSection";
import { SPACING } from "@/constants/spacing";
import { formatDateTime } from "@/domain/dateText";
import { summarizeTires } from "@/domain/tireSummary";
import { useWallTime } from "@/hooks/useNow";
import { useScanBlocker } from "@/hooks/useScanBlocker";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreState } from "@/hooks/useStoreValue";
import { listSnapshots } from "@/services/monitor/TireStores";
import type { CurrentCoupling } from "@/services/storage/storageSchema";
import { CoupledUnitRow } from "./CoupledUnitRow";
import { SummaryCard } from "./SummaryCard";
import { UncoupleSheet } from "./UncoupleSheet";

export function CoupledHome({ current }: { current: CurrentCoupling }): ReactNode {
  const navigation = useDriverNavigation();
  const { units } = useStoreState(useDriverServices().monitoring.tires.store);
  const blocker = useScanBlocker();
  const now = useWallTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { tractorId, trailerIds, startedAt } = current.coupling;
  return (
    <>
      {blocker ? (
        <ScanBlockedCard blocker={blocker} />
      ) : (
        <SummaryCard trailerCount={trailerIds.length} />
      )}
      <ListSection label={`Coupled since ${formatDateTime(startedAt, now)}`}>
        {units.map((unit, unitIndex) => (
          <CoupledUnitRow
            key={unit.vehicle.id}
            unit={unit}
            unitIndex={unitIndex}
            summary={blocker ? null : summarizeTires(listSnapshots(unit))}
          />
        ))}
      </ListSection>
      <View style={styles.actions}>
        <ActionTile
          icon="swap-horizontal"
          label="Change trailers"
          onPress={() => navigation.navigate("PickTrailers", { tractorId })}
        />
        <ActionTile
          icon="clipboard-check-outline"
          label="Pre-trip check"
          onPress={() => navigation.navigate("PreTrip")}
        />
        <ActionTile icon="link-variant-off" label="Uncouple" onPress={() => setIsSheetOpen(true)} />
      </View>
      <UncoupleSheet current={current} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: SPACING.sm },
});
