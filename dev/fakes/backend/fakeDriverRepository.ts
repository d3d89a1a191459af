import { getAlarmStatus } from "@/domain/alarmStatus";
import { listVehicleIds } from "@/domain/couplings";
import type { Alarm, Coupling, RotationLog, User } from "@/domain/model";
import { listPositions } from "@/domain/positions";
import { applyRotation, canApplyRotation } from "@/domain/rotations";
import { BackendError } from "@/services/ports/backendError";
import type { DriverRepository } from "@/services/ports/driverRepository";
import type { FakeConnection } from "./FakeConnection";
import type { FakeServer } from "./FakeServer";

function openCoupling(server: FakeServer, coupling: Coupling, previousId: string | null): void {
  if (server.couplings.has(coupling.id)) return;
  const previous = server.findOpenCoupling(coupling.driverId);
  if (previous && previous.id !== previousId && previous.startedAt >= coupling.startedAt) {
    throw new BackendError("couplingSuperseded", `Coupling ${previous.id} is newer`);
  }
  for (const vehicleId of listVehicleIds(coupling)) {
    const { coupledBy, type } = server.getActiveUnit(vehicleId).vehicle;
    const expectedType = vehicleId === coupling.tractorId ? "tractor" : "trailer";
    if (type !== expectedType) {
      throw new BackendError("notFound", `Vehicle ${vehicleId} is not a ${expectedType}`);
    }
    if (coupledBy && coupledBy !== coupling.driverId) {
      throw new BackendError("couplingConflict", `Vehicle ${vehicleId} is held by ${coupledBy}`);
    }
  }
  if (previous) server.endCoupling(previous.id, coupling.startedAt);
  server.openCoupling(coupling);
}

function saveAlarm(server: FakeServer, alarm: Alarm): void {
  const coupling = server.couplings.get(alarm.couplingId);
  if (
    coupling?.driverId !== alarm.driverId ||
    !listVehicleIds(coupling).includes(alarm.vehicleId)
  ) {
    throw new BackendError("permissionDenied", `Alarm ${alarm.id} has no matching coupling`);
  }
  const storedAlarm = server.alarms.get(alarm.id);
  if (!storedAlarm || getAlarmStatus(storedAlarm) === "active") server.saveAlarm(alarm);
}

function saveRotation(server: FakeServer, rotation: RotationLog): void {
  if (server.rotations.has(rotation.id)) return;
  const { vehicle, sensors } = server.getUnit(rotation.vehicleId);
  if (vehicle.coupledBy !== rotation.by) {
    throw new BackendError("permissionDenied", `Driver ${rotation.by} does not hold ${vehicle.id}`);
  }
  const hasPosition = listPositions(vehicle.axles).includes(rotation.toPosition);
  if (!hasPosition || !canApplyRotation(sensors, rotation)) {
    throw new BackendError("rotationConflict", `Rotation ${rotation.id} expects other sensors`);
  }
  server.rotations.set(rotation.id, rotation);
  server.editUnit(vehicle.id, {}, applyRotation(sensors, rotation));
}

export function createFakeDriverRepository(
  connection: FakeConnection,
  driver: User,
): DriverRepository {
  const { server } = connection;
  const sendWrite = (writeData: () => void): Promise<void> =>
    connection.sendWrite(driver.id, writeData);
  return {
    openCoupling: (coupling, previousId) =>
      sendWrite(() => openCoupling(server, coupling, previousId)),
    endCoupling: (couplingId, endedAt) => sendWrite(() => server.endCoupling(couplingId, endedAt)),
    saveEndedCoupling: (coupling) =>
      sendWrite(() => {
        if (!server.couplings.has(coupling.id)) server.couplings.set(coupling.id, coupling);
      }),
    getOpenCoupling: () => connection.sendRead(driver.id, () => server.findOpenCoupling(driver.id)),
    watchOpenCouplingId: (observer) =>
      connection.watchQuery(() => server.findOpenCoupling(driver.id)?.id ?? null, observer),
    saveAlarm: (alarm) => sendWrite(() => saveAlarm(server, alarm)),
    endActiveAlarms: (vehicleIds, endedAt) =>
      sendWrite(() => {
        for (const alarm of server.listActiveAlarms(driver.id, vehicleIds)) {
          if (alarm.raisedAt < endedAt) server.saveAlarm({ ...alarm, endedAt });
        }
      }),
    saveRotation: (rotation) => sendWrite(() => saveRotation(server, rotation)),
  };
}
