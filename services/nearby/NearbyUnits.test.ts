import { createLargeFleet } from "@/dev/fixtures/createLargeFleet";
import { SEED_FLEET, TEST_LOGINS } from "@/dev/seed/logins";
import { startSignedInApp, TRACTOR_ID, TRAILER_ID } from "@/tests/support/TestApp";

let app;
let nearbyUnits;
let stopDiscovery;

async function startDiscovery(options) {
  app = await startSignedInApp(TEST_LOGINS.driver, options);
  nearbyUnits = app.driver.nearbyUnits;
  stopDiscovery = nearbyUnits.startDiscovery();
}

async function emitTractorPacket(values = {}) {
  app.emitSensorPacket({ sensorId: "AB12CD", ...values });
  await app.clock.advanceTime(500);
}

function getStatus(vehicleId = TRACTOR_ID) {
  return nearbyUnits.store.getState().statuses.get(vehicleId);
}

beforeEach(() => startDiscovery());

test("counts a sensor once however often it reports", async () => {
  await emitTractorPacket();
  await emitTractorPacket();
  expect(getStatus()).toEqual({ inRangeCount: 1, abnormalCount: 0, lowCount: 0 });
});

test("counts a low tire", async () => {
  await emitTractorPacket({ kpa: 590 });
  expect(getStatus()).toEqual({ inRangeCount: 1, abnormalCount: 1, lowCount: 1 });
});

test("counts a hot tire as abnormal but not as low", async () => {
  await emitTractorPacket({ tempC: 90 });
  expect(getStatus()).toEqual({ inRangeCount: 1, abnormalCount: 1, lowCount: 0 });
});

test("follows the latest reading of a tire", async () => {
  await emitTractorPacket({ kpa: 590 });
  await emitTractorPacket({ kpa: 700 });
  expect(getStatus().lowCount).toBe(0);
});

test("ignores a sensor that is not in the fleet", async () => {
  await emitTractorPacket({ sensorId: "123456" });
  expect(nearbyUnits.store.getState().statuses.size).toBe(0);
});

test("keeps a unit after nine minutes of silence", async () => {
  await emitTractorPacket();
  await app.clock.advanceTime(9 * 60_000);
  expect(getStatus().inRangeCount).toBe(1);
});

test("removes a unit once its readings are stale", async () => {
  await emitTractorPacket();
  await app.clock.advanceTime(10 * 60_000);
  expect(getStatus()).toBeUndefined();
});

test("removes stale units as soon as discovery restarts", async () => {
  await emitTractorPacket();
  stopDiscovery();
  await app.clock.advanceTime(60 * 60_000);
  nearbyUnits.startDiscovery();
  expect(getStatus()).toBeUndefined();
});

test("starts from the readings of the coupled units", async () => {
  stopDiscovery();
  await app.coupleUnits(TRACTOR_ID);
  app.emitUnitPackets(TRACTOR_ID);
  nearbyUnits.startDiscovery();
  expect(getStatus().inRangeCount).toBe(10);
});

test("keeps the identity of an unchanged status", async () => {
  await emitTractorPacket();
  const status = getStatus();
  app.emitUnitPackets(TRAILER_ID);
  await emitTractorPacket();
  expect(getStatus()).toBe(status);
});

test("publishes once for a burst from a yard of 250 units", async () => {
  const units = createLargeFleet(250, SEED_FLEET.id);
  await startDiscovery({ units });
  const publishedSizes = [];
  nearbyUnits.store.subscribe(({ statuses }) => publishedSizes.push(statuses.size));
  for (const { vehicle } of units) app.emitUnitPackets(vehicle.id);
  await app.clock.advanceTime(60_000);
  expect(publishedSizes).toEqual([250]);
});

test("scans while another consumer remains", () => {
  nearbyUnits.startDiscovery();
  stopDiscovery();
  expect(app.phone.scanner.activeScan).not.toBeNull();
});

test.each([
  ["the last consumer leaves", () => stopDiscovery()],
  ["the app enters the background", () => app.updatePhone({ isForeground: false })],
  ["the driver signs out", () => app.signOut()],
])("stops scanning when %s", async (_name, runAction) => {
  await runAction();
  expect(app.phone.scanner.activeScan).toBeNull();
});
