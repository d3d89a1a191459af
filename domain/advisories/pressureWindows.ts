import { getPressureDrop, getTemperatureDrop } from "./gasLaw";
import { computeMedian } from "./median";
import { getSampleAt, SAMPLE_INTERVAL_MS, type Sample, type TireHistory } from "./tireHistory";

/** Limits how far one peer overrides the tire's thermometer, because that peer may leak too. */
const MAX_PEER_EXCESS_DROP = 0.025;

export interface PeerHistories {
  /** The other tires of the axle, which carry the same load. */
  axle: readonly TireHistory[];
  /** The other tire of a dual pair, which gets the same sun and brake heat. */
  mate: TireHistory | null;
  /** The tires that reported last, on any unit, which show a stop or rain first. */
  recent: readonly TireHistory[];
}

/** Changes from `start` to the tire's latest reading, as fractions of absolute pressure. */
export interface PressureWindow {
  start: Sample;
  drop: number;
  /** The drop that the tire's own temperature reading predicts. */
  thermalDrop: number;
  /** The median drop of the axle's other tires. */
  axleDrop: number;
  /** The largest drop that cooling could explain. Negative while the tires warm up. */
  coolingDrop: number;
}

/** By duration in minutes. `Object.values` lists integer keys in ascending order. */
export type PressureWindows = Record<2 | 5 | 10 | 20 | 30, PressureWindow>;

/** Without `peers`, assumes a constant pressure. */
function listDrops(peers: readonly TireHistory[], startAt: number): number[] {
  if (peers.length === 0) return [0];
  return peers.map((peer) => getPressureDrop(getSampleAt(peer, startAt), peer.smoothed));
}

function getWindowStart(
  tire: TireHistory,
  durationMs: number,
  earliestStart: Sample | null,
): Sample {
  const startAt = tire.latest.at - durationMs;
  // Interpolation reaches back one sample interval, which must not precede `earliestStart`.
  if (earliestStart && startAt - SAMPLE_INTERVAL_MS < earliestStart.at) return earliestStart;
  return getSampleAt(tire, startAt);
}

/** Returns the windows of `tire`. None starts before `earliestStart`. */
export function measurePressureWindows(
  tire: TireHistory,
  peers: PeerHistories,
  temperatureGain: number,
  earliestStart: Sample | null,
): PressureWindows {
  const singlePeers = peers.mate ? [peers.mate, ...peers.recent] : peers.recent;
  const measureWindow = (minutes: number): PressureWindow => {
    const start = getWindowStart(tire, minutes * 60_000, earliestStart);
    const thermalDrop = temperatureGain * getTemperatureDrop(start, tire.smoothed);
    const axleDrop = computeMedian(listDrops(peers.axle, start.at));
    const maxPeerDrop = Math.max(0, thermalDrop) + MAX_PEER_EXCESS_DROP;
    const peerDrop = Math.min(maxPeerDrop, Math.max(...listDrops(singlePeers, start.at)));
    const coolingDrop = Math.max(thermalDrop, axleDrop, peerDrop);
    return {
      start,
      drop: getPressureDrop(start, tire.smoothed),
      thermalDrop,
      axleDrop,
      coolingDrop,
    };
  };
  return {
    2: measureWindow(2),
    5: measureWindow(5),
    10: measureWindow(10),
    20: measureWindow(20),
    30: measureWindow(30),
  };
}
