import type { Auth } from "firebase/auth";

import { BackendError } from "@/services/ports/backendError";
import type { DriverRepository } from "@/services/ports/driverRepository";

import { endActiveAlarms, saveAlarm } from "./alarmWrites";
import { endCoupling, openCoupling, readOpenCoupling, saveEndedCoupling } from "./couplingWrites";
import { openCouplingSchema } from "./documents";
import { convertError } from "./errors";
import { watchDocument } from "./listeners";
import type { FleetContext } from "./references";
import { getOpenCouplingReference } from "./references";
import { saveRotation } from "./rotationWrites";
import type { TransactionContext } from "./transactions";
import { runFleetTransaction } from "./transactions";

export function createDriverRepository(context: FleetContext, auth: Auth): DriverRepository {
  // A request that overlaps a sign-out is denied, but its record must stay in the sync queue.
  async function runAsDriver<Result>(request: () => Promise<Result>): Promise<Result> {
    try {
      return await request();
    } catch (error) {
      if (auth.currentUser?.uid === context.user.id) throw convertError(error);
      throw new BackendError("unavailable", `Driver "${context.user.id}" is not signed in`);
    }
  }

  function runTransaction<Result>(
    operation: (scope: TransactionContext) => Promise<Result>,
  ): Promise<Result> {
    return runAsDriver(() => runFleetTransaction(context, operation));
  }

  return {
    openCoupling: (coupling, previousCouplingId) =>
      runTransaction((scope) => openCoupling(scope, coupling, previousCouplingId)),
    endCoupling: (couplingId, endedAt) =>
      runTransaction((scope) => endCoupling(scope, couplingId, endedAt)),
    saveEndedCoupling: (coupling) => runTransaction((scope) => saveEndedCoupling(scope, coupling)),
    getOpenCoupling: () => runTransaction(readOpenCoupling),
    watchOpenCouplingId: (observer) =>
      watchDocument(getOpenCouplingReference(context), openCouplingSchema, context.logger, {
        onValue: (pointer) => observer.onValue(pointer?.couplingId ?? null),
        onError: (error) => observer.onError(error),
      }),
    saveAlarm: (alarm) => runAsDriver(() => saveAlarm(context, alarm)),
    endActiveAlarms: (vehicleIds, endedAt) =>
      runAsDriver(() => endActiveAlarms(context, vehicleIds, endedAt)),
    saveRotation: (rotation) => runTransaction((scope) => saveRotation(scope, rotation)),
  };
}
