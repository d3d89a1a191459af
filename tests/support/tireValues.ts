import { raiseAlarm } from "@/domain/alarmLifecycle";

export const LIMITS = { lowKpa: 620, highKpa: 830, highTempC: 75 };

const ALARM_IDENTITY = {
  id: "alarm-1",
  couplingId: "coupling-1",
  driverId: "driver",
  raisedAt: "2027-03-01T14:00:00.000Z",
};

export function createReading(values = {}) {
  const packet = { sensorId: "AB12CD", kpa: 700, tempC: 30, batteryPct: 90, leakFlag: false };
  return { ...packet, rssi: -60, at: 0, ...values };
}

export function createTire(fields = {}) {
  const unit = { vehicleId: "t-101", unitNumber: "T-101", unitIndex: 0 };
  return { ...unit, position: "A1-L", limits: LIMITS, sensorId: "AB12CD", ...fields };
}

/** Returns the alarm that a reading with `values` raises, or null if it raises none. */
export function createOpenAlarm(values, tireFields = {}) {
  return raiseAlarm(createTire(tireFields), createReading(values), () => ALARM_IDENTITY);
}
