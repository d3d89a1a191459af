import { memo, type ComponentProps, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAdminNavigation } from "@/app/navigation/adminRoutes";
import type { RowEdges } from "@/app/screens/admin/shared/RowList";
import { Badge } from "@/components/Badge";
import { VEHICLE_ICONS } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { SPACING } from "@/constants/spacing";
import type { Unit } from "@/domain/model";
import { formatTireCount, joinDetails } from "@/domain/vehicleText";
import { getSensorCoverage } from "@/services/oversight/filterUnits";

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
    <ListRow
      icon={VEHICLE_ICONS[vehicle.type]}
      title={vehicle.unitNumber}
      subtitle={subtitle}
      accessibilityLabel={[vehicle.unitNumber, vehicle.type, subtitle, ...spokenBadges].join(", ")}
      trailing={
        badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map(({ tone, icon, label }) => (
              <Badge key={tone} tone={tone} icon={icon} label={label} />
            ))}
          </View>
        )
      }
      hasChevron={badges.length === 0}
      isFirst={isFirst}
      isLast={isLast}
      onPress={() => navigation.navigate("TireMap", { vehicleId: vehicle.id })}
    />
  );
});

const styles = StyleSheet.create({
  badges: { flexShrink: 1, alignItems: "flex-end", gap: SPACING.xs },
});
