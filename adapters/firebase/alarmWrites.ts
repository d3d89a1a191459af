import type { DocumentReference } from "firebase/firestore";
import { getDocsFromServer, setDoc, updateDoc } from "firebase/firestore";

import { getAlarmStatus } from "@/domain/alarmStatus";
import type { Alarm } from "@/domain/model";
import { alarmSchema } from "@/domain/model";

import { parseValidDocuments } from "./documents";
import { convertError } from "./errors";
import { buildOwnActiveAlarmsQuery } from "./queries";
import type { FleetContext } from "./references";
import { getReference } from "./references";
import { readCommittedDocument } from "./transactions";

// The SDK commits setDoc and updateDoc in call order. A transaction that outlived its caller's
// timeout could commit over a newer version of the alarm.

export async function saveAlarm(context: FleetContext, alarm: Alarm): Promise<void> {
  const { id, ...fields } = alarmSchema.parse(alarm);
  const reference = getReference(context, "alarms", id);
  await setDoc(reference, fields).catch((error: unknown) => rethrowUnlessFinal(reference, error));
}

export async function endActiveAlarms(
  context: FleetContext,
  vehicleIds: readonly string[],
  endedAt: string,
): Promise<void> {
  const { docs } = await getDocsFromServer(buildOwnActiveAlarmsQuery(context));
  const alarms = parseValidDocuments(docs, alarmSchema, context.logger).filter(
    (alarm) => vehicleIds.includes(alarm.vehicleId) && alarm.raisedAt < endedAt,
  );
  await Promise.all(alarms.map((alarm) => endAlarm(context, alarm.id, endedAt)));
}

async function endAlarm(context: FleetContext, alarmId: string, endedAt: string): Promise<void> {
  const reference = getReference(context, "alarms", alarmId);
  await updateDoc(reference, { endedAt }).catch((error: unknown) =>
    rethrowUnlessFinal(reference, error),
  );
}

/** The rules deny every write to a cleared or ended alarm, which is not a failure of the caller. */
async function rethrowUnlessFinal(reference: DocumentReference, error: unknown): Promise<void> {
  if (convertError(error).code !== "permissionDenied") throw error;
  const storedAlarm = await readCommittedDocument(reference, alarmSchema);
  if (!storedAlarm || getAlarmStatus(storedAlarm) === "active") throw error;
}
