import { getAlarmStatus } from "@/domain/alarmStatus";
import type { Alarm, SensorMap, Unit, User } from "@/domain/model";
import type { AlarmFilter, FleetRepository } from "@/services/ports/backend";
import type { FakeConnection } from "./FakeConnection";
import type { FakeServer } from "./FakeServer";

/** Returns the alarms of `server`, newest first. */
export function listAlarms(server: FakeServer): Alarm[] {
  return [...server.alarms.values()].sort((first, second) =>
    second.raisedAt.localeCompare(first.raisedAt),
  );
}

function matchesFilter(alarm: Alarm, filter: AlarmFilter): boolean {
  if ("driverId" in filter) return alarm.driverId === filter.driverId;
  if ("vehicleId" in filter) return alarm.vehicleId === filter.vehicleId;
  return getAlarmStatus(alarm) === filter.status;
}

export function createFakeFleetRepository(connection: FakeConnection, user: User): FleetRepository {
  const { server } = connection;

  function readSensors(vehicleId: string): SensorMap {
    const { sensors } = server.getUnit(vehicleId);
    connection.readCount += Object.keys(sensors).length;
    return sensors;
  }

  function readUnit(vehicleId: string): Unit {
    connection.readCount += 1;
    return { vehicle: server.getUnit(vehicleId).vehicle, sensors: readSensors(vehicleId) };
  }

  return {
    watchVehicles: (initialCursor, observer) => {
      let cursor = initialCursor;
      let hasDelivered = false;
      return connection.watchServer(() => {
        const vehicles = Array.from(server.units.values(), (unit) => unit.vehicle).filter(
          (vehicle) => vehicle.syncTimestamp > cursor,
        );
        if (hasDelivered && vehicles.length === 0) return;
        hasDelivered = true;
        cursor = Math.max(cursor, ...vehicles.map((vehicle) => vehicle.syncTimestamp));
        connection.readCount += vehicles.length;
        observer.onValue(vehicles);
      });
    },
    watchVehicle: (vehicleId, observer) =>
      connection.watchQuery(() => server.getUnit(vehicleId).vehicle, observer),
    getSensorMaps: (vehicleIds) =>
      connection.sendRead(user.id, () => new Map(vehicleIds.map((id) => [id, readSensors(id)]))),
    getUnit: (vehicleId) => connection.sendRead(user.id, () => readUnit(vehicleId)),
    watchAlarms: (filter, limit, observer) =>
      connection.watchQuery(
        () =>
          listAlarms(server)
            .filter((alarm) => matchesFilter(alarm, filter))
            .slice(0, limit),
        observer,
      ),
  };
}
