import type { Position } from "@/domain/model";

export interface SensorSelection {
  selectedId: string | null;
  /** Null clears the selection. */
  onSelect: (sensorId: string | null) => void;
}

/** The props of a tab that selects the sensor for `position`. */
export interface SelectionTabProps extends SensorSelection {
  position: Position;
}
