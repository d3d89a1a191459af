import { randomUUID } from "node:crypto";

import { createAxles } from "@/domain/axleLayout";
import { DEFAULT_LIMITS } from "@/domain/limits";
import type { Alarm, Axle, Coupling, Limits, RotationLog, VehicleSettings } from "@/domain/model";
import { listPositions } from "@/domain/positions";

export const START_TIME = "2026-03-02T08:00:00.000Z";
export const LATER_TIME = "2026-03-02T09:00:00.000Z";
export const END_TIME = "2026-03-02T17:00:00.000Z";

/** Builds the axles of a `layout` such as "S-D-D", each with `limits`. */
export function buildAxles(layout: string, limits: Limits | null = null): Axle[] {
  return createAxles(layout).map((axle) => ({ ...axle, limits }));
}

/** Binds C00000, C00001 and so on to the positions of `axles`. */
export function buildSensors(axles: Axle[]) {
  return Object.fromEntries(
    listPositions(axles).map((position, index) => [position, `C${String(index).padStart(5, "0")}`]),
  );
}

export function buildSettings(overrides: Partial<VehicleSettings> = {}): VehicleSettings {
  return {
    type: "tractor",
    unitNumber: "T-101",
    vin: null,
    make: null,
    model: null,
    year: null,
    axles: buildAxles("S-D-D"),
    defaultLimits: DEFAULT_LIMITS,
    ...overrides,
  };
}

export function buildCoupling(driverId: string, overrides: Partial<Coupling> = {}): Coupling {
  return {
    id: randomUUID(),
    driverId,
    tractorId: "tractor",
    trailerIds: [],
    startedAt: START_TIME,
    endedAt: null,
    ...overrides,
  };
}

export function buildAlarm(coupling: Coupling, overrides: Partial<Alarm> = {}): Alarm {
  return {
    id: randomUUID(),
    couplingId: coupling.id,
    driverId: coupling.driverId,
    vehicleId: coupling.tractorId,
    position: "A1-L",
    reason: "low",
    value: 590,
    raisedAt: LATER_TIME,
    ackAt: null,
    clearedAt: null,
    endedAt: null,
    resolvedBy: null,
    ...overrides,
  };
}

export const STEER_SENSORS = { "A1-L": "AA0001", "A1-R": "AA0002" };

/** Builds a rotation that by default swaps the two `STEER_SENSORS`. */
export function buildRotation(driverId: string, overrides: Partial<RotationLog> = {}): RotationLog {
  return {
    id: randomUUID(),
    vehicleId: "tractor",
    fromPosition: "A1-L",
    toPosition: "A1-R",
    sensorId: "AA0001",
    swappedSensorId: "AA0002",
    by: driverId,
    at: LATER_TIME,
    ...overrides,
  };
}
