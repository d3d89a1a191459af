import type { Position, RotationLog } from "@/domain/model";
import { rotationLogSchema } from "@/domain/model";
import { listPositions } from "@/domain/positions";
import { canApplyRotation } from "@/domain/rotations";
import { BackendError } from "@/services/ports/backendError";

import { setBinding } from "./bindingWrites";
import { getBindingReference, getOpenCouplingReference, getReference } from "./references";
import { createNextVersion } from "./timestamps";
import type { TransactionContext } from "./transactions";
import { readSensors, readVehicle } from "./unitReads";

export async function saveRotation(
  context: TransactionContext,
  rotation: RotationLog,
): Promise<void> {
  const { transaction, user } = context;
  const { id, ...fields } = rotationLogSchema.parse(rotation);
  const { vehicleId, fromPosition, toPosition } = rotation;
  const logReference = getReference(context, "rotationLogs", id);
  const [storedLog, vehicle, sensors] = await Promise.all([
    transaction.get(logReference),
    readVehicle(context, vehicleId),
    readSensors(context, vehicleId, [fromPosition, toPosition]),
  ]);
  if (storedLog.exists()) return;
  if (vehicle.coupledBy !== user.id) {
    throw new BackendError("permissionDenied", `The driver does not hold vehicle "${vehicleId}"`);
  }
  if (!listPositions(vehicle.axles).includes(toPosition) || !canApplyRotation(sensors, rotation)) {
    throw new BackendError(
      "rotationConflict",
      `Positions ${fromPosition} and ${toPosition} do not hold the sensors of rotation "${id}"`,
    );
  }

  assignPosition(context, rotation, toPosition, rotation.sensorId);
  assignPosition(context, rotation, fromPosition, rotation.swappedSensorId);
  transaction.set(logReference, fields);
  transaction.update(getOpenCouplingReference(context), { lastRotationId: id });
  transaction.update(getReference(context, "vehicles", vehicleId), createNextVersion(vehicle));
}

function assignPosition(
  context: TransactionContext,
  { vehicleId, at }: RotationLog,
  position: Position,
  sensorId: string | null,
): void {
  if (sensorId) setBinding(context, { vehicleId, position, sensorId, boundAt: at });
  else context.transaction.delete(getBindingReference(context, vehicleId, position));
}
