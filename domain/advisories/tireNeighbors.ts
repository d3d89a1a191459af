import type { Unit } from "@/domain/model";
import { parsePosition } from "@/domain/positions";

/** The sensors with which the advisories compare one sensor. */
export interface TireNeighbors {
  sensorId: string;
  /** The other tire of a dual pair. */
  mateId: string | null;
  /** The other tires of the axle, including the mate. */
  axlePeerIds: string[];
  /** The tires on the other wheel ends of the unit. */
  otherWheelEndIds: string[];
}

export function listTireNeighbors(unit: Unit): TireNeighbors[] {
  const tires = Object.entries(unit.sensors).map(([position, sensorId]) => ({
    sensorId,
    ...parsePosition(position),
  }));
  return tires.map((tire) => {
    const others = tires.filter((other) => other !== tire);
    const axlePeers = others.filter((other) => other.axleIndex === tire.axleIndex);
    const mate = axlePeers.find((peer) => peer.side === tire.side);
    return {
      sensorId: tire.sensorId,
      mateId: mate?.sensorId ?? null,
      axlePeerIds: axlePeers.map((peer) => peer.sensorId),
      otherWheelEndIds: others.filter((other) => other !== mate).map((other) => other.sensorId),
    };
  });
}
