import { captureScreen } from "@/tests/support/browser/captureScreen";
import { test } from "@/tests/support/browser/fixtures";

test("permissions gate", async ({ app, page }) => {
  await app.updatePhone({
    permissions: {
      bluetooth: "requestable",
      preciseLocation: "requestable",
      notifications: "requestable",
      backgroundLocation: "requestable",
    },
  });
  await app.signIn(app.fleet.driver);
  await page.getByText("Set up alerts").waitFor();
  await captureScreen(page, "permissions-first-run");

  await app.pressButton("Allow Bluetooth");
  await app.pressButton("Allow Precise location");
  await app.updatePhone({ permissions: { backgroundLocation: "denied" } });
  await captureScreen(page, "permissions-denied");

  await page.evaluate(() => (globalThis.simulator.services.adapters.platform = "ios"));
  await app.updatePhone({ isBluetoothOn: false });
  await app.pressButton("Skip background location");
  await captureScreen(page, "permissions-skipped-iphone");
});

test("driver settings", async ({ app, page }) => {
  await app.addUnits();
  await app.signIn(app.fleet.driver);
  await app.openTab("Settings");
  await captureScreen(page, "settings-driver");

  await app.updatePhone({ isBluetoothOn: false, isDongleInRange: false });
  await app.pressButton(/Pair a dongle/);
  await captureScreen(page, "settings-dongle-bluetooth-off");

  await app.updatePhone({ isBluetoothOn: true });
  await captureScreen(page, "settings-dongle-scanning");

  await page.getByText("No dongle found").waitFor();
  await captureScreen(page, "settings-dongle-none-found");

  await app.updatePhone({ isDongleInRange: true });
  await page.getByText("Dongle 4F2A").waitFor();
  await captureScreen(page, "settings-dongle-found");

  await app.pressButton("Pair Dongle 4F2A");
  await page.getByText("Sign out").scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-dongle-connected");

  await app.updatePhone({ isOnline: false, isDongleInRange: false });
  await app.pressButton("Forget");
  await captureScreen(page, "settings-dongle-forget");

  await app.pressButton("Cancel");
  await captureScreen(page, "settings-dongle-reconnecting");

  await app.coupleUnits("t-101", "tr-5307");
  await app.pressButton("Sign out");
  await captureScreen(page, "settings-sign-out");
});

test("admin settings", async ({ app, page }) => {
  await app.signIn(app.fleet.admin);
  await app.openTab("Settings");
  await captureScreen(page, "settings-admin");
});
