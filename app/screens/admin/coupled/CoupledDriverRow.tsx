import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { IconTile } from "@/components/IconTile";
import { ListCell } from "@/components/ListCell";
import type { RowEdges } from "@/components/ListCell/rowEdges";
import { Text } from "@/components/Text";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/spacing";
import { formatDateTime } from "@/domain/dateText";
import type { CoupledDriver } from "@/services/oversight/coupledDrivers";
import { UnitBadges } from "./UnitBadges";

interface CoupledDriverRowProps extends RowEdges {
  driver: CoupledDriver;
  now: number;
  onRelease: (driver: CoupledDriver) => void;
}

export const CoupledDriverRow = memo(function CoupledDriverRow({
  driver,
  now,
  onRelease,
  ...edges
}: CoupledDriverRowProps): ReactNode {
  const { coupling, driverName, unitNumbers } = driver;
  return (
    <ListCell style={styles.cell} {...edges}>
      <View style={styles.driver}>
        <IconTile icon="account-outline" />
        <View accessible style={styles.titles}>
          <Text weight="semibold">{driverName}</Text>
          <Text variant="detail" color="textSecondary">
            Since {formatDateTime(coupling.startedAt, now)}
          </Text>
        </View>
        <Button
          label="Release"
          accessibilityLabel={`Release the units of ${driverName}`}
          variant="neutral"
          size="compact"
          onPress={() => onRelease(driver)}
        />
      </View>
      <UnitBadges unitNumbers={unitNumbers} />
    </ListCell>
  );
});

const styles = StyleSheet.create({
  cell: { flexDirection: "column", alignItems: "stretch", gap: SPACING.sm },
  // The height keeps the hitSlop of the compact button inside its parent.
  driver: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  titles: { flex: 1 },
});
