import { TEST_LOGINS } from "@/dev/seed/logins";
import { buildAlarm, buildCoupling } from "@/tests/support/emulator/records";
import { createStoredUnit } from "@/tests/support/fleetCsv";
import { startSignedInApp } from "@/tests/support/TestApp";
import { exportAlarms, exportFleet, exportTemplate } from "./csvExports";

const COUPLING = buildCoupling("driver", { tractorId: "vehicle-1" });

let app;

beforeEach(async () => {
  app = await startSignedInApp(TEST_LOGINS.admin, { units: [createStoredUnit()] });
});

function listSharedLines() {
  return app.listOutputs("share")[0].text.trim().split("\r\n");
}

test("exports a binding that the cache has not received", async () => {
  await app.updatePhone({ isForeground: false });
  app.server.editUnit("vehicle-1", {}, { "A1-L": "AA0001" });
  await exportFleet(app.admin);
  expect(listSharedLines()[2]).toBe("T-1,,,A1-L,AA0001,,,,,,,");
});

test.each([exportFleet, exportAlarms])("%p shares nothing while offline", async (exportCsv) => {
  await app.updatePhone({ isOnline: false });
  await expect(exportCsv(app.admin)).rejects.toMatchObject({ code: "unavailable" });
  expect(app.listOutputs("share")).toEqual([]);
});

test("shares the template while offline", async () => {
  await app.updatePhone({ isOnline: false });
  await exportTemplate(app.admin);
  expect(app.listOutputs("share")).toMatchObject([{ fileName: "haulgauge-template.csv" }]);
});

test.each([0, 500, 1001])("exports all of %i alarms", async (alarmCount) => {
  for (let index = 0; index < alarmCount; index += 1) app.server.saveAlarm(buildAlarm(COUPLING));
  await exportAlarms(app.admin);
  expect(listSharedLines().slice(1)).toHaveLength(alarmCount);
});

test("names the driver and the deleted vehicle of an alarm", async () => {
  app.server.saveAlarm(buildAlarm(COUPLING));
  app.server.editUnit("vehicle-1", { deletedAt: "2026-04-01T00:00:00.000Z" });
  await exportAlarms(app.admin);
  expect(listSharedLines()[1]).toBe(
    "T-1,A1-L,Low pressure,86,psi,Luis Ortega,Active,2026-03-02 09:00:00,,,",
  );
});
