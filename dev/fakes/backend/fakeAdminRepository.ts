import { SEED_UNITS } from "@/dev/seed/units";
import type { User } from "@/domain/model";
import type { AdminRepository, DecodedVin } from "@/services/ports/adminRepository";
import { BackendError } from "@/services/ports/backendError";
import type { FakeConnection } from "./FakeConnection";
import { listAlarms } from "./fakeFleetRepository";
import { changeBinding, createVehicle, deleteVehicle, updateVehicle } from "./fakeVehicleWrites";

/** Decodes the VINs of the seed fleet. */
function decodeVin(vin: string): DecodedVin {
  const vehicle = SEED_UNITS.find((unit) => unit.vehicle.vin === vin)?.vehicle;
  if (!vehicle?.make) throw new BackendError("notFound", `vin ${vin} is not in the seed fleet`);
  return { make: vehicle.make, model: vehicle.model, year: vehicle.year };
}

export function createFakeAdminRepository(
  connection: FakeConnection,
  admin: User,
): AdminRepository {
  const { server } = connection;
  const sendWrite = (writeData: () => void): Promise<void> =>
    connection.sendWrite(admin.id, writeData);
  return {
    createVehicle: (id, settings) => sendWrite(() => createVehicle(server, admin, id, settings)),
    updateVehicle: (id, settings, expectedUpdatedAt) =>
      sendWrite(() => updateVehicle(server, id, settings, expectedUpdatedAt)),
    deleteVehicle: (id) => sendWrite(() => deleteVehicle(server, id, connection.getTimestamp())),
    changeBinding: (change) => sendWrite(() => changeBinding(server, change)),
    addBindings: (vehicleId, sensors) =>
      sendWrite(() => {
        for (const [position, sensorId] of Object.entries(sensors)) {
          changeBinding(server, { vehicleId, position, sensorId, expectedSensorId: null });
        }
      }),
    decodeVin: (vin) => connection.sendRead(admin.id, () => decodeVin(vin)),
    watchUsers: (observer) => connection.watchQuery(() => [...server.users.values()], observer),
    watchOpenCouplings: (observer) =>
      connection.watchQuery(() => server.listOpenCouplings(), observer),
    releaseCoupling: (id) => sendWrite(() => server.releaseCoupling(id, connection.getTimestamp())),
    resolveAlarm: (id) =>
      sendWrite(() => {
        const alarm = server.alarms.get(id);
        if (alarm?.clearedAt) return;
        if (!alarm?.endedAt) throw new BackendError("notFound", `Alarm ${id} is not unresolved`);
        server.saveAlarm({ ...alarm, clearedAt: connection.getTimestamp(), resolvedBy: admin.id });
      }),
    getAlarmPage: (previousAlarm, limit) =>
      connection.sendRead(admin.id, () => {
        const alarms = listAlarms(server);
        const startIndex = alarms.findIndex((alarm) => alarm.id === previousAlarm?.id) + 1;
        return alarms.slice(startIndex, startIndex + limit);
      }),
    watchRotations: (vehicleId, limit, observer) =>
      connection.watchQuery(
        () =>
          [...server.rotations.values()]
            .filter((rotation) => rotation.vehicleId === vehicleId)
            .sort((first, second) => second.at.localeCompare(first.at))
            .slice(0, limit),
        observer,
      ),
  };
}
