import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { StatTile } from "@/components/StatTile";
import { SPACING } from "@/constants/spacing";
import type { ImportPlan } from "@/domain/csv/planImport";
import type { ImportProgress } from "@/services/transfer/ImportRun";

interface AddedCountsProps {
  plan: ImportPlan;
  progress: ImportProgress;
}

export function AddedCounts({ plan, progress }: AddedCountsProps): ReactNode {
  return (
    <View style={styles.row}>
      {plan.newVehicles.length > 0 && (
        <StatTile
          label="Vehicles added"
          value={`${progress.addedVehicleCount} of ${plan.newVehicles.length}`}
        />
      )}
      {plan.newSensorCount > 0 && (
        <StatTile
          label="Sensors added"
          value={`${progress.addedSensorCount} of ${plan.newSensorCount}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
});
