import type { Reading } from "@/domain/model";
import { HISTORY_DURATION_MS } from "@/domain/tireState";

/** The last 30 minutes of one sensor's readings. The latest one is kept at any age. */
export class SensorHistory {
  private readonly readings: Reading[] = [];

  /** `startTime` is when the sensor joined the coupled set. */
  constructor(private readonly startTime: number) {}

  addReading(reading: Reading): void {
    const oldestTime = reading.at - HISTORY_DURATION_MS;
    while ((this.readings[0]?.at ?? Infinity) < oldestTime) this.readings.shift();
    this.readings.push(reading);
  }

  getLatestReading(): Reading | null {
    return this.readings[this.readings.length - 1] ?? null;
  }

  /** Returns the time from which the stale timeout runs. */
  getLastActivityTime(): number {
    return this.getLatestReading()?.at ?? this.startTime;
  }

  /** Returns the readings of the 30 minutes before `now`, oldest first. */
  listReadings(now: number): Reading[] {
    return this.readings.filter((reading) => now - reading.at <= HISTORY_DURATION_MS);
  }
}
