import { convertToKpa } from "@/domain/measurements";
import type { Advisory } from "./advisory";
import { getAlignedSample, type TireHistory } from "./tireHistory";

const START_DIFFERENCE_KPA = convertToKpa(10, "psi");
const END_DIFFERENCE_KPA = convertToKpa(8, "psi");

/** Reports `tire` if its pressure is too far below that of `mate`, the other tire of its pair. */
export function detectDualMismatch(
  tire: TireHistory,
  mate: TireHistory,
  isActive: boolean,
): Advisory | null {
  const differenceKpa = getAlignedSample(mate, tire).kpa - getAlignedSample(tire, mate).kpa;
  const thresholdKpa = isActive ? END_DIFFERENCE_KPA : START_DIFFERENCE_KPA;
  return differenceKpa > thresholdKpa ? { type: "dualMismatch", differenceKpa } : null;
}
