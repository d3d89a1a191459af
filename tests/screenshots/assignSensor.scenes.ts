import { getSeedUnit } from "@/dev/seed/units";
import { captureScreen } from "@/tests/support/browser/captureScreen";
import { test } from "@/tests/support/browser/fixtures";
import {
  fillField,
  inflateTire,
  openTireMap,
  scanQrCode,
} from "@/tests/support/browser/vehicleActions";

const SCAN_DURATION_MS = 60_000;

test.beforeEach(async ({ app }) => {
  // The simulator broadcasts for these units, whose sensors would otherwise be listed as unbound.
  await app.addUnits(["T-101", "TR-5307", "TR-2814"].map(getSeedUnit));
  await app.fleet.addUnit("T-105");
  await app.signIn(app.fleet.admin);
  await openTireMap(app, "T-105");
});

test("auto-learn", async ({ app, page }) => {
  await app.pressButton("Assign next: A1-L");
  await inflateTire(app, "51D1F5");
  await captureScreen(page, "assign-auto-learn-rise");
  await app.pressButton("Select 51D1F5");
  await captureScreen(page, "assign-auto-learn");

  await app.pressButton("Confirm 51D1F5");
  await page.getByText("Assign A2-L-O").waitFor();
  await app.updatePhone({ clockOffsetMs: SCAN_DURATION_MS });
  await captureScreen(page, "assign-auto-learn-finished");
});

test("auto-learn without results", async ({ app, page }) => {
  await app.updatePhone({ permissions: { bluetooth: "requestable", preciseLocation: "denied" } });
  await app.pressButton("Assign next: A1-L");
  await captureScreen(page, "assign-auto-learn-permissions");

  const permissions = { bluetooth: "granted", preciseLocation: "granted" };
  await app.updatePhone({ permissions, isBluetoothOn: false });
  await captureScreen(page, "assign-auto-learn-bluetooth-off");

  await app.callSensorMethod("stopReporting", "51D1F5", "8A0C33", "8A0D9E");
  await app.updatePhone({ isBluetoothOn: true });
  await captureScreen(page, "assign-auto-learn-listening");
  await app.updatePhone({ clockOffsetMs: SCAN_DURATION_MS });
  await captureScreen(page, "assign-auto-learn-nothing-found");
});

test("manual entry and QR scan", async ({ app, page }) => {
  await app.pressButton("Assign next: A1-L");
  await app.openTab("Manual");
  await fillField(app, "Sensor ID", "AB12CD");
  await app.pressButton("Confirm AB12CD");
  await page.getByText("Not assigned").waitFor();
  await captureScreen(page, "assign-manual-duplicate");
  await fillField(app, "Sensor ID", "");

  await app.openTab("QR scan");
  await scanQrCode(app, "https://example.com/manual");
  await captureScreen(page, "assign-qr-no-id");
  await scanQrCode(app, "00FF10");
  await page.getByRole("switch", { name: "Flashlight" }).click();
  await captureScreen(page, "assign-qr");

  await scanQrCode(app, "12A0C4&22B7E9&32C1D8&F91C30D2");
  await page.getByRole("radio", { name: "22B7E9" }).click();
  await app.pressButton("Confirm 22B7E9");
  await page.getByText("Assign A2-L-O").waitFor();
  await captureScreen(page, "assign-qr-kit");

  await app.updatePhone({ permissions: { camera: "denied" } });
  await captureScreen(page, "assign-qr-camera-denied");
});
