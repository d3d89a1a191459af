import type { Advisory } from "./advisories/advisory";
import { getLimits } from "./limits";
import type { Limits, Position, Reading, Unit } from "./model";
import { listPositions } from "./positions";
import type { TireStatus } from "./tireState";

/** One position of a coupled set. */
export interface Tire {
  vehicleId: string;
  unitNumber: string;
  /** 0 is the tractor; 1 and 2 are the trailers. */
  unitIndex: number;
  position: Position;
  limits: Limits;
  sensorId: string | null;
}

/** Everything that the screens show about a tire. */
export interface TireSnapshot extends Tire, TireStatus {
  /** The latest reading, kept after it has gone stale. */
  reading: Reading | null;
  /** True for a stale tire during the first 10 minutes without any packet. */
  isWaiting: boolean;
  /** Stays true while the tire is stale or back in range, until its alarm clears. */
  hasOpenAlarm: boolean;
  /** True if the sensor advertises no known service UUID, so a background scan misses it. */
  isForegroundOnly: boolean;
  advisories: readonly Advisory[];
}

/** Returns the tires of `unit`, which has `unitIndex` in its coupling, from front to rear. */
export function listTires({ vehicle, sensors }: Unit, unitIndex: number): Tire[] {
  return listPositions(vehicle.axles).map((position) => ({
    vehicleId: vehicle.id,
    unitNumber: vehicle.unitNumber,
    unitIndex,
    position,
    limits: getLimits(vehicle, position),
    sensorId: sensors[position] ?? null,
  }));
}
