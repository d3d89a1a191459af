import type { ReactNode } from "react";
import { ListRow } from "@/components/ListRow";
import { formatLimits } from "@/domain/limits";
import type { Axle, Vehicle } from "@/domain/model";
import { formatList } from "@/domain/text";
import { useDisplayUnits } from "@/hooks/usePrefs";

interface LimitsRowProps {
  vehicle: Vehicle;
  onPress: () => void;
}

function describeAxleLimits(axles: readonly Axle[]): string {
  const indexes = axles.filter((axle) => axle.limits).map((axle) => String(axle.index));
  if (indexes.length === 0) return "Limits on all axles";
  if (indexes.length === 1) return `Axle ${indexes[0]} has its own limits`;
  return `Axles ${formatList(indexes)} have their own limits`;
}

export function LimitsRow({ vehicle, onPress }: LimitsRowProps): ReactNode {
  const displayUnits = useDisplayUnits();
  return (
    <ListRow
      icon="gauge"
      title={formatLimits(vehicle.defaultLimits, displayUnits)}
      subtitle={describeAxleLimits(vehicle.axles)}
      hasChevron
      onPress={onPress}
    />
  );
}
