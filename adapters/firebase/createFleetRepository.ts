import type { Query } from "firebase/firestore";
import { getCountFromServer, getDocsFromServer } from "firebase/firestore";

import { createSerialQueue } from "@/adapters/serialQueue";
import type { SensorMap } from "@/domain/model";
import { alarmSchema } from "@/domain/model";
import { splitIntoChunks } from "@/domain/splitIntoChunks";
import type { FleetRepository } from "@/services/ports/backend";

import { bindingSchema, parseValidDocuments, vehicleDocumentSchema } from "./documents";
import { runRequest } from "./errors";
import { watchDocument, watchQuery, watchQueryChanges } from "./listeners";
import {
  buildAlarmsQuery,
  buildBindingRangeQuery,
  buildBindingsQuery,
  buildChangedVehiclesQuery,
  buildVehicleRangeQuery,
} from "./queries";
import type { FleetContext } from "./references";
import { getReference } from "./references";
import { runFleetTransaction } from "./transactions";
import { readUnit } from "./unitReads";

/** Firestore's limit on the values of an `in` filter. */
const MAX_VEHICLES_PER_QUERY = 30;
/** The fraction of a range's vehicles that must be requested for a range query to be used. */
const MIN_RANGE_COVERAGE = 0.8;

export function createFleetRepository(context: FleetContext): FleetRepository {
  const { logger } = context;
  // The SDK gives identical concurrent queries one result, which can predate the later call.
  const enqueueRead = createSerialQueue();
  return {
    watchVehicles(cursor, observer) {
      const query = buildChangedVehiclesQuery(context, cursor);
      return watchQueryChanges(query, vehicleDocumentSchema, logger, observer);
    },
    watchVehicle: (vehicleId, observer) =>
      watchDocument(getReference(context, "vehicles", vehicleId), vehicleDocumentSchema, logger, {
        onValue(vehicle) {
          if (vehicle) observer.onValue(vehicle);
        },
        onError: (error) => observer.onError(error),
      }),
    getSensorMaps: (vehicleIds) =>
      runRequest(() => enqueueRead(() => getSensorMaps(context, vehicleIds))),
    getUnit: (vehicleId) => runFleetTransaction(context, (scope) => readUnit(scope, vehicleId)),
    watchAlarms: (filter, limit, observer) =>
      watchQuery(buildAlarmsQuery(context, filter, limit), alarmSchema, logger, observer),
  };
}

async function getSensorMaps(
  context: FleetContext,
  vehicleIds: readonly string[],
): Promise<Map<string, SensorMap>> {
  const sensorMaps = new Map<string, SensorMap>(vehicleIds.map((vehicleId) => [vehicleId, {}]));
  const queries = await planBindingQueries(context, [...sensorMaps.keys()]);
  const results = await Promise.all(queries.map((query) => getDocsFromServer(query)));
  const snapshots = results.flatMap((result) => result.docs);
  for (const binding of parseValidDocuments(snapshots, bindingSchema, context.logger)) {
    const sensors = sensorMaps.get(binding.vehicleId);
    if (sensors) sensors[binding.position] = binding.sensorId;
  }
  return sensorMaps;
}

/** A first download names consecutive vehicles, so one range query replaces several `in` queries. */
async function planBindingQueries(context: FleetContext, vehicleIds: string[]): Promise<Query[]> {
  const chunks = splitIntoChunks(vehicleIds, MAX_VEHICLES_PER_QUERY);
  if (chunks.length > 1) {
    const sortedIds = [...vehicleIds].sort();
    const range = { firstId: sortedIds[0] ?? "", lastId: sortedIds.at(-1) ?? "" };
    const { count } = (await getCountFromServer(buildVehicleRangeQuery(context, range))).data();
    if (vehicleIds.length >= count * MIN_RANGE_COVERAGE)
      return [buildBindingRangeQuery(context, range)];
  }
  return chunks.map((chunk) => buildBindingsQuery(context, chunk));
}
