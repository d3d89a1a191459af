import { createAxles, formatAxleLayout } from "./axleLayout";
import { DEFAULT_LIMITS } from "./limits";
import { vehicleSettingsSchema } from "./model";
import type { Axle, SensorBinding, Unit, VehicleSettings, VehicleType } from "./model";
import { listPositions } from "./positions";

export const DEFAULT_AXLES: Record<VehicleType, Axle[]> = {
  tractor: createAxles("S-D-D"),
  trailer: createAxles("D-D"),
};

export const NEW_VEHICLE_SETTINGS: VehicleSettings = {
  type: "tractor",
  unitNumber: "",
  vin: null,
  make: null,
  model: null,
  year: null,
  axles: DEFAULT_AXLES.tractor,
  defaultLimits: DEFAULT_LIMITS,
};

export type PositionedSensor = Pick<SensorBinding, "position" | "sensorId">;

/** Returns the settings of a new vehicle with the type, layout and limits of `source`. */
export function duplicateSettings(source: VehicleSettings): VehicleSettings {
  const { type, axles, defaultLimits } = source;
  return { ...NEW_VEHICLE_SETTINGS, type, axles, defaultLimits };
}

export function hasSameSettings(first: VehicleSettings, second: VehicleSettings): boolean {
  // Parsing drops a vehicle's other fields and puts the keys in the schema's order.
  const firstJson = JSON.stringify(vehicleSettingsSchema.parse(first));
  return firstJson === JSON.stringify(vehicleSettingsSchema.parse(second));
}

/** Reports whether `axles` has the default layout of `type` and no per-axle limits. */
export function hasDefaultAxles({ type, axles }: Pick<VehicleSettings, "type" | "axles">): boolean {
  const hasDefaultLayout = formatAxleLayout(axles) === formatAxleLayout(DEFAULT_AXLES[type]);
  return hasDefaultLayout && axles.every((axle) => !axle.limits);
}

/** Removes rear axles, or appends dual axles with the default limits, to reach `axleCount`. */
export function resizeAxles(axles: readonly Axle[], axleCount: number): Axle[] {
  return Array.from(
    { length: axleCount },
    (_, offset) => axles[offset] ?? { index: offset + 1, dual: true, limits: null },
  );
}

/** Returns the sensors of `unit` at positions that `nextAxles` does not have, from front to rear. */
export function listReleasedSensors(unit: Unit, nextAxles: readonly Axle[]): PositionedSensor[] {
  const nextPositions = listPositions(nextAxles);
  return listPositions(unit.vehicle.axles).flatMap((position) => {
    const sensorId = unit.sensors[position];
    return sensorId && !nextPositions.includes(position) ? { position, sensorId } : [];
  });
}
