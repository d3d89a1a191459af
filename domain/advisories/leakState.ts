import type { Advisory } from "./advisory";
import { computeMedian } from "./median";
import { detectPressureLoss } from "./pressureLoss";
import { measurePressureWindows, type PeerHistories, type PressureWindow } from "./pressureWindows";
import { getTemperatureGain, updateWarmUp, type WarmUp } from "./temperatureGain";
import type { Sample, TireHistory } from "./tireHistory";

/** A long stop and the next warm-up can mask a slow leak; it must not be announced twice. */
const STABLE_TIMEOUT_MS = 90 * 60_000;
/** As a fraction of absolute pressure, about 4 psi. */
const MIN_REFILL_RISE = 0.03;
const WARM_UP_SAFETY_FACTOR = 2;
const MAX_PEER_AGE_MINUTES = 3;

export interface LeakState {
  advisory: Advisory | null;
  lastDetectedAt: number;
  /** The sample at the last refill or alarm. Earlier pressures are not compared. */
  earliestStart: Sample | null;
  warmUp: WarmUp;
}

export const INITIAL_LEAK_STATE: LeakState = {
  advisory: null,
  lastDetectedAt: -Infinity,
  earliestStart: null,
  warmUp: { pressureRise: 0, temperatureRise: 0 },
};

/** Starts, continues or ends the `pressureLoss` advisory after the latest reading of `tire`. */
export function updateLeakState(
  state: LeakState,
  tire: TireHistory,
  peers: PeerHistories,
  isInAlarm: boolean,
): LeakState {
  const { lastDetectedAt, earliestStart } = state;
  const now = tire.latest.at;
  const warmUp = updateWarmUp(state.warmUp, tire);
  const gain = getTemperatureGain(warmUp);
  const windows = measurePressureWindows(tire, peers, gain, earliestStart);
  const shouldReset = state.advisory ? windows.some(isRefill) : isInAlarm;
  if (shouldReset) {
    // Starting from the lower value prevents the smoothing lag from appearing as a drop.
    const lowerSample = tire.latest.kpa < tire.smoothed.kpa ? tire.latest : tire.smoothed;
    return { ...INITIAL_LEAK_STATE, warmUp, earliestStart: lowerSample };
  }

  const advisory = detectPressureLoss(tire.latest, windows, getPeerAgeMinutes(peers, now));
  if (advisory) return { advisory, lastDetectedAt: now, earliestStart, warmUp };
  const isStable = now - lastDetectedAt >= STABLE_TIMEOUT_MS;
  return { advisory: isStable ? null : state.advisory, lastDetectedAt, earliestStart, warmUp };
}

function isRefill({ drop, thermalDrop, axleDrop }: PressureWindow): boolean {
  const warmUpRise = -Math.min(0, thermalDrop, axleDrop);
  return -drop > MIN_REFILL_RISE + WARM_UP_SAFETY_FACTOR * warmUpRise;
}

function getPeerAgeMinutes({ recent }: PeerHistories, now: number): number {
  if (recent.length === 0) return MAX_PEER_AGE_MINUTES;
  const ageMs = computeMedian(recent.map((peer) => now - peer.latest.at));
  return Math.min(MAX_PEER_AGE_MINUTES, ageMs / 60_000);
}
