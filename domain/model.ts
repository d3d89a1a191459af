import { z } from "zod";

// Each schema validates a record on its way in from phone storage or Firestore.
// Optional fields are null, and times are ISO strings unless a comment says otherwise.

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(["admin", "driver"]),
  fleetId: z.string(),
  displayName: z.string(),
  disabled: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const limitsSchema = z.object({
  lowKpa: z.number(),
  highKpa: z.number(),
  highTempC: z.number(),
});
export type Limits = z.infer<typeof limitsSchema>;

const axleSchema = z.object({
  /** 1 is the front axle. */
  index: z.number(),
  dual: z.boolean(),
  limits: limitsSchema.nullable(),
});
export type Axle = z.infer<typeof axleSchema>;

export const vehicleSettingsSchema = z.object({
  type: z.enum(["tractor", "trailer"]),
  unitNumber: z.string(),
  vin: z.string().nullable(),
  make: z.string().nullable(),
  model: z.string().nullable(),
  year: z.number().nullable(),
  axles: z.array(axleSchema),
  defaultLimits: limitsSchema,
});
/** The fields of a vehicle that an admin edits. */
export type VehicleSettings = z.infer<typeof vehicleSettingsSchema>;
export type VehicleType = VehicleSettings["type"];

export const vehicleSchema = vehicleSettingsSchema.extend({
  id: z.string(),
  fleetId: z.string(),
  coupledBy: z.string().nullable(),
  /** Changes with the settings or bindings, but not with `coupledBy`. */
  updatedAt: z.string(),
  deletedAt: z.string().nullable(),
  /** Server time of the last write to the vehicle or its bindings, in epoch microseconds. */
  syncTimestamp: z.number(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/** A tire position such as "A1-L" (single) or "A2-R-O" (dual). */
export type Position = string;

/** Sensor IDs by position. An unbound position has no entry. */
export type SensorMap = Record<Position, string>;

export const unitSchema = z.object({
  vehicle: vehicleSchema,
  sensors: z.record(z.string(), z.string()),
});
/** A vehicle together with its sensor bindings. */
export type Unit = z.infer<typeof unitSchema>;

export interface SensorBinding {
  vehicleId: string;
  position: Position;
  sensorId: string;
  boundAt: string;
  boundBy: string;
}

export const couplingSchema = z.object({
  id: z.string(),
  driverId: z.string(),
  tractorId: z.string(),
  trailerIds: z.array(z.string()),
  startedAt: z.string(),
  endedAt: z.string().nullable(),
});
export type Coupling = z.infer<typeof couplingSchema>;

const sensorPacketSchema = z.object({
  sensorId: z.string(),
  /** Gauge pressure. */
  kpa: z.number(),
  tempC: z.number(),
  batteryPct: z.number(),
  leakFlag: z.boolean(),
});
export type SensorPacket = z.infer<typeof sensorPacketSchema>;

export const readingSchema = sensorPacketSchema.extend({
  rssi: z.number(),
  /** Epoch milliseconds. */
  at: z.number(),
});
export type Reading = z.infer<typeof readingSchema>;

/** Ordered from most to least severe. */
export const ALARM_REASONS = ["leak", "low", "temp", "high"] as const;
export const alarmReasonSchema = z.enum(ALARM_REASONS);
export type AlarmReason = z.infer<typeof alarmReasonSchema>;

export interface TireState {
  position: Position;
  state: "ok" | "warn" | "alarm" | "stale" | "unbound";
  reason: AlarmReason | "noSignal" | null;
}

export const alarmSchema = z.object({
  id: z.string(),
  couplingId: z.string(),
  driverId: z.string(),
  vehicleId: z.string(),
  position: z.string(),
  reason: alarmReasonSchema,
  /** °C when `reason` is "temp", otherwise kPa. */
  value: z.number(),
  raisedAt: z.string(),
  ackAt: z.string().nullable(),
  clearedAt: z.string().nullable(),
  /** Set when the unit was uncoupled or released while the alarm was open. */
  endedAt: z.string().nullable(),
  /** ID of the admin who marked an ended alarm as repaired. */
  resolvedBy: z.string().nullable(),
});
export type Alarm = z.infer<typeof alarmSchema>;

export const rotationLogSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  fromPosition: z.string(),
  toPosition: z.string(),
  sensorId: z.string(),
  /** The sensor that moved from `toPosition` to `fromPosition`; null if `toPosition` was empty. */
  swappedSensorId: z.string().nullable(),
  by: z.string(),
  at: z.string(),
});
export type RotationLog = z.infer<typeof rotationLogSchema>;

export const PRESSURE_UNITS = ["psi", "kPa", "bar"] as const;
export const TEMP_UNITS = ["F", "C"] as const;

export const prefsSchema = z.object({
  pressureUnit: z.enum(PRESSURE_UNITS),
  tempUnit: z.enum(TEMP_UNITS),
  voiceOn: z.boolean(),
  volume: z.number().min(0).max(1),
  dongleId: z.string().nullable(),
  dongleName: z.string().nullable(),
  isBackgroundLocationSkipped: z.boolean(),
});
export type Prefs = z.infer<typeof prefsSchema>;
export type PressureUnit = Prefs["pressureUnit"];
export type TempUnit = Prefs["tempUnit"];
export type DisplayUnits = Pick<Prefs, "pressureUnit" | "tempUnit">;
