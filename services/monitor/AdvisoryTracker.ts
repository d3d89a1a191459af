import type { Advisory } from "@/domain/advisories/advisory";
import { detectDualMismatch } from "@/domain/advisories/dualMismatch";
import { isConfirmedLeak, updateLeakState } from "@/domain/advisories/leakState";
import { detectLowBattery } from "@/domain/advisories/lowBattery";
import type { PeerHistories } from "@/domain/advisories/pressureWindows";
import { extendHistory, type TireHistory } from "@/domain/advisories/tireHistory";
import {
  createTrackedTire,
  linkTires,
  listCurrentHistories,
  NO_ADVISORIES,
  type TrackedTire,
} from "@/domain/advisories/trackedTire";
import { detectWheelOverTemperature, hasQuorum } from "@/domain/advisories/wheelOverTemperature";
import type { Reading, Unit } from "@/domain/model";

const RECENT_PEER_COUNT = 3;

/** Holds the history and the advisories of each coupled tire, by sensor ID. */
export class AdvisoryTracker {
  private tires = new Map<string, TrackedTire>();
  /** The tires that reported last, newest first. */
  private recentTires: TrackedTire[] = [];

  /** State follows each sensor to its new position, and is dropped for sensors not in `units`. */
  setUnits(units: readonly Unit[]): void {
    const getTire = (sensorId: string): TrackedTire =>
      this.tires.get(sensorId) ?? createTrackedTire(sensorId);
    const tires = units.flatMap((unit) => linkTires(unit.sensors, getTire));
    this.tires = new Map(tires.map((tire) => [tire.sensorId, tire]));
    this.recentTires = this.recentTires.filter((tire) => this.tires.has(tire.sensorId));
    tires.forEach(refreshTire);
  }

  /** Returns the IDs of the sensors whose advisories changed. */
  addReading(reading: Reading, isInAlarm: boolean): string[] {
    const tire = this.tires.get(reading.sensorId);
    if (!tire) return [];
    const wasStale = tire.isStale;
    tire.isStale = false;
    tire.history = extendHistory(tire.history, reading);
    tire.lowBattery = detectLowBattery(reading.batteryPct, tire.lowBattery !== null);

    const recentPeers = this.recentTires
      .filter((peer) => peer !== tire)
      .slice(0, RECENT_PEER_COUNT);
    this.recentTires = [tire, ...recentPeers];
    tire.leak = updateLeakState(
      tire.leak,
      tire.history,
      getLeakPeers(tire, recentPeers, reading.at),
      isInAlarm,
    );

    const changedPeerIds = refreshPeers(tire, wasStale);
    return refreshTire(tire) ? [tire.sensorId, ...changedPeerIds] : changedPeerIds;
  }

  /**
   * Stops a stale sensor's readings from starting advisories. Active ones remain, because silence
   * does not disprove them. Returns the IDs of the sensors whose advisories changed.
   */
  expireSensor(sensorId: string): string[] {
    const tire = this.tires.get(sensorId);
    if (!tire || tire.isStale) return [];
    tire.isStale = true;
    const changedPeerIds = refreshPeers(tire, true);
    return refreshTire(tire) ? [sensorId, ...changedPeerIds] : changedPeerIds;
  }

  /** Returns the most important advisory first, and the same array until its contents change. */
  getAdvisories(sensorId: string): readonly Advisory[] {
    return this.tires.get(sensorId)?.advisories ?? NO_ADVISORIES;
  }
}

function getLeakPeers(tire: TrackedTire, recentPeers: TrackedTire[], now: number): PeerHistories {
  const listSealedHistories = (peers: (TrackedTire | null)[]): TireHistory[] =>
    listCurrentHistories(peers.filter((peer) => peer && !isConfirmedLeak(peer.leak, now)));
  return {
    axle: listSealedHistories(tire.axlePeers),
    mate: listSealedHistories([tire.mate])[0] ?? null,
    recent: listSealedHistories(recentPeers),
  };
}

// An active advisory is also compared with stale readings. Otherwise one lost packet from a sensor
// with a 5-minute interval would end it, and the next packet would start it again.

function compareWithUnit(tire: TrackedTire): Advisory | null {
  const { history, unitPeers } = tire;
  if (!history) return null;
  if (tire.wheelOverTemperature) {
    const lastHistories = unitPeers.flatMap((peer) => peer.history ?? []);
    return detectWheelOverTemperature(history, lastHistories, true);
  }
  const currentHistories = listCurrentHistories(unitPeers);
  if (tire.isStale || !hasQuorum(currentHistories.length, unitPeers.length)) return null;
  return detectWheelOverTemperature(history, currentHistories, false);
}

function compareWithMate({ history, isStale, mate, dualMismatch }: TrackedTire): Advisory | null {
  if (!history || !mate?.history) return null;
  const isActive = dualMismatch !== null;
  if (!isActive && (isStale || mate.isStale)) return null;
  return detectDualMismatch(history, mate.history, isActive);
}

/** Returns whether the advisories of `tire` changed. */
function publishAdvisories(tire: TrackedTire): boolean {
  const { leak, wheelOverTemperature, dualMismatch, lowBattery } = tire;
  const advisories = [leak.advisory, wheelOverTemperature, dualMismatch, lowBattery].filter(
    (advisory) => advisory !== null,
  );
  if (JSON.stringify(advisories) === JSON.stringify(tire.advisories)) return false;
  tire.advisories = advisories;
  return true;
}

/** Compares `tire` with its peers, and returns whether its advisories changed. */
function refreshTire(tire: TrackedTire): boolean {
  tire.wheelOverTemperature = compareWithUnit(tire);
  tire.dualMismatch = compareWithMate(tire);
  return publishAdvisories(tire);
}

/** A peer's changed value waits for its own reading, so that a packet renders one tile. */
function applyStartOrEnd(previous: Advisory | null, current: Advisory | null): Advisory | null {
  return previous && current ? previous : current;
}

/** Starts and ends the advisories that depend on `tire`, and returns the changed sensor IDs. */
function refreshPeers({ mate, unitPeers }: TrackedTire, hasStalenessChanged: boolean): string[] {
  const affectedPeers = hasStalenessChanged ? [...unitPeers] : [];
  for (const peer of affectedPeers) {
    peer.wheelOverTemperature = applyStartOrEnd(peer.wheelOverTemperature, compareWithUnit(peer));
  }
  if (mate) {
    mate.dualMismatch = applyStartOrEnd(mate.dualMismatch, compareWithMate(mate));
    affectedPeers.push(mate);
  }
  return affectedPeers.filter(publishAdvisories).map((peer) => peer.sensorId);
}
