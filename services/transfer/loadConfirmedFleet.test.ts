import { createLargeFleet } from "@/dev/fixtures/createLargeFleet";
import { TEST_LOGINS } from "@/dev/seed/logins";
import { createStoredUnit } from "@/tests/support/fleetCsv";
import { startSignedInApp } from "@/tests/support/TestApp";
import { loadConfirmedFleet } from "./loadConfirmedFleet";

let app;

// In the background, the cache receives no changes.
beforeEach(async () => {
  app = await startSignedInApp(TEST_LOGINS.admin, { units: [] });
  await app.updatePhone({ isForeground: false });
});

test("downloads the sensors of 40 uncached vehicles", async () => {
  for (const unit of createLargeFleet(40)) app.server.saveUnit(unit);
  const units = await loadConfirmedFleet(app.admin);
  expect(units.flatMap(({ sensors }) => Object.values(sensors))).toHaveLength(340);
});

test("reads a changed vehicle's binding", async () => {
  app.server.saveUnit(createStoredUnit({}, { "A1-L": "AA0001" }));
  expect(await loadConfirmedFleet(app.admin)).toMatchObject([{ sensors: { "A1-L": "AA0001" } }]);
});
