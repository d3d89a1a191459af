import type { Advisory } from "./advisory";
import {
  getDecayedRise,
  INITIAL_EXCESS_RISE,
  updateExcessRise,
  type ExcessRise,
} from "./excessRise";
import { computeMedian } from "./median";
import { detectPressureLoss } from "./pressureLoss";
import { measurePressureWindows, type PeerHistories, type PressureWindow } from "./pressureWindows";
import {
  getNoiseKpa,
  INITIAL_SENSOR_NOISE,
  updateSensorNoise,
  type SensorNoise,
} from "./sensorNoise";
import { getTemperatureGain, updateWarmUp, type WarmUp } from "./temperatureGain";
import type { Sample, TireHistory } from "./tireHistory";

/** A long stop and the next warm-up can mask a slow leak; it must not be announced twice. */
const STABLE_TIMEOUT_MS = 90 * 60_000;
/** As a fraction of absolute pressure, about 4 psi. */
const MIN_REFILL_RISE = 0.03;
const WARM_UP_SAFETY_FACTOR = 2;
const MAX_PEER_AGE_MINUTES = 3;
/** The first tire to show abrupt cooling can look like a leak, but must still explain its peers. */
const LEAK_CONFIRMATION_MS = 5 * 60_000;

export interface LeakState {
  advisory: Advisory | null;
  /** When `advisory` started. */
  startedAt: number;
  lastDetectedAt: number;
  /** The sample at the last refill or alarm. Earlier pressures are not compared. */
  earliestStart: Sample | null;
  warmUp: WarmUp;
  noise: SensorNoise;
  excessRise: ExcessRise;
}

export const INITIAL_LEAK_STATE: LeakState = {
  advisory: null,
  startedAt: -Infinity,
  lastDetectedAt: -Infinity,
  earliestStart: null,
  warmUp: { pressureRise: 0, temperatureRise: 0 },
  noise: INITIAL_SENSOR_NOISE,
  excessRise: INITIAL_EXCESS_RISE,
};

/** Starts, continues or ends the `pressureLoss` advisory after the latest reading of `tire`. */
export function updateLeakState(
  state: LeakState,
  tire: TireHistory,
  peers: PeerHistories,
  isInAlarm: boolean,
): LeakState {
  const now = tire.latest.at;
  const warmUp = updateWarmUp(state.warmUp, tire);
  const gain = getTemperatureGain(warmUp);
  const windows = measurePressureWindows(tire, peers, gain, state.earliestStart);
  if (Object.values(windows).some(isRefill) || (isInAlarm && !state.advisory)) {
    // Starting from the lower value prevents the smoothing lag from appearing as a drop.
    const lowerSample = tire.latest.kpa < tire.smoothed.kpa ? tire.latest : tire.smoothed;
    return { ...state, advisory: null, warmUp, earliestStart: lowerSample };
  }

  const advisory = detectPressureLoss(tire.latest, windows, {
    noiseKpa: getNoiseKpa(state.noise),
    excessRise: getDecayedRise(state.excessRise, now),
    peerAgeMinutes: getPeerAgeMinutes(peers, now),
  });
  const lastDetectedAt = advisory ? now : state.lastDetectedAt;
  const isStable = now - lastDetectedAt >= STABLE_TIMEOUT_MS;
  return {
    advisory: isStable ? null : (advisory ?? state.advisory),
    startedAt: state.advisory ? state.startedAt : now,
    lastDetectedAt,
    earliestStart: state.earliestStart,
    warmUp,
    noise: updateSensorNoise(state.noise, tire.latest),
    excessRise: updateExcessRise(state.excessRise, windows[20], now),
  };
}

/** Returns whether the tire's pressure drop must be excluded from its peers' cooling estimates. */
export function isConfirmedLeak({ advisory, startedAt }: LeakState, now: number): boolean {
  return advisory !== null && now - startedAt >= LEAK_CONFIRMATION_MS;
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
