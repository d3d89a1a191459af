import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { compareSeverity, raiseAlarm, reduceAlarm } from "@/domain/alarmLifecycle";
import type { AlarmProgress, AlarmStep, OpenAlarm } from "@/domain/alarmLifecycle";
import type { Alarm, Reading } from "@/domain/model";
import type { Tire } from "@/domain/tires";
import type { UserContext } from "@/services/createCoreServices";
import { Emitter } from "@/services/runtime/Emitter";

export interface AlarmEvent {
  transition:
    AlarmStep["transition"] | "raised" | "restored" | "acknowledged" | "updated" | "ended";
  alarm: OpenAlarm;
}

interface AlarmPersistence {
  /** Queues a new version of a record for the server. */
  uploadRecord: (record: Alarm) => void;
  /** Stores the open alarms on the phone. */
  saveOpenAlarms: () => void;
}

/** Holds at most one open alarm per sensor, and persists each change of its record. */
export class AlarmTracker {
  /** The open alarms, worst first. */
  readonly store = createStore<{ alarms: readonly OpenAlarm[] }>(() => ({ alarms: [] }));
  readonly events = new Emitter<AlarmEvent>();
  private readonly alarmsBySensorId = new Map<string, OpenAlarm>();

  constructor(
    private readonly context: UserContext,
    private readonly persistence: AlarmPersistence,
  ) {}

  hasAlarm(sensorId: string): boolean {
    return this.alarmsBySensorId.has(sensorId);
  }

  findAlarm(alarmId: string): OpenAlarm | undefined {
    return this.store.getState().alarms.find(({ record }) => record.id === alarmId);
  }

  applyReading(tire: Tire, reading: Reading, couplingId: string): void {
    const { adapters, scheduler, user } = this.context;
    const openAlarm = this.alarmsBySensorId.get(reading.sensorId);
    // An ended record is final, so an abnormal packet replaces it with a new one.
    if (!openAlarm || openAlarm.record.endedAt) {
      const alarm = raiseAlarm(tire, reading, () => ({
        id: adapters.createId(),
        couplingId,
        driverId: user.id,
        raisedAt: scheduler.getTimestamp(),
      }));
      if (alarm) {
        // Raised first, so that no listener sees the tire without an alarm.
        this.applyEvent({ transition: "raised", alarm });
        if (openAlarm) this.events.emit({ transition: "ended", alarm: openAlarm });
        return;
      }
    }
    if (openAlarm) this.applyEvent(reduceAlarm(openAlarm, reading, scheduler.getTimestamp()));
  }

  /** Applies an abnormal `reading` again. Only a new packet replaces an ended record. */
  reapplyReading(tire: Tire, reading: Reading, couplingId: string): void {
    if (this.alarmsBySensorId.get(reading.sensorId)?.record.endedAt) return;
    this.applyReading(tire, reading, couplingId);
  }

  /** Does nothing if `alarmId` is not open or is already acknowledged. */
  acknowledgeAlarm(alarmId: string): void {
    const alarm = this.findAlarm(alarmId);
    if (!alarm || alarm.record.ackAt) return;
    this.changeRecord("acknowledged", alarm, { ackAt: this.context.scheduler.getTimestamp() });
  }

  /** Reopens a stored alarm on `tire`, or ends its record if the sensor is no longer there. */
  restoreAlarm(progress: AlarmProgress, tire: Tire | undefined): void {
    const { record } = progress;
    if (tire?.vehicleId === record.vehicleId) {
      // Packets may have been missed, so the count of consecutive normal ones starts again.
      this.applyEvent({
        transition: "restored",
        alarm: { ...progress, tire, normalPacketCount: 0 },
      });
    } else if (!record.endedAt) {
      this.persistence.uploadRecord({ ...record, endedAt: this.context.scheduler.getTimestamp() });
    }
  }

  /** Moves each alarm with its sensor, and ends it if `findTire` has the sensor on no such unit. */
  relocateAlarms(findTire: (sensorId: string) => Tire | undefined): void {
    for (const [sensorId, alarm] of this.alarmsBySensorId) {
      const tire = findTire(sensorId);
      if (tire?.vehicleId === alarm.record.vehicleId) {
        this.changeRecord("updated", { ...alarm, tire }, { position: tire.position });
      } else {
        this.changeRecord("ended", alarm, { endedAt: this.context.scheduler.getTimestamp() });
      }
    }
  }

  /** Ends every record, as an admin's release does on the server. The alarms keep sounding. */
  endRecords(): void {
    const endedAt = this.context.scheduler.getTimestamp();
    for (const alarm of this.alarmsBySensorId.values()) {
      this.changeRecord("updated", alarm, { endedAt });
    }
  }

  private changeRecord(
    transition: AlarmEvent["transition"],
    alarm: OpenAlarm,
    changes: Partial<Alarm>,
  ): void {
    this.applyEvent({ transition, alarm: { ...alarm, record: { ...alarm.record, ...changes } } });
  }

  private applyEvent(event: AlarmEvent): void {
    const { transition, alarm } = event;
    const { sensorId } = alarm.reading;
    const previousRecord =
      transition === "restored" ? alarm.record : this.findAlarm(alarm.record.id)?.record;
    if (transition === "cleared" || transition === "ended") this.alarmsBySensorId.delete(sensorId);
    else this.alarmsBySensorId.set(sensorId, alarm);

    this.store.setState({ alarms: [...this.alarmsBySensorId.values()].sort(compareSeverity) });
    this.events.emit(event);
    if (shallow(previousRecord, alarm.record)) return;
    if (!previousRecord?.endedAt) this.persistence.uploadRecord(alarm.record);
    this.persistence.saveOpenAlarms();
  }
}
