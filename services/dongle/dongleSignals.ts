import { shouldSoundAlarm } from "@/domain/alarmLifecycle";
import type { AlarmAnnouncer } from "@/services/alerts/AlarmAnnouncer";
import type { UserContext } from "@/services/createCoreServices";
import type { AlarmTracker } from "@/services/monitor/AlarmTracker";
import type { TireStores } from "@/services/monitor/TireStores";
import { DONGLE_CODES } from "@/services/ports/bluetooth";
import type { DongleService } from "./DongleService";

const MIN_WARN_INTERVAL_MS = 30 * 60_000;

interface SignalSources {
  alarms: AlarmTracker;
  announcer: AlarmAnnouncer;
  tires: TireStores;
}

/** Sends `dongle` its alarm, warn and clear codes. */
export function connectDongleSignals(
  { scheduler }: UserContext,
  dongle: DongleService,
  { alarms, announcer, tires }: SignalSources,
): void {
  let lastWarnTime = -Infinity;
  let hasMissedClear = false;
  const hasOpenAlarm = (): boolean => alarms.store.getState().alarms.length > 0;

  announcer.announcements.subscribe(() => dongle.sendCode(DONGLE_CODES.alarm));

  alarms.events.subscribe(() => {
    hasMissedClear = !hasOpenAlarm() && dongle.store.getState().status === "reconnecting";
    if (!hasOpenAlarm()) dongle.sendCode(DONGLE_CODES.clear);
  });

  tires.statusChanges.subscribe(({ previous, current }) => {
    if (previous.state !== "ok" || current.state !== "warn" || hasOpenAlarm()) return;
    if (scheduler.getTime() - lastWarnTime < MIN_WARN_INTERVAL_MS) return;
    lastWarnTime = scheduler.getTime();
    dongle.sendCode(DONGLE_CODES.warn);
  });

  dongle.store.subscribe(({ status }) => {
    if (status !== "connected") return;
    const now = scheduler.getTime();
    const isAlarmSounding = alarms.store
      .getState()
      .alarms.some((alarm) => shouldSoundAlarm(alarm, now));
    if (isAlarmSounding) dongle.sendCode(DONGLE_CODES.alarm);
    if (hasMissedClear) dongle.sendCode(DONGLE_CODES.clear);
    hasMissedClear = false;
  });
}
