import type { Advisory, AdvisoryType } from "@/domain/advisories/advisory";
import { detectDualMismatch } from "@/domain/advisories/dualMismatch";
import { detectLowBattery } from "@/domain/advisories/lowBattery";
import { detectPressureLoss } from "@/domain/advisories/pressureLoss";
import { extendHistory, type TireHistory } from "@/domain/advisories/tireHistory";
import { listTireNeighbors, type TireNeighbors } from "@/domain/advisories/tireNeighbors";
import { detectWheelOverTemperature } from "@/domain/advisories/wheelOverTemperature";
import type { Reading, Unit } from "@/domain/model";

const NO_ADVISORIES: readonly Advisory[] = [];

interface TrackedTire extends TireNeighbors {
  history: TireHistory | null;
  advisories: readonly Advisory[];
}

/** Holds the history and the advisories of each coupled tire, by sensor ID. */
export class AdvisoryTracker {
  private tires = new Map<string, TrackedTire>();

  setUnits(units: readonly Unit[]): void {
    const tires = units.flatMap(listTireNeighbors).map((neighbors) => ({
      history: null,
      advisories: NO_ADVISORIES,
      ...this.tires.get(neighbors.sensorId),
      ...neighbors,
    }));
    this.tires = new Map(tires.map((tire) => [tire.sensorId, tire]));
  }

  /** Returns the IDs of the sensors whose advisories changed. */
  addReading(reading: Reading, isInAlarm: boolean): string[] {
    const tire = this.tires.get(reading.sensorId);
    if (!tire) return [];
    const history = extendHistory(tire.history, reading);
    tire.history = history;
    const isActive = (type: AdvisoryType): boolean =>
      tire.advisories.some((advisory) => advisory.type === type);
    const [mate] = this.listHistories(tire.mateId ? [tire.mateId] : []);
    const advisories = [
      isInAlarm && !isActive("pressureLoss")
        ? null
        : detectPressureLoss(
            history,
            this.listHistories(tire.axlePeerIds),
            isActive("pressureLoss"),
          ),
      detectWheelOverTemperature(
        history,
        this.listHistories(tire.otherWheelEndIds),
        isActive("wheelOverTemperature"),
      ),
      mate ? detectDualMismatch(history, mate, isActive("dualMismatch")) : null,
      detectLowBattery(reading.batteryPct, isActive("lowBattery")),
    ].filter((advisory) => advisory !== null);
    if (JSON.stringify(advisories) === JSON.stringify(tire.advisories)) return [];
    tire.advisories = advisories;
    return [tire.sensorId];
  }

  /** Returns the IDs of the sensors whose advisories changed. */
  expireSensor(sensorId: string): string[] {
    const tire = this.tires.get(sensorId);
    if (!tire) return [];
    tire.history = null;
    if (tire.advisories.length === 0) return [];
    tire.advisories = NO_ADVISORIES;
    return [sensorId];
  }

  getAdvisories(sensorId: string): readonly Advisory[] {
    return this.tires.get(sensorId)?.advisories ?? NO_ADVISORIES;
  }

  private listHistories(sensorIds: readonly string[]): TireHistory[] {
    return sensorIds.flatMap((sensorId) => this.tires.get(sensorId)?.history ?? []);
  }
}
