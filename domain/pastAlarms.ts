import type { Alarm } from "./model";

interface AlarmSources {
  serverAlarms: readonly Alarm[];
  /** Not yet synced, so each supersedes the server's record with its ID. */
  queuedAlarms: readonly Alarm[];
  openAlarms: readonly Alarm[];
}

/** Returns the latest record of each alarm that is not in `openAlarms`, newest first. */
export function listPastAlarms({ serverAlarms, queuedAlarms, openAlarms }: AlarmSources): Alarm[] {
  const alarmsById = new Map([...serverAlarms, ...queuedAlarms].map((alarm) => [alarm.id, alarm]));
  for (const alarm of openAlarms) alarmsById.delete(alarm.id);
  return [...alarmsById.values()].sort(
    (first, second) => Date.parse(second.raisedAt) - Date.parse(first.raisedAt),
  );
}
