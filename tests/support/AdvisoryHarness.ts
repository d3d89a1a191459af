import { AdvisoryTracker } from "@/services/monitor/AdvisoryTracker";

export const POSITIONS = ["A1-L", "A1-R", "A2-L-O", "A2-L-I", "A2-R-I", "A2-R-O"];
/** Each sensor's ID is its initial position. */
export const SENSORS = Object.fromEntries(POSITIONS.map((position) => [position, position]));

const NORMAL_VALUES = { kpa: 760, tempC: 40, batteryPct: 90, leakFlag: false, rssi: -60 };

/** Drives an `AdvisoryTracker` for one six-tire unit. */
export class AdvisoryHarness {
  tracker = new AdvisoryTracker();
  now = 0;
  /** The sensor ID of each start of `pressureLoss`. */
  pressureLossStarts = [];

  constructor() {
    this.tracker.setUnits([{ sensors: SENSORS }]);
  }

  listTypes(sensorId) {
    return this.tracker.getAdvisories(sensorId).map(({ type }) => type);
  }

  addReading(sensorId, { isInAlarm = false, ...values } = {}) {
    const wasLeaking = this.listTypes(sensorId).includes("pressureLoss");
    const reading = { ...NORMAL_VALUES, ...values, sensorId, at: this.now };
    const changedIds = this.tracker.addReading(reading, isInAlarm);
    const isLeaking = this.listTypes(sensorId).includes("pressureLoss");
    if (isLeaking && !wasLeaking) this.pressureLossStarts.push(sensorId);
    return changedIds;
  }

  advanceMinutes(minutes) {
    this.now += minutes * 60_000;
  }

  /** Reports every tire once a minute, with `getValues(minute)[sensorId]` as its overrides. */
  reportMinutes(minuteCount, getValues = () => ({})) {
    for (let minute = 1; minute <= minuteCount; minute += 1) {
      this.advanceMinutes(1);
      const values = getValues(minute);
      for (const sensorId of POSITIONS) this.addReading(sensorId, values[sensorId]);
    }
  }
}
