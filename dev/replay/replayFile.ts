import { z } from "zod";
import { SEED_FLEET } from "@/dev/seed/logins";
import { expandUuid, type Advertisement } from "@/domain/advertisement";
import { MAX_TRAILER_COUNT } from "@/domain/couplings";
import { DEFAULT_LIMITS } from "@/domain/limits";
import { limitsSchema, type Unit } from "@/domain/model";
import { listPositions, MAX_AXLE_COUNT, MIN_AXLE_COUNT } from "@/domain/positions";
import { parseSensorId } from "@/domain/sensorIds";

const DEFAULT_RSSI = -60;

const hexSchema = z.string().regex(/^([0-9a-f]{2})*$/i, "Expected pairs of hexadecimal digits");
const uuidSchema = z
  .string()
  .regex(/^([0-9a-f]{4}|[0-9a-f]{8}|[0-9a-f-]{36})$/i, "Expected a Bluetooth UUID");
const sensorIdSchema = z
  .string()
  .transform(parseSensorId)
  .pipe(z.string("Expected 6 to 8 hexadecimal digits"));
const orderedLimitsSchema = limitsSchema.refine((limits) => limits.lowKpa < limits.highKpa, {
  path: ["lowKpa"],
  error: "Expected a value below highKpa",
});

const vehicleSchema = z.object({
  unitNumber: z.string().min(1),
  type: z.enum(["tractor", "trailer"]),
  defaultLimits: orderedLimitsSchema.nullish(),
  axles: z
    .array(z.object({ dual: z.boolean(), limits: orderedLimitsSchema.nullish() }))
    .min(MIN_AXLE_COUNT)
    .max(MAX_AXLE_COUNT),
  sensors: z.record(z.string(), sensorIdSchema),
});

const elapsedMs = z.number().nonnegative();
const advertisementEventSchema = z.object({
  elapsedMs,
  type: z.literal("advertisement"),
  manufacturerDataHex: hexSchema.nullish(),
  serviceUuids: z.array(uuidSchema).nullish(),
  serviceDataHex: z.record(uuidSchema, hexSchema).nullish(),
  localName: z.string().nullish(),
  rssi: z.number().nullish(),
});
const eventSchema = z.discriminatedUnion("type", [
  advertisementEventSchema,
  z.object({
    elapsedMs,
    type: z.enum(["acknowledge", "background", "foreground", "restart", "snapshot"]),
  }),
]);
export type ReplayEvent = z.infer<typeof eventSchema>;

const fileSchema = z.object({
  vehicles: z
    .array(vehicleSchema)
    .min(1)
    .max(1 + MAX_TRAILER_COUNT),
  events: z.array(eventSchema),
});

export interface Replay {
  units: Unit[];
  events: ReplayEvent[];
}

function createUnit(vehicle: z.infer<typeof vehicleSchema>, unitIndex: number): Unit {
  return {
    vehicle: {
      id: `vehicle-${unitIndex}`,
      fleetId: SEED_FLEET.id,
      type: vehicle.type,
      unitNumber: vehicle.unitNumber,
      vin: null,
      make: null,
      model: null,
      year: null,
      axles: vehicle.axles.map(({ dual, limits }, offset) => ({
        index: offset + 1,
        dual,
        limits: limits ?? null,
      })),
      defaultLimits: vehicle.defaultLimits ?? DEFAULT_LIMITS,
      coupledBy: null,
      updatedAt: new Date(0).toISOString(),
      deletedAt: null,
      syncTimestamp: 1,
    },
    sensors: vehicle.sensors,
  };
}

function validateUnits(units: readonly Unit[]): void {
  const sensorIds = new Set<string>();
  units.forEach(({ vehicle, sensors }, unitIndex) => {
    const expectedType = unitIndex === 0 ? "tractor" : "trailer";
    if (vehicle.type !== expectedType) {
      throw new Error(`vehicles[${unitIndex}].type: Expected "${expectedType}"`);
    }
    for (const [position, sensorId] of Object.entries(sensors)) {
      const field = `vehicles[${unitIndex}].sensors["${position}"]`;
      if (!listPositions(vehicle.axles).includes(position)) {
        throw new Error(`${field}: The axles have no such position`);
      }
      if (sensorIds.has(sensorId)) throw new Error(`${field}: Sensor ${sensorId} is bound twice`);
      sensorIds.add(sensorId);
    }
  });
}

/** Parses a replay file and orders its events by time. An error's message names the field. */
export function parseReplay(json: string): Replay {
  const result = fileSchema.safeParse(JSON.parse(json));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(`${z.core.toDotPath(issue?.path ?? []) || "(root)"}: ${issue?.message}`);
  }
  const units = result.data.vehicles.map(createUnit);
  validateUnits(units);
  return {
    units,
    events: result.data.events.sort((first, second) => first.elapsedMs - second.elapsedMs),
  };
}

export function createAdvertisement(
  event: z.infer<typeof advertisementEventSchema>,
): Advertisement {
  const serviceData = Object.entries(event.serviceDataHex ?? {}).map(
    ([uuid, hex]) => [expandUuid(uuid), Buffer.from(hex, "hex")] as const,
  );
  return {
    deviceId: "replay",
    localName: event.localName ?? null,
    rssi: event.rssi ?? DEFAULT_RSSI,
    manufacturerData: event.manufacturerDataHex
      ? Buffer.from(event.manufacturerDataHex, "hex")
      : null,
    serviceUuids: (event.serviceUuids ?? []).map(expandUuid),
    serviceData: Object.fromEntries(serviceData),
  };
}
