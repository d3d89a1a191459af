import type { ReactNode } from "react";
import { EmptyState } from "@/components/EmptyState";
import type { Unit, VehicleType } from "@/domain/model";

interface NoUnitsStateProps {
  type: VehicleType;
  query: string;
  /** The units that match `query` but that other drivers hold. */
  heldUnits: readonly Unit[];
  onClearSearch: () => void;
  onRefresh: () => void;
}

export function NoUnitsState({
  type,
  query,
  heldUnits,
  onClearSearch,
  onRefresh,
}: NoUnitsStateProps): ReactNode {
  const [firstHeldUnit] = heldUnits;
  if (query === "") {
    return (
      <EmptyState
        illustration="truck"
        title={firstHeldUnit ? `Every ${type} is in use` : `No ${type}s yet`}
        message={`Ask your fleet admin to ${firstHeldUnit ? "release" : "add"} the one you need.`}
        action={{ label: "Refresh", icon: "refresh", variant: "outlined", onPress: onRefresh }}
      />
    );
  }
  const action = { label: "Clear search", variant: "outlined", onPress: onClearSearch } as const;
  if (!firstHeldUnit) {
    return (
      <EmptyState
        illustration="noResults"
        title={`No ${type} found`}
        message={`No ${type} in your fleet matches “${query}”.`}
        action={action}
      />
    );
  }
  const isSingleUnit = heldUnits.length === 1;
  return (
    <EmptyState
      illustration="noResults"
      title={
        isSingleUnit
          ? `${firstHeldUnit.vehicle.unitNumber} is in use`
          : `${heldUnits.length} matching ${type}s are in use`
      }
      message={
        isSingleUnit
          ? "Another driver has it coupled. Your fleet admin can release it."
          : "Other drivers have them coupled. Your fleet admin can release them."
      }
      action={action}
    />
  );
}
