import type { Query } from "firebase/firestore";
import { getCountFromServer, getDocsFromServer } from "firebase/firestore";

import type { SensorMap } from "@/domain/model";
import { alarmSchema } from "@/domain/model";
import type { FleetRepository } from "@/services/ports/backend";

import { bindingSchema, parseValidDocuments, vehicleDocumentSchema } from "./documents";
import { runRequest } from "./errors";
import { watchDocument, watchQuery, watchQueryChanges } from "./listeners";
import { buildAlarmsQuery, buildBindingsQuery, buildChangedVehiclesQuery } from "./queries";
import type { FleetContext } from "./references";
import { getCollection, getReference } from "./references";
import { splitIntoChunks } from "./splitIntoChunks";
import { runFleetTransaction } from "./transactions";
import { readUnit } from "./unitReads";

/** Firestore's limit on the values of an `in` filter. */
const MAX_VEHICLES_PER_QUERY = 30;
const MAX_CONCURRENT_QUERIES = 10;

export function createFleetRepository(context: FleetContext): FleetRepository {
  const { logger } = context;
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
    getSensorMaps: (vehicleIds) => runRequest(() => getSensorMaps(context, vehicleIds)),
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
  for (const concurrentQueries of splitIntoChunks(queries, MAX_CONCURRENT_QUERIES)) {
    const results = await Promise.all(concurrentQueries.map((query) => getDocsFromServer(query)));
    const snapshots = results.flatMap((result) => result.docs);
    for (const binding of parseValidDocuments(snapshots, bindingSchema, context.logger)) {
      const sensors = sensorMaps.get(binding.vehicleId);
      if (sensors) sensors[binding.position] = binding.sensorId;
    }
  }
  return sensorMaps;
}

/** A phone's first download names every vehicle, so one unfiltered query replaces dozens. */
async function planBindingQueries(context: FleetContext, vehicleIds: string[]): Promise<Query[]> {
  const chunks = splitIntoChunks(vehicleIds, MAX_VEHICLES_PER_QUERY);
  if (chunks.length > 1) {
    const { count } = (await getCountFromServer(getCollection(context, "vehicles"))).data();
    if (count === vehicleIds.length) return [getCollection(context, "bindings")];
  }
  return chunks.map((chunk) => buildBindingsQuery(context, chunk));
}
