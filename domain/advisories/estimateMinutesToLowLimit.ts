/**
 * Returns the whole minutes, at least 1, until `kpa` falls below `lowKpa` at the loss rate
 * `kpaPerMinute`. Returns null if it is already below the limit or is not falling.
 */
export function estimateMinutesToLowLimit(
  kpa: number,
  lowKpa: number,
  kpaPerMinute: number,
): number | null {
  if (kpa < lowKpa || kpaPerMinute <= 0) return null;
  return Math.max(1, Math.floor((kpa - lowKpa) / kpaPerMinute));
}
