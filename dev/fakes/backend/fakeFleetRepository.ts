import { getAlarmStatus } from "@/domain/alarmStatus";
import type { Alarm, User } from "@/domain/model";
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
        observer.onValue(vehicles);
      });
    },
    watchVehicle: (vehicleId, observer) =>
      connection.watchQuery(() => server.getUnit(vehicleId).vehicle, observer),
    getSensorMaps: (vehicleIds) =>
      connection.sendRead(
        user.id,
        () => new Map(vehicleIds.map((id) => [id, server.getUnit(id).sensors])),
      ),
    getUnit: (vehicleId) => connection.sendRead(user.id, () => server.getUnit(vehicleId)),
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
