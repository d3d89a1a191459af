import { createSerialQueue } from "@/adapters/serialQueue";
import { alarmSchema } from "@/domain/model";
import type { FleetRepository } from "@/services/ports/backend";

import { vehicleDocumentSchema } from "./documents";
import { runRequest } from "./errors";
import { watchDocument, watchQuery, watchQueryChanges } from "./listeners";
import { buildAlarmsQuery, buildChangedVehiclesQuery } from "./queries";
import type { FleetContext } from "./references";
import { getReference } from "./references";
import { getSensorMaps } from "./sensorMapReads";
import { runFleetTransaction } from "./transactions";
import { readUnit } from "./unitReads";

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
