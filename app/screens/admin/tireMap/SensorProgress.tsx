import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";
import type { Unit } from "@/domain/model";
import { getSensorCoverage } from "@/domain/sensorCoverage";

export function SensorProgress({ unit }: { unit: Unit }): ReactNode {
  const { sensorCount, tireCount } = getSensorCoverage(unit);
  return (
    <Card variant="filled" style={styles.card}>
      <View style={styles.row}>
        <Text variant="detail" weight="bold">
          {sensorCount} of {tireCount} sensors assigned
        </Text>
        <Text variant="label" color="textSecondary">
          {sensorCount < tireCount ? "Tap a tire to assign" : "Tap one to change"}
        </Text>
      </View>
      <ProgressBar value={sensorCount} max={tireCount} accessibilityLabel="Sensors assigned" />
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
