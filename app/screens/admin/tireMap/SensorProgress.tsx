import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";
import type { Unit } from "@/domain/model";
import { listPositions } from "@/domain/positions";

export function SensorProgress({ unit }: { unit: Unit }): ReactNode {
  const positions = listPositions(unit.vehicle.axles);
  const boundCount = positions.filter((position) => unit.sensors[position]).length;
  return (
    <Card variant="filled" style={styles.card}>
      <View style={styles.row}>
        <Text variant="detail" weight="bold">
          {boundCount} of {positions.length} sensors assigned
        </Text>
        <Text variant="label" color="textSecondary">
          {boundCount < positions.length ? "Tap a tire to assign" : "Tap one to change"}
        </Text>
      </View>
      <ProgressBar
        value={boundCount}
        max={positions.length}
        accessibilityLabel="Sensors assigned"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
