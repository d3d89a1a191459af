import { TEST_LOGINS } from "@/dev/seed/logins";
import { getSeedUnit } from "@/dev/seed/units";
import { startSignedInApp } from "@/tests/support/TestApp";
import { AutoLearnSession } from "./AutoLearnSession";

let app;
let session;

beforeEach(async () => {
  app = await startSignedInApp(TEST_LOGINS.admin, { units: [getSeedUnit("T-101")] });
  session = new AutoLearnSession(app.admin);
  session.startScan();
});

function emitPressures(...pressures) {
  for (const kpa of pressures) app.emitSensorPacket({ sensorId: "51D1F5", kpa });
}

/** Returns the `field` of each sensor after the next publication. */
async function listValues(field) {
  await app.clock.advanceTime(1000);
  return session.store.getState().sensors.map((sensor) => sensor[field]);
}

test("lists the strongest signal first", async () => {
  app.emitSensorPacket({ sensorId: "000001" }, { rssi: -80 });
  app.emitSensorPacket({ sensorId: "000002" }, { rssi: -50 });
  expect(await listValues("sensorId")).toEqual(["000002", "000001"]);
});

test("averages the signal strength", async () => {
  app.emitSensorPacket({ sensorId: "000001" }, { rssi: -80 });
  app.emitSensorPacket({ sensorId: "000001" }, { rssi: -60 });
  expect(await listValues("rssi")).toEqual([-70]);
});

test("omits a sensor that is bound in the fleet", async () => {
  app.emitSensorPacket({ sensorId: "AB12CD" });
  expect(await listValues("sensorId")).toEqual([]);
});

test("omits an implausible packet without the service UUID", async () => {
  app.emitSensorPacket({ sensorId: "000001", tempC: 190 }, { hasServiceUuid: false });
  expect(await listValues("sensorId")).toEqual([]);
});

test.each([
  ["a rise of more than 20 kPa", [700, 720.1], 20.1],
  ["a rise of exactly 20 kPa", [492.2, 512.2], null],
  ["a gradual rise", [700, 715, 730], null],
  ["a drop", [700, 600], null],
  ["a rise followed by a steady pressure", [700, 740, 740], 40],
])("reports riseKpa for %s", async (_, pressures, expected) => {
  emitPressures(...pressures);
  expect(await listValues("riseKpa")).toEqual([expected]);
});

test("clearRises keeps the sensor listed without its rise", async () => {
  emitPressures(700, 740);
  session.clearRises();
  expect(await listValues("riseKpa")).toEqual([null]);
});

test("detects a rise between two scans", async () => {
  emitPressures(700);
  await app.clock.advanceTime(60_000);
  session.startScan();
  emitPressures(740);
  expect(await listValues("riseKpa")).toEqual([40]);
});

test("counts down the remaining seconds", async () => {
  await app.clock.advanceTime(18_000);
  expect(session.store.getState().remainingSeconds).toBe(42);
});

test.each([
  [59_999, true],
  [60_000, false],
])("after %i ms, isScanning is %s", async (elapsedMs, expected) => {
  await app.clock.advanceTime(elapsedMs);
  expect(app.phone.scanner.activeScan !== null).toBe(expected);
});

test("restarts the countdown without another Bluetooth scan start", async () => {
  await app.clock.advanceTime(30_000);
  session.startScan();
  expect(session.store.getState().remainingSeconds).toBe(60);
  expect(app.phone.scanner.startCount).toBe(1);
});

test("publishes 2,000 sensors in one store update", async () => {
  const sensorCounts = [];
  session.store.subscribe((state) => sensorCounts.push(state.sensors.length));
  for (let index = 0; index < 2000; index += 1) {
    app.emitSensorPacket({ sensorId: String(100_000 + index) });
  }
  await app.clock.advanceTime(1000);
  expect(sensorCounts).toEqual([2000]);
});
