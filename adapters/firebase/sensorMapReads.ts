import type { Query } from "firebase/firestore";
import { getCountFromServer, getDocsFromServer } from "firebase/firestore";

import type { SensorMap } from "@/domain/model";
import { splitIntoChunks } from "@/domain/splitIntoChunks";

import { bindingSchema, parseValidDocuments } from "./documents";
import { buildBindingRangeQuery, buildBindingsQuery, buildVehicleRangeQuery } from "./queries";
import type { FleetContext } from "./references";

/** Firestore's limit on the values of an `in` filter. */
const MAX_VEHICLES_PER_QUERY = 30;
/** The fraction of a range's vehicles that must be requested for a range query to be used. */
const MIN_RANGE_COVERAGE = 0.8;

export async function getSensorMaps(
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
    if (vehicleIds.length >= count * MIN_RANGE_COVERAGE) {
      return [buildBindingRangeQuery(context, range)];
    }
  }
  return chunks.map((chunk) => buildBindingsQuery(context, chunk));
}
