import { shouldSoundAlarm, type OpenAlarm } from "@/domain/alarmLifecycle";
import { formatAlarmLine } from "@/domain/voiceLines";
import type { UserContext } from "@/services/createCoreServices";
import type { AlarmEvent, AlarmTracker } from "@/services/monitor/AlarmTracker";
import { Emitter } from "@/services/runtime/Emitter";
import type { Timer } from "@/services/runtime/Scheduler";
import type { Alert } from "./AlertPlayer";

const ALARM_REPEAT_INTERVAL_MS = 60_000;
const MAX_INDIVIDUAL_LINE_COUNT = 3;

/** A "first" line may be new to the driver, so the Acknowledge button does not cancel it. */
type AnnouncementKind = "first" | "repeat";

/** Decides which alarm sounds next, and repeats each one until it is acknowledged. */
export class AlarmAnnouncer {
  /** Emits when an alarm becomes due, even if its audio has to wait for another alarm's. */
  readonly announcements = new Emitter<OpenAlarm>();
  /** The kind of voice line that each alarm is waiting for, by alarm ID. */
  private readonly waitingAlarms = new Map<string, AnnouncementKind>();
  private readonly repeatTimers = new Map<string, Timer>();
  private alert: Alert | null = null;
  private soundingAlarmId: string | null = null;

  constructor(
    private readonly context: UserContext,
    private readonly alarms: AlarmTracker,
  ) {
    alarms.events.subscribe((event) => this.handleAlarmEvent(event));
    context.scope.addCleanup(() => {
      this.waitingAlarms.clear();
      this.cancelAlert();
    });
  }

  /** Acknowledges every alarm except those that are still waiting for their first announcement. */
  acknowledgeAnnouncedAlarms(): void {
    const alarmIds = this.alarms.store
      .getState()
      .alarms.map(({ record }) => record.id)
      .filter((id) => id === this.soundingAlarmId || this.waitingAlarms.get(id) !== "first");
    // Removed first, so that silencing one alarm does not start the repeat of the next.
    for (const alarmId of alarmIds) this.waitingAlarms.delete(alarmId);
    for (const alarmId of alarmIds) this.alarms.acknowledgeAlarm(alarmId);
  }

  private handleAlarmEvent({ transition, alarm }: AlarmEvent): void {
    const alarmId = alarm.record.id;
    switch (transition) {
      case "raised":
      case "escalated":
        // A line in progress predates the escalation and does not count as its announcement.
        if (alarmId === this.soundingAlarmId) this.soundingAlarmId = null;
        return this.announceAlarm(alarm, "first");
      case "restored":
      case "continued":
        if (!this.repeatTimers.get(alarmId)?.isPending()) this.repeatAlarm(alarmId, "first");
        return;
      case "acknowledged":
      case "cleared":
      case "ended":
        return this.silenceAlarm(alarmId);
      case "recovering":
      case "updated":
        return;
    }
  }

  private announceAlarm(alarm: OpenAlarm, kind: AnnouncementKind): void {
    const alarmId = alarm.record.id;
    const timer =
      this.repeatTimers.get(alarmId) ??
      this.context.scope.createTimer(() => this.repeatAlarm(alarmId, "repeat"));
    this.repeatTimers.set(alarmId, timer);
    timer.start(ALARM_REPEAT_INTERVAL_MS);
    if (this.waitingAlarms.get(alarmId) !== "first") this.waitingAlarms.set(alarmId, kind);
    this.requestAlert();
    this.announcements.emit(alarm);
  }

  private repeatAlarm(alarmId: string, kind: AnnouncementKind): void {
    const alarm = this.alarms.findAlarm(alarmId);
    if (!alarm || !shouldSoundAlarm(alarm, this.context.scheduler.getTime())) return;
    this.announceAlarm(alarm, kind);
  }

  private silenceAlarm(alarmId: string): void {
    this.repeatTimers.get(alarmId)?.cancel();
    this.repeatTimers.delete(alarmId);
    this.waitingAlarms.delete(alarmId);
    const isAlertObsolete = this.soundingAlarmId === null && this.waitingAlarms.size === 0;
    if (alarmId === this.soundingAlarmId || isAlertObsolete) this.cancelAlert();
  }

  private requestAlert(): void {
    if (this.alert || this.waitingAlarms.size === 0) return;
    this.alert = {
      tone: "alarm",
      onStart: () => {
        this.soundingAlarmId = this.listWaitingAlarms()[0]?.record.id ?? null;
      },
      getText: () => this.dequeueVoiceLine(),
      onEnd: () => {
        this.alert = null;
        this.soundingAlarmId = null;
        this.requestAlert();
      },
    };
    this.context.alertPlayer.enqueueAlert(this.alert);
  }

  private cancelAlert(): void {
    if (this.alert) this.context.alertPlayer.cancelAlert(this.alert);
  }

  /** Returns the line for the worst waiting alarm. If many are waiting, it also counts the rest. */
  private dequeueVoiceLine(): string | null {
    const waitingAlarms = this.listWaitingAlarms();
    const [worstAlarm, ...otherAlarms] = waitingAlarms;
    if (!worstAlarm) return null;
    const countedAlarms = waitingAlarms.length > MAX_INDIVIDUAL_LINE_COUNT ? otherAlarms : [];
    for (const { record } of [worstAlarm, ...countedAlarms]) this.waitingAlarms.delete(record.id);
    this.soundingAlarmId = worstAlarm.record.id;
    return formatAlarmLine(worstAlarm, this.context.prefs.store.getState(), countedAlarms.length);
  }

  private listWaitingAlarms(): OpenAlarm[] {
    return this.alarms.store
      .getState()
      .alarms.filter(({ record }) => this.waitingAlarms.has(record.id));
  }
}
