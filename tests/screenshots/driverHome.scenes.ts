import { expect } from "@playwright/test";
import { getSeedUnit } from "@/dev/seed/units";
import { assignToOtherDriver } from "@/tests/support/browser/assignToOtherDriver";
import { captureScreen } from "@/tests/support/browser/captureScreen";
import { test } from "@/tests/support/browser/fixtures";

test.beforeEach(async ({ app, page }) => {
  await app.addUnits();
  await app.signIn(app.fleet.driver);
  await page.getByText("Nothing coupled yet").waitFor();
});

test("driver home", async ({ app, page }) => {
  await captureScreen(page, "driver-home-empty");

  await app.coupleUnits("t-101", "tr-5307");
  await page.getByText("All tires OK").waitFor();
  await captureScreen(page, "driver-home-coupled");

  await app.updatePhone({ isBluetoothOn: false });
  await captureScreen(page, "driver-home-blocked");

  await app.updatePhone({ isBluetoothOn: true });
  await app.overrideSensor("AB12CD", { kpa: 590 });
  await page.getByText("1 alarm", { exact: true }).waitFor();
  await captureScreen(page, "driver-home-alarm");

  await app.pressButton("Change trailers");
  await captureScreen(page, "change-trailers");

  await app.pressButton("Back");
  await app.pressButton("Uncouple");
  await page.getByText("1 alarm is still open on T-101").waitFor();
  await captureScreen(page, "driver-home-uncouple");

  await page.evaluate(() =>
    globalThis.simulator.services.store.getState().userServices.coupling.uncoupleUnits(),
  );
  await captureScreen(page, "driver-home-last-used");

  await expect.poll(() => app.fleet.readCollection("openCouplings")).toEqual({});
  await assignToOtherDriver(app.fleet, "tr-5307");
  await page.getByText("Another driver has TR-5307.").waitFor();
  await captureScreen(page, "driver-home-last-used-held");

  await app.updatePhone({ isOnline: false });
  await app.coupleUnits("t-heavy-haul-west-01", "tr-heavy-lowboy-0001", "tr-2814");
  await captureScreen(page, "driver-home-pending-long-names");
});

test("pre-trip check", async ({ app, page }) => {
  const { sensors } = getSeedUnit("TR-5307");
  const silentIds = [sensors["A2-R-I"], sensors["A2-R-O"], sensors["A1-L-I"]];
  await app.callSensorMethod("stopReporting", ...silentIds);
  await app.coupleUnits("t-101", "tr-5307");
  await app.pressButton("Pre-trip check");
  await page.getByText("5 of 8 OK").waitFor();
  await captureScreen(page, "pre-trip-checking");

  await app.callSensorMethod("restoreTire", ...silentIds);
  await app.pressButton("Play a test alert");
  await captureScreen(page, "pre-trip-test-alert");

  await app.pressButton("I heard it");
  await page.getByText("Ready to go").waitFor();
  await captureScreen(page, "pre-trip-ready");

  await app.coupleUnits("t-101", "tr-5307", "tr-2814");
  await app.overrideSensor("AB12CD", { kpa: 590 });
  await app.overrideSensor(sensors["A1-L-O"], { batteryPct: 12 });
  await app.updatePhone({
    isBatteryOptimized: true,
    permissions: { backgroundLocation: "denied" },
  });
  await captureScreen(page, "pre-trip-attention");

  await page.setViewportSize({ width: 360, height: 640 });
  await page.getByText("Open app settings").scrollIntoViewIfNeeded();
  await captureScreen(page, "pre-trip-battery-hint");
});
