import { createAxles } from "@/domain/axleLayout";
import { DEFAULT_LIMITS } from "@/domain/limits";
import type { Axle, SensorMap, Unit, VehicleType } from "@/domain/model";
import { listPositions } from "@/domain/positions";
import { DEFAULT_AXLES } from "@/domain/vehicleSettings";

import { SEED_FLEET } from "./logins";
import type { VehicleOptions, VehicleRow } from "./vehicleRows";
import { TRACTOR_ROWS, TRAILER_ROWS } from "./vehicleRows";

const UPDATED_AT = "2026-01-05T14:00:00.000Z";

// Sensors of one kit have nearby IDs. Each stride exceeds the range of the one below it.
const SENSOR_ID_BASES: Record<VehicleType, number> = { tractor: 0x3c91a0, trailer: 0xb14a2c };
const SENSOR_ID_VEHICLE_STRIDE = 0x1d3b7;
const SENSOR_ID_POSITION_STRIDE = 0x17;

/** The units of `SEED_FLEET`. A vehicle's ID is its unit number in lower case. */
export const SEED_UNITS: Unit[] = [
  ...TRACTOR_ROWS.map((row, rowIndex) => createUnit("tractor", row, rowIndex)),
  ...TRAILER_ROWS.map((row, rowIndex) => createUnit("trailer", row, rowIndex)),
];

export function getSeedUnit(unitNumber: string): Unit {
  const unit = SEED_UNITS.find(({ vehicle }) => vehicle.unitNumber === unitNumber);
  if (!unit) throw new Error(`SEED_UNITS has no unitNumber "${unitNumber}"`);
  return unit;
}

function createUnit(type: VehicleType, row: VehicleRow, rowIndex: number): Unit {
  const [unitNumber, year, make, model, vin, options = {}] = row;
  const axles = createSeedAxles(type, options);
  const sensorIdBase = SENSOR_ID_BASES[type] + rowIndex * SENSOR_ID_VEHICLE_STRIDE;
  return {
    vehicle: {
      id: unitNumber.toLowerCase(),
      fleetId: SEED_FLEET.id,
      type,
      unitNumber,
      vin,
      make,
      model,
      year,
      axles,
      defaultLimits: options.defaultLimits ?? DEFAULT_LIMITS,
      coupledBy: null,
      updatedAt: UPDATED_AT,
      deletedAt: null,
      syncTimestamp: Date.parse(UPDATED_AT) * 1000,
    },
    sensors: createSensors(axles, sensorIdBase, options),
  };
}

function createSeedAxles(type: VehicleType, options: VehicleOptions): Axle[] {
  const { layout, steerLimits = null } = options;
  const axles = layout ? createAxles(layout) : DEFAULT_AXLES[type];
  return axles.map((axle) => ({ ...axle, limits: axle.index === 1 ? steerLimits : null }));
}

function createSensors(axles: Axle[], sensorIdBase: number, options: VehicleOptions): SensorMap {
  const sensors: SensorMap = {};
  listPositions(axles).forEach((position, positionIndex) => {
    if (position === options.unboundPosition) return;
    const fixedId = positionIndex === 0 ? options.firstSensorId : undefined;
    const generatedId = sensorIdBase + positionIndex * SENSOR_ID_POSITION_STRIDE;
    sensors[position] = fixedId ?? generatedId.toString(16).toUpperCase();
  });
  return sensors;
}
