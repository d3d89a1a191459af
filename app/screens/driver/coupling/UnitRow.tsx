import { memo, type ReactNode } from "react";
import { Badge } from "@/components/Badge";
import { VEHICLE_ICONS } from "@/components/Icon";
import type { RowEdges } from "@/components/ListCell/rowEdges";
import { ListRow } from "@/components/ListRow";
import { SelectionMark } from "@/components/SelectionMark";
import { formatUnitRole } from "@/domain/couplings";
import { describeMissingSensors } from "@/domain/sensorCoverage";
import type { Unit } from "@/domain/model";
import { formatCount } from "@/domain/text";
import { formatTireCount, formatYearAndMake, joinDetails } from "@/domain/vehicleText";
import type { NearbyStatus } from "@/services/nearby/NearbyUnits";

interface UnitRowProps extends RowEdges {
  unit: Unit;
  nearbyStatus: NearbyStatus | undefined;
  /** A selected trailer's order, from 1. It is 0 for any other unit. */
  ordinal: number;
  isDisabled: boolean;
  onSelect: (vehicleId: string) => void;
}

function describeUnit({ vehicle, sensors }: Unit, status: NearbyStatus | undefined): string {
  if (!status) return joinDetails(formatYearAndMake(vehicle), formatTireCount(vehicle));
  const sensorCount = Object.keys(sensors).length;
  // The short form fits beside the badge, so the row keeps its height when a badge appears.
  const total = status.abnormalCount > 0 ? sensorCount : formatCount(sensorCount, "sensor");
  return `${status.inRangeCount} of ${total} in range`;
}

function describeAbnormalTires({ abnormalCount, lowCount }: NearbyStatus): string | null {
  if (abnormalCount === 0) return null;
  const tireCountText = formatCount(abnormalCount, "tire");
  return lowCount === abnormalCount ? `${tireCountText} low` : `Check ${tireCountText}`;
}

export const UnitRow = memo(function UnitRow({
  unit,
  nearbyStatus,
  ordinal,
  onSelect,
  ...rowProps
}: UnitRowProps): ReactNode {
  const { id, type, unitNumber } = unit.vehicle;
  const isTrailer = type === "trailer";
  const isSelected = ordinal > 0;
  const subtitle = describeUnit(unit, nearbyStatus);
  const warning = describeMissingSensors(unit);
  const badgeLabel = nearbyStatus && describeAbnormalTires(nearbyStatus);
  const roleName = isSelected ? formatUnitRole(ordinal) : null;
  return (
    <ListRow
      {...rowProps}
      role={isTrailer ? "checkbox" : "button"}
      accessibilityLabel={[unitNumber, roleName, subtitle, badgeLabel, warning]
        .filter(Boolean)
        .join(", ")}
      icon={VEHICLE_ICONS[type]}
      title={unitNumber}
      subtitle={subtitle}
      warning={warning}
      isSelected={isSelected}
      hasChevron={!isTrailer}
      trailing={
        (isTrailer || badgeLabel) && (
          <>
            {badgeLabel ? <Badge label={badgeLabel} tone="alarm" /> : null}
            {isTrailer && <SelectionMark isSelected={isSelected} ordinal={ordinal} />}
          </>
        )
      }
      onPress={() => onSelect(id)}
    />
  );
});
