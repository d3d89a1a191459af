import type { Axle, Position, Unit } from "./model";
import { listPositions, parsePosition } from "./positions";

/**
 * Returns the positions of `axles` in the order of a walk around the vehicle: the left side from
 * front to rear, then the right side from rear to front. An outer tire precedes its inner tire.
 */
export function listWalkingOrder(axles: readonly Axle[]): Position[] {
  const positions = listPositions(axles);
  const leftPositions = positions.filter((position) => parsePosition(position).side === "left");
  const rightPositions = positions.filter((position) => parsePosition(position).side === "right");
  return [...leftPositions, ...rightPositions.reverse()];
}

/**
 * Returns the first unbound position after `currentPosition` in walking order, wrapping around.
 * It never returns `currentPosition`, whose new binding `unit` may not have yet.
 */
export function findNextUnboundPosition(unit: Unit, currentPosition?: Position): Position | null {
  const positions = listWalkingOrder(unit.vehicle.axles);
  const startIndex = currentPosition ? positions.indexOf(currentPosition) + 1 : 0;
  const candidates = [...positions.slice(startIndex), ...positions.slice(0, startIndex)];
  return (
    candidates.find((position) => position !== currentPosition && !unit.sensors[position]) ?? null
  );
}
