import { createStore, type StoreApi } from "zustand/vanilla";
import type { Position, Unit } from "@/domain/model";
import { listTires, type Tire, type TireSnapshot } from "@/domain/tires";
import { summarizeTires, type TireSummary } from "@/domain/tireSummary";
import { Emitter } from "@/services/runtime/Emitter";

export type TireStore = StoreApi<TireSnapshot>;

export interface MonitoredUnit extends Unit {
  tireStores: ReadonlyMap<Position, TireStore>;
}

interface MonitorState {
  /** From front to rear. Changes with the coupling, limits and bindings, never with a packet. */
  units: readonly MonitoredUnit[];
  /** A new object each time the status of any tire changes. */
  summary: TireSummary;
}

export interface TireChange {
  previous: TireSnapshot;
  current: TireSnapshot;
}

export function listSnapshots(unit: MonitoredUnit): TireSnapshot[] {
  return Array.from(unit.tireStores.values(), (store) => store.getState());
}

/** Compares everything except the measured values. */
function hasSameStatus({ previous, current }: TireChange): boolean {
  return (
    previous.state === current.state &&
    previous.reason === current.reason &&
    previous.isWaiting === current.isWaiting &&
    previous.hasOpenAlarm === current.hasOpenAlarm &&
    previous.isForegroundOnly === current.isForegroundOnly &&
    previous.advisories.length === current.advisories.length &&
    previous.advisories.every(({ type }, index) => type === current.advisories[index]?.type)
  );
}

/** Publishes tires to the screens. Each has its own store, so one packet renders one tile. */
export class TireStores {
  readonly store = createStore<MonitorState>(() => ({ units: [], summary: summarizeTires([]) }));
  readonly statusChanges = new Emitter<TireChange>();

  publishUnits(units: readonly Unit[], createSnapshot: (tire: Tire) => TireSnapshot): void {
    const monitoredUnits = units.map((unit, unitIndex) => {
      const tireStores = new Map<Position, TireStore>();
      for (const tire of listTires(unit, unitIndex)) {
        const snapshot = createSnapshot(tire);
        tireStores.set(
          tire.position,
          createStore(() => snapshot),
        );
      }
      return { ...unit, tireStores };
    });
    this.publishSummary(monitoredUnits);
  }

  publishSnapshot(current: TireSnapshot): void {
    const { units } = this.store.getState();
    const tireStore = units[current.unitIndex]?.tireStores.get(current.position);
    if (!tireStore) return;
    const change = { previous: tireStore.getState(), current };
    tireStore.setState(current, true);
    if (hasSameStatus(change)) return;
    this.publishSummary(units);
    this.statusChanges.emit(change);
  }

  private publishSummary(units: readonly MonitoredUnit[]): void {
    this.store.setState({ units, summary: summarizeTires(units.flatMap(listSnapshots)) });
  }
}
