import type { SensorMap } from "@/domain/model";
import { parsePosition } from "@/domain/positions";
import type { Advisory } from "./advisory";
import { INITIAL_LEAK_STATE, type LeakState } from "./leakState";
import type { TireHistory } from "./tireHistory";

/** The advisory state of one sensor, linked to the tires with which it is compared. */
export interface TrackedTire {
  readonly sensorId: string;
  /** Kept while the tire is stale: a sensor with a long interval goes stale on one lost packet. */
  history: TireHistory | null;
  isStale: boolean;
  leak: LeakState;
  wheelOverTemperature: Advisory | null;
  dualMismatch: Advisory | null;
  lowBattery: Advisory | null;
  /** The published list of the advisories above. */
  advisories: readonly Advisory[];
  /** The other tire of a dual pair. */
  mate: TrackedTire | null;
  /** The other tires of the axle, including `mate`. */
  axlePeers: TrackedTire[];
  /** The tires on the other wheel ends of the unit. */
  unitPeers: TrackedTire[];
}

export const NO_ADVISORIES: readonly Advisory[] = [];

export function createTrackedTire(sensorId: string): TrackedTire {
  return {
    sensorId,
    history: null,
    isStale: true,
    leak: INITIAL_LEAK_STATE,
    wheelOverTemperature: null,
    dualMismatch: null,
    lowBattery: null,
    advisories: NO_ADVISORIES,
    mate: null,
    axlePeers: [],
    unitPeers: [],
  };
}

/** Links the tires of one unit by their positions in `sensors`, and returns them. */
export function linkTires(
  sensors: SensorMap,
  getTire: (sensorId: string) => TrackedTire,
): TrackedTire[] {
  const bindings = Object.entries(sensors).map(([position, sensorId]) => ({
    tire: getTire(sensorId),
    ...parsePosition(position),
  }));
  for (const { tire, axleIndex, side } of bindings) {
    const others = bindings.filter((other) => other.tire !== tire);
    const sameAxle = others.filter((other) => other.axleIndex === axleIndex);
    tire.mate = sameAxle.find((other) => other.side === side)?.tire ?? null;
    tire.axlePeers = sameAxle.map((other) => other.tire);
    tire.unitPeers = others.map((other) => other.tire).filter((other) => other !== tire.mate);
  }
  return bindings.map(({ tire }) => tire);
}

/** Returns the histories of those `tires` that are not stale. */
export function listCurrentHistories(tires: readonly (TrackedTire | null)[]): TireHistory[] {
  const histories: TireHistory[] = [];
  for (const tire of tires) {
    if (tire?.history && !tire.isStale) histories.push(tire.history);
  }
  return histories;
}
