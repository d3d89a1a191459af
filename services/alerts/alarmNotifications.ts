import { getCurrentReason } from "@/domain/alarmLifecycle";
import { ALARM_TITLES } from "@/domain/alarmText";
import { formatAlarmLine } from "@/domain/voiceLines";
import type { UserContext } from "@/services/createCoreServices";
import type { AlarmEvent, AlarmTracker } from "@/services/monitor/AlarmTracker";
import type { AlarmAnnouncer } from "./AlarmAnnouncer";

const DISMISSING_TRANSITIONS: AlarmEvent["transition"][] = ["acknowledged", "cleared", "ended"];

/** Posts a notification for each alarm that sounds in the background, and handles its action. */
export function connectAlarmNotifications(
  context: UserContext,
  alarms: AlarmTracker,
  announcer: AlarmAnnouncer,
): void {
  const { device, prefs, scope } = context;
  const { notifier } = context.adapters;

  // A repeat posts again under the same ID, because background audio can fail without an error.
  announcer.announcements.subscribe((alarm) => {
    if (device.getState().isForeground) return;
    const reason = getCurrentReason(alarm);
    const title = `${reason ? ALARM_TITLES[reason] : "Back in range"} on ${alarm.tire.unitNumber}`;
    const body = formatAlarmLine(alarm, prefs.store.getState());
    notifier.notify(title, body, { id: alarm.record.id, kind: "alarm" });
  });
  alarms.events.subscribe(({ transition, alarm }) => {
    if (DISMISSING_TRANSITIONS.includes(transition)) notifier.cancelNotification(alarm.record.id);
  });
  scope.addCleanup(notifier.watchAcknowledgements((alarmId) => alarms.acknowledgeAlarm(alarmId)));
  scope.addCleanup(() => {
    for (const { record } of alarms.store.getState().alarms) notifier.cancelNotification(record.id);
  });
}
