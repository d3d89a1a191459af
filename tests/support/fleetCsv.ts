import { createAxles } from "@/domain/axleLayout";
import { parseFleetFile } from "@/domain/csv/parseFleetFile";
import type { FleetFile } from "@/domain/csv/parseFleetFile";
import { createSensorMap } from "@/domain/csv/readBindings";
import type { SensorMap, Unit, Vehicle } from "@/domain/model";

export const HEADER = "Unit number,Type,Axles,Position,Sensor ID";
export const LIMITS_HEADER = `${HEADER},Low (kPa),High (kPa),High temp (C)`;

export function parseLines(...lines: string[]) {
  return parseFleetFile(new TextEncoder().encode(lines.join("\n")));
}

export function getSensorsByUnitNumber(file: FleetFile) {
  return Object.fromEntries(
    file.vehicles.map(({ settings, bindings }) => [settings.unitNumber, createSensorMap(bindings)]),
  );
}

/** Creates tractor T-1 with axles S-D, unless `overrides` says otherwise. */
export function createStoredUnit(overrides: Partial<Vehicle> = {}, sensors: SensorMap = {}): Unit {
  const vehicle: Vehicle = {
    id: "vehicle-1",
    fleetId: "fleet-1",
    type: "tractor",
    unitNumber: "T-1",
    vin: null,
    make: null,
    model: null,
    year: null,
    axles: createAxles("S-D"),
    defaultLimits: { lowKpa: 620, highKpa: 830, highTempC: 75 },
    coupledBy: null,
    updatedAt: "2026-01-01T00:00:00.000Z",
    deletedAt: null,
    syncTimestamp: 1,
    ...overrides,
  };
  return { vehicle, sensors };
}
