import type { Unit } from "./model";
import { listPositions } from "./positions";
import { formatCount } from "./text";

/** Tells a driver which part of `unit` is not monitored. Returns null if every tire is bound. */
export function describeMissingSensors({ vehicle, sensors }: Unit): string | null {
  const positions = listPositions(vehicle.axles);
  const unboundCount = positions.filter((position) => !sensors[position]).length;
  if (unboundCount === 0) return null;
  if (unboundCount === positions.length) return "No sensors yet";
  return `${formatCount(unboundCount, "sensor")} missing`;
}
