import type { Query } from "firebase/firestore";
import { getDocsFromServer, query, startAfter } from "firebase/firestore";
import type { Functions } from "firebase/functions";
import { httpsCallable } from "firebase/functions";
import { z } from "zod";

import type { Alarm } from "@/domain/model";
import { alarmSchema, couplingSchema, rotationLogSchema, userSchema } from "@/domain/model";
import type { AdminRepository } from "@/services/ports/adminRepository";

import { addBindings, changeBindings } from "./bindingWrites";
import { parseValidDocuments } from "./documents";
import { runRequest } from "./errors";
import { watchQuery } from "./listeners";
import {
  buildAlarmPageQuery,
  buildOpenCouplingsQuery,
  buildRotationsQuery,
  buildUsersQuery,
} from "./queries";
import type { FleetContext } from "./references";
import { runFleetTransaction } from "./transactions";
import { createVehicle, deleteVehicle, updateVehicle } from "./vehicleWrites";

const decodedVinSchema = z.object({
  make: z.string(),
  model: z.string().nullable(),
  year: z.number().nullable(),
});

export function createAdminRepository(
  context: FleetContext,
  functions: Functions,
): AdminRepository {
  const { logger } = context;

  function callFunction(name: string, data: Record<string, string>): Promise<unknown> {
    return runRequest(async () => (await httpsCallable(functions, name)(data)).data);
  }

  return {
    createVehicle: (vehicleId, settings) =>
      runFleetTransaction(context, (scope) => createVehicle(scope, vehicleId, settings)),
    updateVehicle: (vehicleId, settings, expectedUpdatedAt) =>
      runFleetTransaction(context, (scope) =>
        updateVehicle(scope, vehicleId, settings, expectedUpdatedAt),
      ),
    deleteVehicle: (vehicleId) =>
      runFleetTransaction(context, (scope) => deleteVehicle(scope, vehicleId)),
    changeBinding: (change) =>
      runFleetTransaction(context, (scope) => changeBindings(scope, change.vehicleId, [change])),
    addBindings: (vehicleId, sensors) => addBindings(context, vehicleId, sensors),
    decodeVin: (vin) =>
      runRequest(async () => decodedVinSchema.parse(await callFunction("decodeVin", { vin }))),
    watchUsers: (observer) => watchQuery(buildUsersQuery(context), userSchema, logger, observer),
    watchOpenCouplings: (observer) =>
      watchQuery(buildOpenCouplingsQuery(context), couplingSchema, logger, observer),
    async releaseCoupling(couplingId) {
      await callFunction("endCoupling", { couplingId });
    },
    async resolveAlarm(alarmId) {
      await callFunction("resolveAlarm", { alarmId });
    },
    getAlarmPage: (previousAlarm, limit) =>
      runRequest(() => getAlarmPage(context, previousAlarm, limit)),
    watchRotations(vehicleId, limit, observer) {
      const rotationsQuery = buildRotationsQuery(context, vehicleId, limit);
      return watchQuery(rotationsQuery, rotationLogSchema, logger, observer);
    },
  };
}

/** Reads past malformed documents, because callers take a short page for the last one. */
async function getAlarmPage(
  context: FleetContext,
  previousAlarm: Alarm | null,
  limit: number,
): Promise<Alarm[]> {
  const alarms: Alarm[] = [];
  let pageQuery: Query = buildAlarmPageQuery(context, previousAlarm, limit);
  while (alarms.length < limit) {
    const { docs } = await getDocsFromServer(pageQuery);
    alarms.push(...parseValidDocuments(docs, alarmSchema, context.logger));
    if (docs.length < limit) break;
    pageQuery = query(pageQuery, startAfter(docs.at(-1)));
  }
  return alarms.slice(0, limit);
}
