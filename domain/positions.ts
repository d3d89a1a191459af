import type { Axle, Position } from "./model";

export const MIN_AXLE_COUNT = 2;
export const MAX_AXLE_COUNT = 6;

const POSITION_PATTERN = /^A([1-6])-([LR])(?:-([OI]))?$/;
const DUAL_SLOTS: Record<string, PositionParts["slot"]> = { O: "outer", I: "inner" };

type AxleLayout = Pick<Axle, "index" | "dual">;

export interface PositionParts {
  axleIndex: number;
  side: "left" | "right";
  /** Null on an axle with single tires. */
  slot: "outer" | "inner" | null;
}

/** Returns the positions of `axle` from left to right. */
export function listAxlePositions(axle: AxleLayout): Position[] {
  const suffixes = axle.dual ? ["L-O", "L-I", "R-I", "R-O"] : ["L", "R"];
  return suffixes.map((suffix) => `A${axle.index}-${suffix}`);
}

/** Returns the positions of `axles` from front to rear and left to right. */
export function listPositions(axles: readonly AxleLayout[]): Position[] {
  return axles.flatMap(listAxlePositions);
}

export function parsePosition(position: Position): PositionParts {
  const match = POSITION_PATTERN.exec(position);
  if (!match) throw new Error(`position "${position}" does not match ${POSITION_PATTERN.source}`);
  const [, axleIndex, side, slot = ""] = match;
  return {
    axleIndex: Number(axleIndex),
    side: side === "L" ? "left" : "right",
    slot: DUAL_SLOTS[slot] ?? null,
  };
}

/** Formats "A2-L-O" as "left outer". */
export function formatSide(position: Position): string {
  const { side, slot } = parsePosition(position);
  return slot ? `${side} ${slot}` : side;
}

/** Formats "A2-L-O" as "Axle 2, left outer". */
export function formatPosition(position: Position): string {
  return `Axle ${parsePosition(position).axleIndex}, ${formatSide(position)}`;
}
