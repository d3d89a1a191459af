import type { Advisory } from "./advisory";

const START_BATTERY_PCT = 20;
// A cell's voltage recovers as the tire warms, and one 0.1 V step is 17 percentage points.
const END_BATTERY_PCT = 35;

export function detectLowBattery(batteryPct: number, isActive: boolean): Advisory | null {
  const thresholdPct = isActive ? END_BATTERY_PCT : START_BATTERY_PCT;
  return batteryPct <= thresholdPct ? { type: "lowBattery", batteryPct } : null;
}
