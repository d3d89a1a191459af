import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { VEHICLE_ICONS } from "@/components/Icon";
import { SPACING } from "@/constants/spacing";
import { formatList } from "@/domain/text";

/** Shows the `unitNumbers` of one coupling, of which the first is the tractor's. */
export function UnitBadges({ unitNumbers }: { unitNumbers: readonly string[] }): ReactNode {
  return (
    <View accessible aria-label={formatList(unitNumbers)} style={styles.badges}>
      {unitNumbers.map((unitNumber, unitIndex) => (
        <Badge
          key={unitIndex}
          tone="brand"
          icon={VEHICLE_ICONS[unitIndex === 0 ? "tractor" : "trailer"]}
          label={unitNumber}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
