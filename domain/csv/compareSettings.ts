import { formatAxleLayout } from "@/domain/axleLayout";
import { DEFAULT_LIMITS } from "@/domain/limits";
import type { Limits, VehicleSettings } from "@/domain/model";
import { roundLimit } from "@/domain/vehicleValidation";
import { COLUMN_LABELS, LIMIT_COLUMNS } from "./fleetHeader";

/** Returns a message if `imported` shares only its unit number with the `stored` vehicle. */
export function describeIdentityConflict(
  imported: VehicleSettings,
  stored: VehicleSettings,
): string | null {
  if (imported.type !== stored.type) {
    return `${stored.unitNumber} is a ${stored.type} in your fleet, not a ${imported.type}.`;
  }
  if (imported.vin && stored.vin && imported.vin !== stored.vin) {
    return `${stored.unitNumber} has VIN ${stored.vin} in your fleet, not ${imported.vin}.`;
  }
  return null;
}

/** Returns the labels of the settings that `imported` gives and that differ from `stored`. */
export function listDifferingSettings(
  imported: VehicleSettings,
  stored: VehicleSettings,
): string[] {
  const labels = (["vin", "make", "model", "year"] as const)
    .filter((column) => imported[column] !== null && imported[column] !== stored[column])
    .map((column) => COLUMN_LABELS[column]);
  if (formatAxleLayout(imported.axles) !== formatAxleLayout(stored.axles)) {
    labels.push(COLUMN_LABELS.axles);
  }
  if (hasDifferingLimits(imported, stored)) labels.push("Limits");
  return labels;
}

function hasDifferingLimits(imported: VehicleSettings, stored: VehicleSettings): boolean {
  // A file without default limits parses to DEFAULT_LIMITS, which is not a difference.
  const hasOwnDefault = !areLimitsEqual(imported.defaultLimits, DEFAULT_LIMITS);
  if (hasOwnDefault && !areLimitsEqual(imported.defaultLimits, stored.defaultLimits)) return true;
  return imported.axles.some(
    ({ limits }, offset) =>
      limits && !areLimitsEqual(limits, stored.axles[offset]?.limits ?? stored.defaultLimits),
  );
}

function areLimitsEqual(left: Limits, right: Limits): boolean {
  return LIMIT_COLUMNS.every((column) => roundLimit(left[column]) === roundLimit(right[column]));
}
