import { memo, type ComponentProps, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAdminNavigation } from "@/app/navigation/adminRoutes";
import { Badge } from "@/components/Badge";
import { Icon, VEHICLE_ICONS } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { CELL_PADDING, ListCell } from "@/components/ListCell";
import type { RowEdges } from "@/components/ListCell/rowEdges";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/spacing";
import type { Unit } from "@/domain/model";
import { getSensorCoverage } from "@/domain/sensorCoverage";
import { formatTireCount, joinDetails } from "@/domain/vehicleText";

interface VehicleStatus {
  unit: Unit;
  driverName: string | undefined;
  alarmLabel: string | undefined;
}

interface StatusBadge extends ComponentProps<typeof Badge> {
  spokenLabel?: string;
}

function listBadges({ unit, driverName, alarmLabel }: VehicleStatus): StatusBadge[] {
  const { sensorCount, tireCount } = getSensorCoverage(unit);
  const badges: StatusBadge[] = [];
  if (alarmLabel) badges.push({ tone: "alarm", label: alarmLabel });
  if (unit.vehicle.coupledBy) {
    const spokenLabel = driverName && `coupled by ${driverName}`;
    badges.push({
      tone: "brand",
      icon: "link-variant",
      label: driverName ?? "Coupled",
      spokenLabel,
    });
  }
  if (sensorCount < tireCount) {
    badges.push({ tone: "warn", label: `${sensorCount} of ${tireCount} sensors` });
  }
  return badges;
}

export const VehicleRow = memo(function VehicleRow({
  isFirst,
  isLast,
  ...status
}: VehicleStatus & RowEdges): ReactNode {
  const navigation = useAdminNavigation();
  const { vehicle } = status.unit;
  const subtitle = joinDetails(vehicle.make, formatTireCount(vehicle));
  const badges = listBadges(status);
  const spokenBadges = badges.map(({ label, spokenLabel }) => spokenLabel ?? label);
  return (
    <ListCell isFirst={isFirst} isLast={isLast} style={styles.cell}>
      <Touchable
        aria-label={[vehicle.unitNumber, vehicle.type, subtitle, ...spokenBadges].join(", ")}
        onPress={() => navigation.navigate("TireMap", { vehicleId: vehicle.id })}
        style={styles.target}
      >
        <IconTile icon={VEHICLE_ICONS[vehicle.type]} />
        <View style={styles.content}>
          <View style={styles.titles}>
            <Text weight="semibold">{vehicle.unitNumber}</Text>
            <Text variant="detail" color="textSecondary">
              {subtitle}
            </Text>
          </View>
          {badges.map(({ tone, icon, label }) => (
            <Badge key={tone} tone={tone} icon={icon} label={label} />
          ))}
        </View>
        {badges.length === 0 && <Icon name="chevron-right" size={22} color="textSecondary" />}
      </Touchable>
    </ListCell>
  );
});

const styles = StyleSheet.create({
  cell: { paddingHorizontal: 0, paddingVertical: 0 },
  target: { ...CELL_PADDING, flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.md },
  // Unlike ListRow's trailing slot, a badge that does not fit moves below the titles.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.xs,
  },
  titles: { flexGrow: 1, maxWidth: "100%" },
});
