import type { ReactNode } from "react";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import { SUMMARY_APPEARANCE } from "@/app/screens/driver/status/summaryAppearance";
import { Badge } from "@/components/Badge";
import { VEHICLE_ICONS } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { formatUnitRole } from "@/domain/couplings";
import { describeMissingSensors } from "@/domain/sensorCoverage";
import type { Unit } from "@/domain/model";
import type { TireSummary } from "@/domain/tireSummary";
import { formatYearAndMake, joinDetails } from "@/domain/vehicleText";

/** These replace the count, which in red or amber would read as the number of faulty tires. */
const LEVEL_LABELS: Partial<Record<TireSummary["level"], string>> = {
  alarm: "Alarm",
  warn: "Check",
};

interface CoupledUnitRowProps {
  unit: Unit;
  unitIndex: number;
  /** Null while scanning is blocked. */
  summary: TireSummary | null;
}

export function CoupledUnitRow({ unit, unitIndex, summary }: CoupledUnitRowProps): ReactNode {
  const navigation = useDriverNavigation();
  const { vehicle } = unit;
  const warning = describeMissingSensors(unit);
  const level = summary?.level ?? "noSignal";
  const { icon, badgeTone } = SUMMARY_APPEARANCE[level];
  const countText = summary && `${summary.reportingCount} of ${summary.boundCount}`;
  const statusText = summary ? `${summary.headline}, ${countText} reporting` : "not monitored";
  const roleName = formatUnitRole(unitIndex);
  return (
    <ListRow
      accessibilityLabel={[vehicle.unitNumber, roleName, statusText, warning]
        .filter(Boolean)
        .join(", ")}
      icon={VEHICLE_ICONS[vehicle.type]}
      title={vehicle.unitNumber}
      subtitle={joinDetails(unitIndex > 0 ? roleName : null, formatYearAndMake(vehicle))}
      warning={warning}
      trailing={
        level !== "noSensors" && (
          <Badge
            label={LEVEL_LABELS[level] ?? countText ?? "Off"}
            tone={badgeTone}
            icon={level === "ok" ? undefined : icon}
          />
        )
      }
      hasChevron
      onPress={() =>
        navigation.navigate("Tabs", { screen: "Monitor", params: { vehicleId: vehicle.id } })
      }
    />
  );
}
