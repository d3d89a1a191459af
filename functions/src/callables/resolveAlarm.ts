import { HttpsError } from "firebase-functions/https";
import { z } from "zod";

import { getAlarmStatus } from "@/domain/alarmStatus";
import { alarmSchema } from "@/domain/model";
import { documentIdSchema } from "@/functions/src/fleet/documentId";

import { defineAdminCallable } from "./defineAdminCallable";

/** Marks an unresolved alarm as repaired. An alarm that is already cleared stays as it is. */
export const resolveAlarm = defineAdminCallable(
  z.object({ alarmId: documentIdSchema }),
  ({ alarmId }, { adminId, fleet }) =>
    fleet.firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(fleet.collection("alarms").doc(alarmId));
      if (!snapshot.exists) {
        throw new HttpsError("not-found", `alarmId "${alarmId}" does not exist.`);
      }
      const status = getAlarmStatus(alarmSchema.parse({ ...snapshot.data(), id: alarmId }));
      if (status === "cleared") return;
      if (status === "active") {
        throw new HttpsError("failed-precondition", `alarmId "${alarmId}" is still active.`);
      }
      const clearedAt = new Date().toISOString();
      transaction.update(snapshot.ref, { clearedAt, resolvedBy: adminId });
    }),
);
