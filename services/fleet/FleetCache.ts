import { createStore } from "zustand/vanilla";
import type { Unit } from "@/domain/model";
import { createSensorIndex, type SensorIndex, type SensorLocation } from "@/domain/sensorIndex";
import { getSearchKey, getSortKey } from "@/domain/unitNumbers";
import type { UserContext } from "@/services/createCoreServices";
import { getCollectionItem } from "@/services/storage/LocalStore";
import { getFleetStorage, type FleetStorage } from "@/services/storage/storageSchema";

/** A unit with the precomputed keys that keep sorting and searching cheap. */
export interface FleetUnit extends Unit {
  sortKey: string;
  searchKey: string;
}

interface FleetCacheState {
  isRestored: boolean;
  /** The units that are not deleted, in natural order of unit number. */
  units: readonly FleetUnit[];
  /** Includes deleted units, which past alarms still refer to. */
  unitsById: ReadonlyMap<string, FleetUnit>;
}

/** Returns the `units` whose unit number contains `query`, ignoring case, spaces and hyphens. */
export function searchUnits(units: readonly FleetUnit[], query: string): FleetUnit[] {
  const searchKey = getSearchKey(query);
  return units.filter((unit) => unit.searchKey.includes(searchKey));
}

/** The phone's copy of the fleet's vehicles and bindings. */
export class FleetCache {
  readonly store = createStore<FleetCacheState>(() => ({
    isRestored: false,
    units: [],
    unitsById: new Map(),
  }));
  private readonly storage: FleetStorage;
  private sensorIndex: SensorIndex | null = null;
  private cursor = 0;

  constructor(private readonly context: UserContext) {
    this.storage = getFleetStorage(context.user.fleetId);
  }

  /** Never rejects: without a readable cache, the cursor stays 0 and the fleet is downloaded. */
  async restoreUnits(): Promise<void> {
    const { cacheStore, logger, user } = this.context;
    try {
      const cursor = await cacheStore.readItem(this.storage.cursor);
      const units = await cacheStore.readCollection(this.storage.units);
      if (cursor && units.length >= cursor.unitCount) this.cursor = cursor.syncTimestamp;
      this.publishUnits(units.filter((unit) => this.isNewer(unit.vehicle)));
    } catch (error) {
      logger.logError(`Reading the cache of fleet ${user.fleetId} failed`, error);
    }
    this.store.setState({ isRestored: true });
  }

  getUnit(vehicleId: string): FleetUnit | undefined {
    return this.store.getState().unitsById.get(vehicleId);
  }

  findSensor(sensorId: string): SensorLocation | undefined {
    this.sensorIndex ??= createSensorIndex(this.store.getState().units);
    return this.sensorIndex.get(sensorId);
  }

  /** Reports whether `vehicle` is a later version than the cached one. */
  isNewer(vehicle: Unit["vehicle"]): boolean {
    const cachedUnit = this.getUnit(vehicle.id);
    return !cachedUnit || vehicle.syncTimestamp > cachedUnit.vehicle.syncTimestamp;
  }

  saveUnits(units: readonly Unit[]): void {
    const newerUnits = units.filter((unit) => this.isNewer(unit.vehicle));
    for (const unit of newerUnits) {
      this.context.cacheStore.writeItem(
        getCollectionItem(this.storage.units, unit.vehicle.id),
        unit,
      );
    }
    this.publishUnits(newerUnits);
  }

  getCursor(): number {
    return this.cursor;
  }

  /** Records that every change up to `syncTimestamp` has been passed to `saveUnits`. */
  advanceCursor(syncTimestamp: number): void {
    if (syncTimestamp <= this.cursor) return;
    this.cursor = syncTimestamp;
    const unitCount = this.store.getState().unitsById.size;
    this.context.cacheStore.writeItem(this.storage.cursor, { syncTimestamp, unitCount });
  }

  private publishUnits(changedUnits: readonly Unit[]): void {
    if (changedUnits.length === 0) return;
    const unitsById = new Map(this.store.getState().unitsById);
    for (const unit of changedUnits) {
      const { id, unitNumber } = unit.vehicle;
      unitsById.set(id, {
        ...unit,
        sortKey: getSortKey(unitNumber),
        searchKey: getSearchKey(unitNumber),
      });
    }
    const units = [...unitsById.values()]
      .filter((unit) => unit.vehicle.deletedAt === null)
      .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
    this.sensorIndex = null;
    this.store.setState({ units, unitsById });
  }
}
