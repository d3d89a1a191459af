import { createTestFleet } from "@/tests/support/emulator/createTestFleet";
import { END_TIME } from "@/tests/support/emulator/records";

import { ISO_TIME, writeAlarm } from "./serverRecords";
import { createSignedInClient } from "./testClient";

let fleet;
let client;

beforeEach(async () => {
  fleet = await createTestFleet();
  client = await createSignedInClient(fleet.admin);
});

function resolveAlarm(alarmId = "alarm") {
  return client.callFunction("resolveAlarm", { alarmId });
}

describe("resolveAlarm", () => {
  it("sets only clearedAt and resolvedBy on an unresolved alarm", async () => {
    await writeAlarm(fleet, { endedAt: END_TIME });
    const before = await fleet.readDocument("alarms/alarm");
    await resolveAlarm();
    expect(await fleet.readDocument("alarms/alarm")).toEqual({
      ...before,
      clearedAt: ISO_TIME,
      resolvedBy: fleet.admin.id,
    });
  });

  it("does not change an alarm that is already resolved", async () => {
    const resolution = { endedAt: END_TIME, clearedAt: END_TIME, resolvedBy: "other-admin" };
    await writeAlarm(fleet, resolution);
    await resolveAlarm();
    expect(await fleet.readDocument("alarms/alarm")).toMatchObject(resolution);
  });

  it("refuses an active alarm", async () => {
    await writeAlarm(fleet, { endedAt: null });
    await expect(resolveAlarm()).rejects.toMatchObject({ code: "functions/failed-precondition" });
  });

  it("does not find the alarm for another fleet's admin", async () => {
    await writeAlarm(fleet, { endedAt: END_TIME });
    const otherFleet = await createTestFleet();
    const otherClient = await createSignedInClient(otherFleet.admin);
    await expect(
      otherClient.callFunction("resolveAlarm", { alarmId: "alarm", fleetId: fleet.id }),
    ).rejects.toMatchObject({ code: "functions/not-found" });
    expect((await fleet.readDocument("alarms/alarm")).clearedAt).toBeNull();
  });

  it("rejects an alarmId with a slash", async () => {
    await expect(resolveAlarm("/alarm")).rejects.toMatchObject({
      code: "functions/invalid-argument",
    });
  });
});
