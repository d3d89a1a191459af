import type { Position, Unit } from "./model";

export interface SensorLocation {
  unit: Unit;
  position: Position;
}

/** The location of each bound sensor, by sensor ID. */
export type SensorIndex = ReadonlyMap<string, SensorLocation>;

export function createSensorIndex(units: readonly Unit[]): SensorIndex {
  const index = new Map<string, SensorLocation>();
  for (const unit of units) {
    for (const [position, sensorId] of Object.entries(unit.sensors)) {
      index.set(sensorId, { unit, position });
    }
  }
  return index;
}
