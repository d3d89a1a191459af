import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { TEST_LOGINS } from "@/dev/seed/logins";
import { buildAlarm, buildCoupling } from "@/tests/support/emulator/records";
import { startSignedInApp } from "@/tests/support/TestApp";

let app;

beforeEach(async () => {
  app = await startSignedInApp(TEST_LOGINS.admin, { units: [] });
});

test.each(["releaseCoupling", "resolveAlarm"])("%s times out after 20 s", async (command) => {
  app.connection.setFault("unresponsive");
  const request = Promise.all([app.admin.oversight[command]("id"), app.clock.advanceTime(20_000)]);
  await expect(request).rejects.toMatchObject({ code: "unavailable" });
});

test("stops its queries at sign-out", async () => {
  const { activeAlarmQuery } = app.admin.oversight;
  await app.signOut();
  app.server.saveAlarm(buildAlarm(buildCoupling("driver")));
  await flushPromises();
  expect(activeAlarmQuery.store.getState().value).toEqual([]);
});
