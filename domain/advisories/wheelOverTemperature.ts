import { COMPARISON_EPSILON } from "@/domain/tireState";
import type { Advisory } from "./advisory";
import { computeMedian } from "./median";
import { getAlignedSample, type TireHistory } from "./tireHistory";

const START_EXCESS_C = 20;
const END_EXCESS_C = 15;
const QUORUM_TIRE_COUNT = 4;

/** Without a quorum, a cold tire that reports first would make the next one appear hot. */
export function hasQuorum(reportingCount: number, otherTireCount: number): boolean {
  return reportingCount >= QUORUM_TIRE_COUNT || reportingCount > otherTireCount / 2;
}

/** Reports `tire` if it is hotter than `otherTires`, those on the other wheel ends of its unit. */
export function detectWheelOverTemperature(
  tire: TireHistory,
  otherTires: readonly TireHistory[],
  isActive: boolean,
): Advisory | null {
  const thresholdC = (isActive ? END_EXCESS_C : START_EXCESS_C) - COMPARISON_EPSILON;
  // The early return spares nearly every reading the alignment with each tire of the unit.
  const maxOtherTempC = tire.latest.tempC - thresholdC;
  if (!isActive && otherTires.every((other) => other.latest.tempC > maxOtherTempC)) return null;
  const excessC = computeMedian(
    otherTires.map(
      (other) => getAlignedSample(tire, other).tempC - getAlignedSample(other, tire).tempC,
    ),
  );
  return excessC >= thresholdC ? { type: "wheelOverTemperature", excessC } : null;
}
