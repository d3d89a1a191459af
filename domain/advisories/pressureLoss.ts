import { millisecondsInMinute } from "date-fns/constants";
import type { Advisory } from "./advisory";
import { computeMedian } from "./median";
import { getSampleAt, type Sample, type TireHistory } from "./tireHistory";

const WINDOW_MS = 30 * millisecondsInMinute;
const START_LOSS_FRACTION = 0.03;
const END_LOSS_FRACTION = 0.005;

function getAirAmount({ kpa, tempC }: Sample): number {
  return (kpa + 101.325) / (tempC + 273.15);
}

export function detectPressureLoss(
  tire: TireHistory,
  peers: readonly TireHistory[],
  isActive: boolean,
): Advisory | null {
  const start = getSampleAt(tire, tire.latest.at - WINDOW_MS);
  const getLoss = (history: TireHistory): number =>
    1 - getAirAmount(history.latest) / getAirAmount(getSampleAt(history, start.at));
  const peerLoss = peers.length > 0 ? computeMedian(peers.map(getLoss)) : 0;
  const loss = getLoss(tire) - Math.max(0, peerLoss);
  if (loss < (isActive ? END_LOSS_FRACTION : START_LOSS_FRACTION)) return null;
  const minutes = Math.max(1, (tire.latest.at - start.at) / millisecondsInMinute);
  return { type: "pressureLoss", kpaPerMinute: (loss * start.kpa) / minutes };
}
