import { formatPressure, formatPressureValue, formatTemperature } from "./measurements";
import type { DisplayUnits, Limits, Position, PressureUnit, VehicleSettings } from "./model";
import { parsePosition } from "./positions";

export const DEFAULT_LIMITS: Limits = { lowKpa: 620, highKpa: 830, highTempC: 75 };
export const PRESSURE_LIMIT_RANGE_KPA = { min: 100, max: 1200 };
export const TEMPERATURE_LIMIT_RANGE_C = { min: 40, max: 120 };

/** Returns the limits of the axle that holds `position`, or else the default of `vehicle`. */
export function getLimits(
  vehicle: Pick<VehicleSettings, "axles" | "defaultLimits">,
  position: Position,
): Limits {
  const { axleIndex } = parsePosition(position);
  return vehicle.axles[axleIndex - 1]?.limits ?? vehicle.defaultLimits;
}

/** Formats `limits` as "90 to 120 psi". */
export function formatPressureRange(limits: Limits, unit: PressureUnit): string {
  return `${formatPressureValue(limits.lowKpa, unit)} to ${formatPressure(limits.highKpa, unit)}`;
}

/** Formats `limits` as "90 to 120 psi · up to 167 °F". */
export function formatLimits(limits: Limits, units: DisplayUnits): string {
  const pressureRange = formatPressureRange(limits, units.pressureUnit);
  return `${pressureRange} · up to ${formatTemperature(limits.highTempC, units.tempUnit)}`;
}
