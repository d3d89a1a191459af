import { shallow } from "zustand/vanilla/shallow";
import type { Advertisement } from "@/domain/advertisement";
import type { AlarmProgress } from "@/domain/alarmLifecycle";
import { decodeAdvertisement, listSensorServiceUuids } from "@/domain/decoders/decodeAdvertisement";
import type { Reading, Unit } from "@/domain/model";
import { listTires, type Tire, type TireSnapshot } from "@/domain/tires";
import { evaluateTireState, isStale, STALE_TIMEOUT_MS } from "@/domain/tireState";
import type { UserContext } from "@/services/createCoreServices";
import type { Timer } from "@/services/runtime/Scheduler";
import type { CurrentCoupling } from "@/services/storage/storageSchema";
import { AdvisoryTracker } from "./AdvisoryTracker";
import type { AlarmTracker } from "./AlarmTracker";
import { SensorHistory } from "./SensorHistory";
import type { TireStores } from "./TireStores";

interface MonitoredSensor {
  sensorId: string;
  tire: Tire;
  history: SensorHistory;
  isForegroundOnly: boolean;
}

type MonitoredSensors = Map<string, MonitoredSensor>;

export interface MonitorProgress {
  readings: readonly Reading[];
  alarms: readonly AlarmProgress[];
}

const UNBOUND_FIELDS = {
  sensorId: null,
  state: "unbound",
  reason: null,
  reading: null,
  isWaiting: false,
  hasOpenAlarm: false,
  isForegroundOnly: false,
  advisories: [],
} as const;

/** Lists the latest synced unit last, so that its binding of a moved sensor takes precedence. */
function listTiresInSyncOrder(units: readonly Unit[]): Tire[] {
  return [...units]
    .sort((first, second) => first.vehicle.syncTimestamp - second.vehicle.syncTimestamp)
    .flatMap((unit) => listTires(unit, units.indexOf(unit)));
}

/** Turns the coupled sensors' advertisements into alarms, advisories and tire snapshots. */
export class TireMonitor {
  private readonly advisories = new AdvisoryTracker();
  private readonly backgroundUuids: ReadonlySet<string>;
  private readonly staleTimer: Timer;
  private sensors: MonitoredSensors = new Map();
  private couplingId = "";

  constructor(
    private readonly context: UserContext,
    private readonly alarms: AlarmTracker,
    private readonly tires: TireStores,
  ) {
    this.backgroundUuids = new Set(listSensorServiceUuids(context.adapters.bluetoothConfig));
    this.staleTimer = context.scope.createTimer(() => this.expireSensors());
  }

  /** Monitors the units of `current`. Readings and alarms follow each sensor that stays coupled. */
  setCoupling(current: CurrentCoupling | null, storedProgress?: MonitorProgress): void {
    const units = current?.units ?? [];
    this.couplingId = current?.coupling.id ?? "";
    const previousSensors = this.sensors;
    this.indexSensors(units, previousSensors);
    this.advisories.setUnits(units);
    if (storedProgress) this.restoreProgress(storedProgress);
    this.alarms.relocateAlarms((sensorId) => this.sensors.get(sensorId)?.tire);
    this.applyChangedLimits(previousSensors);
    this.tires.publishUnits(units, (tire) => this.createSnapshot(tire));
    this.expireSensors();
  }

  receiveAdvertisement(advertisement: Advertisement): void {
    const packet = decodeAdvertisement(advertisement, this.context.adapters.bluetoothConfig);
    const sensor = packet && this.sensors.get(packet.sensorId);
    if (!sensor) return;
    const reading = { ...packet, rssi: advertisement.rssi, at: this.context.scheduler.getTime() };
    sensor.history.addReading(reading);
    sensor.isForegroundOnly = !advertisement.serviceUuids.some((uuid) =>
      this.backgroundUuids.has(uuid),
    );
    this.alarms.applyReading(sensor.tire, reading, this.couplingId);

    const changedIds = this.advisories.addReading(reading, this.alarms.hasAlarm(sensor.sensorId));
    this.publishSensors(new Set([sensor.sensorId, ...changedIds]));
    if (!this.staleTimer.isPending()) this.staleTimer.start(STALE_TIMEOUT_MS);
  }

  /** Returns the last 30 minutes of readings from `sensorId`, oldest first. */
  listReadings(sensorId: string): Reading[] {
    return this.sensors.get(sensorId)?.history.listReadings(this.context.scheduler.getTime()) ?? [];
  }

  listLatestReadings(): Reading[] {
    return [...this.sensors.values()].flatMap(({ history }) => history.getLatestReading() ?? []);
  }

  private indexSensors(units: readonly Unit[], previousSensors: MonitoredSensors): void {
    const now = this.context.scheduler.getTime();
    this.sensors = new Map();
    for (const tire of listTiresInSyncOrder(units)) {
      const { sensorId } = tire;
      if (!sensorId) continue;
      const sensor = previousSensors.get(sensorId) ?? {
        history: new SensorHistory(now),
        isForegroundOnly: false,
      };
      this.sensors.set(sensorId, { ...sensor, sensorId, tire });
    }
  }

  private restoreProgress({ readings, alarms }: MonitorProgress): void {
    for (const reading of [...readings].sort((first, second) => first.at - second.at)) {
      const sensor = this.sensors.get(reading.sensorId);
      if (!sensor) continue;
      sensor.history.addReading(reading);
      this.advisories.addReading(reading, false);
    }
    for (const alarm of alarms) {
      this.alarms.restoreAlarm(alarm, this.sensors.get(alarm.reading.sensorId)?.tire);
    }
  }

  /**
   * Alerts for a current reading that changed limits have made abnormal. A rotated tire waits for
   * its next packet, because its pressure is usually adjusted during the move.
   */
  private applyChangedLimits(previousSensors: MonitoredSensors): void {
    const now = this.context.scheduler.getTime();
    for (const { sensorId, tire, history } of this.sensors.values()) {
      const previousTire = previousSensors.get(sensorId)?.tire;
      if (previousTire?.position !== tire.position || shallow(previousTire.limits, tire.limits)) {
        continue;
      }
      const reading = history.getLatestReading();
      if (reading && evaluateTireState(reading, tire.limits, now).state === "alarm") {
        this.alarms.reapplyReading(tire, reading, this.couplingId);
      }
    }
  }

  private expireSensors(): void {
    const now = this.context.scheduler.getTime();
    let oldestActivityTime = Infinity;
    for (const { sensorId, history } of this.sensors.values()) {
      const activityTime = history.getLastActivityTime();
      if (isStale(activityTime, now)) {
        this.publishSensors([sensorId, ...this.advisories.expireSensor(sensorId)]);
      } else {
        oldestActivityTime = Math.min(oldestActivityTime, activityTime);
      }
    }
    if (oldestActivityTime === Infinity) this.staleTimer.cancel();
    else this.staleTimer.start(oldestActivityTime + STALE_TIMEOUT_MS - now);
  }

  private publishSensors(sensorIds: Iterable<string>): void {
    for (const sensorId of sensorIds) {
      const sensor = this.sensors.get(sensorId);
      if (sensor) this.tires.publishSnapshot(this.createSnapshot(sensor.tire));
    }
  }

  private createSnapshot(tire: Tire): TireSnapshot {
    const sensor = tire.sensorId ? this.sensors.get(tire.sensorId) : undefined;
    // A sensor that an admin moved is listed on two units until both updates have arrived.
    if (sensor?.tire.vehicleId !== tire.vehicleId) return { ...tire, ...UNBOUND_FIELDS };
    const now = this.context.scheduler.getTime();
    const reading = sensor.history.getLatestReading();
    return {
      ...tire,
      ...evaluateTireState(reading, tire.limits, now),
      reading,
      isWaiting: !reading && !isStale(sensor.history.getLastActivityTime(), now),
      hasOpenAlarm: this.alarms.hasAlarm(sensor.sensorId),
      isForegroundOnly: sensor.isForegroundOnly,
      advisories: this.advisories.getAdvisories(sensor.sensorId),
    };
  }
}
