import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Advertisement } from "@/domain/advertisement";
import { decodeAdvertisement } from "@/domain/decoders/decodeAdvertisement";
import { getLimits } from "@/domain/limits";
import type { Limits, Reading, Unit } from "@/domain/model";
import { evaluateTireState } from "@/domain/tireState";
import type { UserContext } from "@/services/createCoreServices";
import type { FleetCache } from "@/services/fleet/FleetCache";
import type { MonitoringService } from "@/services/monitor/MonitoringService";
import type { Unsubscribe } from "@/services/ports/subscription";
import type { Timer } from "@/services/runtime/Scheduler";

const PUBLISH_DELAY_MS = 500;
const EXPIRY_CHECK_INTERVAL_MS = 30_000;

interface Dependencies extends UserContext {
  fleet: FleetCache;
  monitoring: MonitoringService;
}

export interface NearbyStatus {
  inRangeCount: number;
  /** Tires in range that meet any alarm condition. */
  abnormalCount: number;
  /** Those abnormal tires whose most severe condition is low pressure. */
  lowCount: number;
}

/** The units that have a sensor in range, by vehicle ID. */
export type NearbyStatuses = ReadonlyMap<string, NearbyStatus>;

function hasSameStatus(previous: Reading | null, current: Reading, limits: Limits): boolean {
  const before = evaluateTireState(previous, limits, current.at);
  const after = evaluateTireState(current, limits, current.at);
  return before.state === after.state && before.reason === after.reason;
}

/**
 * Finds the fleet's units whose sensors are in range. A parked sensor can be silent for minutes, so
 * it counts until its reading is stale. The cost of an advertisement is independent of the number
 * of sensors in range: only the units that changed are summarized, once per `PUBLISH_DELAY_MS`.
 */
export class NearbyUnits {
  readonly store = createStore<{ statuses: NearbyStatuses }>(() => ({ statuses: new Map() }));
  private readonly readingsBySensorId = new Map<string, Reading>();
  private readonly changedVehicleIds = new Set<string>();
  private readonly publishTimer: Timer;
  private readonly expiryTimer: Timer;
  private consumerCount = 0;
  private stopScan: Unsubscribe | null = null;

  constructor(private readonly context: Dependencies) {
    const { device, scope } = context;
    this.publishTimer = scope.createTimer(() => this.publishChanges());
    this.expiryTimer = scope.createTimer(() => this.expireReadings());
    scope.addCleanup(device.subscribe(() => this.updateScan()));
    scope.addCleanup(() => this.updateScan());
  }

  /** Scans in the foreground until every caller has called its returned function once. */
  startDiscovery(): Unsubscribe {
    this.consumerCount += 1;
    this.updateScan();
    return () => {
      this.consumerCount -= 1;
      this.updateScan();
    };
  }

  private updateScan(): void {
    const { device, monitoring, scan, scope } = this.context;
    const isRequired = this.consumerCount > 0 && scope.isActive() && device.getState().isForeground;
    if (!isRequired) {
      this.stopScan?.();
      this.stopScan = null;
      this.expiryTimer.cancel();
    } else if (!this.stopScan) {
      this.stopScan = scan.watchAdvertisements((value) => this.recordAdvertisement(value));
      for (const reading of monitoring.monitor.listLatestReadings()) this.recordReading(reading);
      this.expireReadings();
    }
  }

  private recordAdvertisement(advertisement: Advertisement): void {
    const { adapters, scheduler } = this.context;
    const packet = decodeAdvertisement(advertisement, adapters.bluetoothConfig);
    if (!packet) return;
    this.recordReading({ ...packet, rssi: advertisement.rssi, at: scheduler.getTime() });
  }

  private recordReading(reading: Reading): void {
    const location = this.context.fleet.findSensor(reading.sensorId);
    if (!location) return;
    const previousReading = this.readingsBySensorId.get(reading.sensorId) ?? null;
    this.readingsBySensorId.set(reading.sensorId, reading);

    const { vehicle } = location.unit;
    const limits = getLimits(vehicle, location.position);
    const isListed = this.store.getState().statuses.has(vehicle.id);
    if (isListed && hasSameStatus(previousReading, reading, limits)) return;
    this.changedVehicleIds.add(vehicle.id);
    if (!this.publishTimer.isPending()) this.publishTimer.start(PUBLISH_DELAY_MS);
  }

  private expireReadings(): void {
    for (const id of this.store.getState().statuses.keys()) this.changedVehicleIds.add(id);
    this.publishChanges();
    this.expiryTimer.start(EXPIRY_CHECK_INTERVAL_MS);
  }

  /** Keeps the identity of each unchanged status, so that its row does not render again. */
  private publishChanges(): void {
    const previousStatuses = this.store.getState().statuses;
    const statuses = new Map(previousStatuses);
    for (const vehicleId of this.changedVehicleIds) {
      const unit = this.context.fleet.getUnit(vehicleId);
      const status = unit && this.summarizeUnit(unit);
      if (!status || status.inRangeCount === 0) statuses.delete(vehicleId);
      else if (!shallow(status, statuses.get(vehicleId))) statuses.set(vehicleId, status);
    }
    this.changedVehicleIds.clear();
    if (!shallow(previousStatuses, statuses)) this.store.setState({ statuses });
  }

  private summarizeUnit({ vehicle, sensors }: Unit): NearbyStatus {
    const now = this.context.scheduler.getTime();
    const tires = Object.entries(sensors).map(([position, sensorId]) => {
      const reading = this.readingsBySensorId.get(sensorId) ?? null;
      return evaluateTireState(reading, getLimits(vehicle, position), now);
    });
    const abnormalTires = tires.filter(({ state }) => state === "alarm");
    return {
      inRangeCount: tires.filter(({ state }) => state !== "stale").length,
      abnormalCount: abnormalTires.length,
      lowCount: abnormalTires.filter(({ reason }) => reason === "low").length,
    };
  }
}
