import { getSeedUnit } from "@/dev/seed/units";
import { captureScreen } from "@/tests/support/browser/captureScreen";
import { test } from "@/tests/support/browser/fixtures";

const TRACTOR = getSeedUnit("T-101");
const TRAILER = getSeedUnit("TR-5307");
const SECOND_TRAILER = getSeedUnit("TR-2814");
const HEAVY_HAUL = ["T-HEAVY-HAUL-WEST-01", "TR-HEAVY-LOWBOY-0001", "TR-HEAVY-LOWBOY-0002"].map(
  getSeedUnit,
);

async function openMonitor(app, units) {
  await app.addUnits(units);
  await app.signIn(app.fleet.driver);
  await app.coupleUnits(...units.map((unit) => unit.vehicle.id));
  await app.openTab("Monitor");
  await app.page
    .getByText(/^(\d+) of \1 reporting$/)
    .last()
    .waitFor();
}

async function openTire(app, location) {
  await app.page.getByRole("button", { name: `${location}:` }).click();
}

function skipMinutes(app, minutes) {
  return app.page.evaluate(
    (durationMs) => globalThis.simulator.skipTime(durationMs),
    minutes * 60_000,
  );
}

test("not coupled", async ({ app, page }) => {
  await app.signIn(app.fleet.driver);
  await app.openTab("Monitor");
  await captureScreen(page, "monitor-not-coupled");
  await app.updatePhone({ isOnline: false });
  await app.openTab("Alarms");
  await captureScreen(page, "driver-alarms-offline");
  await app.updatePhone({ isOnline: true });
  await page.getByText("No alarms").waitFor();
  await captureScreen(page, "driver-alarms-empty");
});

test("alarm lifecycle", async ({ app, page }) => {
  const sensorId = TRAILER.sensors["A2-L-O"];
  await openMonitor(app, [TRACTOR, TRAILER]);
  await skipMinutes(app, 25);
  await captureScreen(page, "monitor-ok");

  await app.callSensorMethod("startSlowLeak", sensorId);
  await skipMinutes(app, 4);
  await openTire(app, "Trailer 1, axle 2, left outer");
  await captureScreen(page, "tire-detail-losing-air");
  await skipMinutes(app, 7);
  await captureScreen(page, "tire-detail-alarm");
  await app.pressButton("Back");
  await captureScreen(page, "monitor-alarm");

  await app.pressButton("Acknowledge");
  await captureScreen(page, "monitor-acknowledged");
  await app.overrideSensor(sensorId, { kpa: 745 });
  await app.callSensorMethod("stopReporting", sensorId);
  await captureScreen(page, "monitor-back-in-range");

  await app.callSensorMethod("restoreTire", sensorId);
  await app.overrideSensor("AB12CD", { kpa: 870, tempC: 68 });
  await captureScreen(page, "monitor-high-pressure");
  await app.updatePhone({ isOnline: false });
  await app.overrideSensor(TRACTOR.sensors["A3-R-I"], { tempC: 88 });
  await app.openTab("Alarms");
  await captureScreen(page, "driver-alarms");
});

test("doubles", async ({ app, page }) => {
  await openMonitor(app, [TRACTOR, TRAILER, SECOND_TRAILER]);
  await app.updatePhone({ isOnline: false });
  await app.callSensorMethod("stopReporting", SECOND_TRAILER.sensors["A1-R-I"]);
  await skipMinutes(app, 14);
  await captureScreen(page, "monitor-doubles-offline");

  await openTire(app, "Trailer 2, axle 1, right inner");
  await captureScreen(page, "tire-detail-no-signal");
  await app.pressButton("Back");
  await page.getByRole("button", { name: "No sensor" }).click();
  await captureScreen(page, "tire-detail-no-sensor");
  await app.pressButton("Back");

  await app.overrideSensor(TRACTOR.sensors["A1-R"], { batteryPct: 12 });
  await app.overrideSensor(TRACTOR.sensors["A2-R-O"], { kpa: 640 });
  await app.overrideSensor(TRAILER.sensors["A1-L-O"], { kpa: 810, tempC: 70 });
  await app.overrideSensor(TRAILER.sensors["A1-L-I"], { kpa: 785, tempC: 62 });
  await skipMinutes(app, 2);
  await captureScreen(page, "monitor-advisories");
});

test("heavy haul", async ({ app, page }) => {
  await openMonitor(app, HEAVY_HAUL);
  await app.pressButton("Units: psi · °F");
  await captureScreen(page, "monitor-units");
  await page.getByRole("radio", { name: "kPa" }).click();
  await captureScreen(page, "monitor-72-tires");
  for (const sensorId of Object.values(HEAVY_HAUL[2].sensors).slice(0, 16)) {
    await app.overrideSensor(sensorId, { kpa: 1188 });
  }
  await captureScreen(page, "monitor-16-alarms");
  await openTire(app, "Trailer 2, axle 1, left outer");
  await captureScreen(page, "tire-detail-kpa");
});

test("notices and blockers", async ({ app, page }) => {
  await openMonitor(app, [TRACTOR, TRAILER]);
  await app.updatePhone({ isBluetoothOn: false });
  await captureScreen(page, "monitor-bluetooth-off");
  await app.updatePhone({ isBluetoothOn: true, permissions: { preciseLocation: "denied" } });
  await captureScreen(page, "monitor-location-denied");

  await app.updatePhone({
    permissions: { preciseLocation: "granted", backgroundLocation: "denied" },
  });
  await page.evaluate(() => globalThis.simulator.suspendApp(12 * 60_000));
  await page.evaluate(() => globalThis.simulator.services.prefs.updatePrefs({ volume: 0 }));
  await captureScreen(page, "monitor-notices");
});

test("pending and rejected coupling", async ({ app, page }) => {
  await app.addUnits([TRAILER]);
  await openMonitor(app, [TRACTOR]);
  await app.updatePhone({ isOnline: false });
  await app.callSensorMethod("stopReporting", ...Object.values(TRAILER.sensors));
  await app.coupleUnits("t-101", "tr-5307");
  await captureScreen(page, "monitor-pending");

  await app.fleet.writeDocument("vehicles/tr-5307", { coupledBy: app.fleet.otherDriver.id });
  await app.updatePhone({ isOnline: true });
  await page.getByRole("button", { name: "Pick again" }).waitFor();
  await captureScreen(page, "monitor-rejected");
});

test("rotation", async ({ app, page }) => {
  await openMonitor(app, [TRACTOR, TRAILER]);
  await app.pressButton("Rotate tires");
  await page.getByRole("button", { name: /^Axle 2, left outer/ }).click();
  await page.getByRole("button", { name: /^Axle 2, right outer/ }).click();
  await captureScreen(page, "rotation");

  await app.fleet.writeDocument("bindings/t-101_A2-L-O", { sensorId: "51D1F5" });
  await app.pressButton("Swap sensors");
  await app.pressButton("Close");
  await page.getByRole("button", { name: "Dismiss" }).waitFor();
  await page.getByText(/^Swapped/).waitFor({ state: "hidden" });
  await captureScreen(page, "monitor-rotation-refused");
});
