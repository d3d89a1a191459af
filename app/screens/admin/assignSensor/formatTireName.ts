import type { Position } from "@/domain/model";
import { formatSide, parsePosition } from "@/domain/positions";

/** Formats "A3-R-O" for use inside a sentence: "the axle 3 right outer tire". */
export function formatTireName(position: Position): string {
  return `the axle ${parsePosition(position).axleIndex} ${formatSide(position)} tire`;
}
