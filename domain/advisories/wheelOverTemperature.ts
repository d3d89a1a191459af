import type { Advisory } from "./advisory";
import { computeMedian } from "./median";
import { getAlignedSample, type TireHistory } from "./tireHistory";

const START_EXCESS_C = 20;
const END_EXCESS_C = 15;

/** Reports `tire` if it is hotter than `otherTires`, those on the other wheel ends of its unit. */
export function detectWheelOverTemperature(
  tire: TireHistory,
  otherTires: readonly TireHistory[],
  isActive: boolean,
): Advisory | null {
  const excessC = computeMedian(
    otherTires.map(
      (other) => getAlignedSample(tire, other).tempC - getAlignedSample(other, tire).tempC,
    ),
  );
  const thresholdC = isActive ? END_EXCESS_C : START_EXCESS_C;
  return excessC >= thresholdC ? { type: "wheelOverTemperature", excessC } : null;
}
