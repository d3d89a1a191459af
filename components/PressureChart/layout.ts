import type { Limits, Reading } from "@/domain/model";
import { HISTORY_DURATION_MS } from "@/domain/tireState";

export const CHART_DURATION_MINUTES = HISTORY_DURATION_MS / 60_000;

/** A parked sensor can be silent for five minutes, so only a longer interval breaks the line. */
const MAX_CONNECTED_INTERVAL_MS = 6 * 60_000;
/** Margins above the highest and below the lowest value, as fractions of the value range. */
const TOP_MARGIN = 0.12;
const BOTTOM_MARGIN = 0.2;

export interface ChartData {
  /** Oldest first. */
  readings: readonly Pick<Reading, "at" | "kpa">[];
  limits: Pick<Limits, "lowKpa" | "highKpa">;
  /** Epoch milliseconds at the right edge. */
  now: number;
}

export interface Point {
  x: number;
  y: number;
}

interface ChartLayout {
  lowLimitY: number;
  highLimitY: number;
  /** Sequences of points with no gap between them. */
  segments: Point[][];
}

export function computeChartLayout(
  { readings, limits, now }: ChartData,
  size: { width: number; height: number },
): ChartLayout {
  const startTime = now - HISTORY_DURATION_MS;
  const visibleReadings = readings.filter(({ at }) => at >= startTime);
  const pressures = visibleReadings.map(({ kpa }) => kpa);
  const maxKpa = Math.max(limits.highKpa, ...pressures);
  const rangeKpa = maxKpa - Math.min(limits.lowKpa, ...pressures);
  const getX = (at: number): number =>
    Math.min(1, (at - startTime) / HISTORY_DURATION_MS) * size.width;
  const getY = (kpa: number): number =>
    ((TOP_MARGIN + (maxKpa - kpa) / rangeKpa) / (TOP_MARGIN + 1 + BOTTOM_MARGIN)) * size.height;

  const segments: Point[][] = [];
  let previousTime = -Infinity;
  for (const { at, kpa } of visibleReadings) {
    if (at - previousTime > MAX_CONNECTED_INTERVAL_MS) segments.push([]);
    segments.at(-1)?.push({ x: getX(at), y: getY(kpa) });
    previousTime = at;
  }
  return { lowLimitY: getY(limits.lowKpa), highLimitY: getY(limits.highKpa), segments };
}
