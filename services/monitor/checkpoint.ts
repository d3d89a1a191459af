import type { Reading } from "@/domain/model";
import type { UserContext } from "@/services/createCoreServices";
import { getDriverStorage } from "@/services/storage/storageSchema";
import type { HeartbeatState } from "./Heartbeat";
import type { MonitorProgress } from "./TireMonitor";

/** What monitoring needs in order to continue after a restart. */
export type CheckpointState = MonitorProgress & HeartbeatState;

const EMPTY_STATE: CheckpointState = {
  heartbeatAt: null,
  outageMs: null,
  readings: [],
  alarms: [],
};

export function writeCheckpoint(
  { localStore, scheduler, user }: UserContext,
  state: CheckpointState,
): void {
  const savedAt = scheduler.getTime();
  localStore.writeItem(getDriverStorage(user).checkpoint, {
    savedAt,
    savedAtWallTime: scheduler.convertToWallTime(savedAt),
    heartbeatAt: state.heartbeatAt,
    outageMs: state.outageMs,
    readings: [...state.readings],
    alarms: state.alarms.map(({ record, reading, pastReasons, baseline }) => ({
      record,
      reading,
      pastReasons,
      baseline,
    })),
  });
}

/** Reads the stored state and converts its times to the clock of this process's scheduler. */
export async function readCheckpoint({
  localStore,
  scheduler,
  user,
}: UserContext): Promise<CheckpointState> {
  const checkpoint = await localStore.readItem(getDriverStorage(user).checkpoint);
  if (!checkpoint) return EMPTY_STATE;
  const now = scheduler.getTime();
  const ageMs = Math.max(scheduler.convertToWallTime(now) - checkpoint.savedAtWallTime, 0);
  const offsetMs = now - ageMs - checkpoint.savedAt;
  const shiftReading = (reading: Reading): Reading => ({ ...reading, at: reading.at + offsetMs });
  return {
    heartbeatAt: checkpoint.heartbeatAt === null ? null : checkpoint.heartbeatAt + offsetMs,
    outageMs: checkpoint.outageMs,
    readings: checkpoint.readings.map(shiftReading),
    alarms: checkpoint.alarms.map((alarm) => ({ ...alarm, reading: shiftReading(alarm.reading) })),
  };
}
