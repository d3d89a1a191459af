import type { Query, QueryConstraint } from "firebase/firestore";
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from "firebase/firestore";

import type { Alarm } from "@/domain/model";
import type { AlarmFilter } from "@/services/ports/backend";

import type { FleetContext } from "./references";
import { getCollection } from "./references";
import { convertToTimestamp } from "./timestamps";

// Every filtered or sorted query is built here, so that one test can check their indexes.

export function buildChangedVehiclesQuery(context: FleetContext, cursor: number): Query {
  const vehicles = getCollection(context, "vehicles");
  return query(vehicles, where("syncTimestamp", ">", convertToTimestamp(cursor)));
}

export function buildBindingsQuery(context: FleetContext, vehicleIds: readonly string[]): Query {
  return query(getCollection(context, "bindings"), where("vehicleId", "in", vehicleIds));
}

interface VehicleIdRange {
  firstId: string;
  lastId: string;
}

export function buildVehicleRangeQuery(context: FleetContext, range: VehicleIdRange): Query {
  return query(
    getCollection(context, "vehicles"),
    where(documentId(), ">=", range.firstId),
    where(documentId(), "<=", range.lastId),
  );
}

export function buildBindingRangeQuery(context: FleetContext, range: VehicleIdRange): Query {
  return query(
    getCollection(context, "bindings"),
    where("vehicleId", ">=", range.firstId),
    where("vehicleId", "<=", range.lastId),
  );
}

export function buildUsersQuery({ firestore, user }: FleetContext): Query {
  return query(collection(firestore, "users"), where("fleetId", "==", user.fleetId));
}

export function buildOpenCouplingsQuery(context: FleetContext): Query {
  return query(getCollection(context, "couplings"), where("endedAt", "==", null));
}

export function buildRotationsQuery(
  context: FleetContext,
  vehicleId: string,
  maxCount: number,
): Query {
  return query(
    getCollection(context, "rotationLogs"),
    where("vehicleId", "==", vehicleId),
    orderBy("at", "desc"),
    limit(maxCount),
  );
}

export function buildAlarmsQuery(
  context: FleetContext,
  filter: AlarmFilter,
  maxCount: number,
): Query {
  return query(
    getCollection(context, "alarms"),
    ...listAlarmConstraints(filter),
    orderBy("raisedAt", "desc"),
    limit(maxCount),
  );
}

export function buildOwnActiveAlarmsQuery(context: FleetContext): Query {
  return query(
    getCollection(context, "alarms"),
    ...listAlarmConstraints({ driverId: context.user.id }),
    ...listAlarmConstraints({ status: "active" }),
  );
}

export function buildAlarmPageQuery(
  context: FleetContext,
  previousAlarm: Alarm | null,
  maxCount: number,
): Query {
  const firstPage = query(
    getCollection(context, "alarms"),
    orderBy("raisedAt", "desc"),
    orderBy(documentId(), "desc"),
    limit(maxCount),
  );
  if (!previousAlarm) return firstPage;
  return query(firstPage, startAfter(previousAlarm.raisedAt, previousAlarm.id));
}

function listAlarmConstraints(filter: AlarmFilter): QueryConstraint[] {
  if ("driverId" in filter) return [where("driverId", "==", filter.driverId)];
  if ("vehicleId" in filter) return [where("vehicleId", "==", filter.vehicleId)];
  switch (filter.status) {
    case "active":
      return [where("clearedAt", "==", null), where("endedAt", "==", null)];
    case "unresolved":
      return [where("clearedAt", "==", null), where("endedAt", "!=", null)];
    case "cleared":
      return [where("clearedAt", "!=", null)];
  }
}
