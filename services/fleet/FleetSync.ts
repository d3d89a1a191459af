import type { Unit, Vehicle } from "@/domain/model";
import { splitIntoChunks } from "@/domain/splitIntoChunks";
import type { UserContext } from "@/services/createCoreServices";
import type { FleetRepository } from "@/services/ports/backend";
import type { Unsubscribe } from "@/services/ports/subscription";
import { LiveQuery } from "@/services/runtime/LiveQuery";
import { watchWithRetry } from "@/services/runtime/watchWithRetry";
import type { FleetCache } from "./FleetCache";

const DOWNLOAD_PAGE_SIZE = 150;
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Keeps a `FleetCache` current: the whole fleet in the foreground, and tracked units always. */
export class FleetSync {
  /** The vehicles changed since the cursor. Once it has a value, an empty cache is an empty fleet. */
  readonly changeQuery: LiveQuery<Vehicle[]>;
  private readonly unitWatchers = new Map<string, Unsubscribe>();
  private trackedVehicleIds: readonly string[] = [];

  constructor(
    private readonly context: UserContext,
    private readonly repository: FleetRepository,
    private readonly cache: FleetCache,
  ) {
    this.changeQuery = new LiveQuery(context, {
      name: "fleet",
      subscribe: (observer) => repository.watchVehicles(cache.getCursor(), observer),
      processValue: (vehicles) => this.applyFleetChanges(vehicles),
    });
  }

  async startSync(): Promise<void> {
    const { scope, session } = this.context;
    scope.addCleanup(session.store.subscribe(() => this.updateUnitWatchers()));
    scope.addCleanup(() => this.updateUnitWatchers());
    await this.cache.restoreUnits();
    if (!scope.isActive()) return;
    scope.addCleanup(this.changeQuery.startQuery());
    this.updateUnitWatchers();
  }

  /** Replaces the set of vehicles that stay current in the background. */
  trackVehicles(vehicleIds: readonly string[]): void {
    this.trackedVehicleIds = vehicleIds;
    this.updateUnitWatchers();
  }

  /** Resolves once the cache reflects every committed write to `vehicleId`. */
  async refreshUnit(vehicleId: string): Promise<void> {
    const unit = await this.context.scheduler.applyTimeout(this.repository.getUnit(vehicleId));
    this.saveUnits([unit]);
  }

  /** Caches `vehicles`, which must be every change after the cursor, and advances the cursor. */
  async applyFleetChanges(vehicles: readonly Vehicle[]): Promise<void> {
    // The repository can read the bindings of consecutive IDs in one query.
    const sortedVehicles = [...vehicles].sort((first, second) => (first.id < second.id ? -1 : 1));
    for (const page of splitIntoChunks(sortedVehicles, DOWNLOAD_PAGE_SIZE)) {
      await this.downloadUnits(page);
      if (!this.context.scope.isActive()) return;
    }
    this.cache.advanceCursor(Math.max(...vehicles.map((vehicle) => vehicle.syncTimestamp)));
  }

  private updateUnitWatchers(): void {
    const { scope, session } = this.context;
    const { isRestored } = this.cache.store.getState();
    const canWatch = scope.isActive() && isRestored && session.isAuthConfirmed();
    const vehicleIds = canWatch ? this.trackedVehicleIds : [];
    for (const [vehicleId, stopWatcher] of this.unitWatchers) {
      if (vehicleIds.includes(vehicleId)) continue;
      stopWatcher();
      this.unitWatchers.delete(vehicleId);
    }
    for (const vehicleId of vehicleIds) {
      if (this.unitWatchers.has(vehicleId)) continue;
      this.unitWatchers.set(vehicleId, this.watchUnit(vehicleId));
    }
  }

  private watchUnit(vehicleId: string): Unsubscribe {
    return watchWithRetry<Vehicle>(this.context, {
      name: `vehicle ${vehicleId}`,
      subscribe: (observer) => this.repository.watchVehicle(vehicleId, observer),
      onValue: (vehicle) => this.downloadUnits([vehicle]),
    });
  }

  /** Caches `vehicles`, reading the bindings again only where `updatedAt` has changed. */
  private async downloadUnits(vehicles: readonly Vehicle[]): Promise<void> {
    const units: Unit[] = [];
    const editedVehicles: Vehicle[] = [];
    for (const vehicle of vehicles.filter((candidate) => this.cache.isNewer(candidate))) {
      const cachedUnit = this.cache.getUnit(vehicle.id);
      if (cachedUnit?.vehicle.updatedAt !== vehicle.updatedAt) editedVehicles.push(vehicle);
      else units.push({ vehicle, sensors: cachedUnit.sensors });
    }
    if (editedVehicles.length > 0) units.push(...(await this.downloadSensors(editedVehicles)));
    this.saveUnits(units);
  }

  private async downloadSensors(vehicles: readonly Vehicle[]): Promise<Unit[]> {
    const request = this.repository.getSensorMaps(vehicles.map((vehicle) => vehicle.id));
    const sensorMaps = await this.context.scheduler.applyTimeout(request, DOWNLOAD_TIMEOUT_MS);
    return vehicles.map((vehicle) => ({ vehicle, sensors: sensorMaps.get(vehicle.id) ?? {} }));
  }

  private saveUnits(units: readonly Unit[]): void {
    // After sign-out, the next session's cache owns the stored copy.
    if (this.context.scope.isActive()) this.cache.saveUnits(units);
  }
}
