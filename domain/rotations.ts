import type { RotationLog, SensorMap } from "./model";

type Rotation = Pick<RotationLog, "fromPosition" | "toPosition" | "sensorId" | "swappedSensorId">;

/** Reports whether both positions in `sensors` hold the sensor IDs that `rotation` expects. */
export function canApplyRotation(sensors: SensorMap, rotation: Rotation): boolean {
  return (
    sensors[rotation.fromPosition] === rotation.sensorId &&
    (sensors[rotation.toPosition] ?? null) === rotation.swappedSensorId
  );
}

/** Returns `sensors` after `rotation`, or unchanged if `canApplyRotation` is false. */
export function applyRotation(sensors: SensorMap, rotation: Rotation): SensorMap {
  if (!canApplyRotation(sensors, rotation)) return sensors;
  const rotatedSensors = { ...sensors, [rotation.toPosition]: rotation.sensorId };
  if (rotation.swappedSensorId) rotatedSensors[rotation.fromPosition] = rotation.swappedSensorId;
  else delete rotatedSensors[rotation.fromPosition];
  return rotatedSensors;
}
