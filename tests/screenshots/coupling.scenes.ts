import { getSeedUnit } from "@/dev/seed/units";
import { assignToOtherDriver } from "@/tests/support/browser/assignToOtherDriver";
import { captureScreen } from "@/tests/support/browser/captureScreen";
import { test } from "@/tests/support/browser/fixtures";

test("picker", async ({ app, page }) => {
  await app.addUnits();
  await app.signIn(app.fleet.driver);
  await app.overrideSensor(getSeedUnit("TR-2814").sensors["A1-L-O"], { kpa: 560 });
  await app.pressButton("Couple a vehicle");
  await page.getByText("10 of 10 sensors in range").waitFor();
  await captureScreen(page, "pick-tractor");

  await app.pressButton(/^T-101,/);
  await page.getByRole("checkbox", { name: "TR-5307" }).click();
  await captureScreen(page, "pick-trailers");

  await assignToOtherDriver(app.fleet, "tr-5307");
  await page.getByText("Another driver has TR-5307.").waitFor();
  await captureScreen(page, "pick-trailers-race");

  await assignToOtherDriver(app.fleet, "t-101");
  await page.getByText("Another driver has T-101.").waitFor();
  await captureScreen(page, "pick-trailers-tractor-race");

  await app.pressButton("Pick another tractor");
  await page.getByRole("searchbox").fill("101");
  await captureScreen(page, "pick-tractor-in-use");

  await page.getByRole("searchbox").fill("999");
  await captureScreen(page, "pick-tractor-no-results");

  await page.getByRole("searchbox").fill("heavy");
  await app.pressButton(/^T-HEAVY/);
  await page.getByRole("searchbox").fill("lowboy");
  await page.getByRole("checkbox", { name: "LOWBOY-0002" }).click();
  await page.getByRole("checkbox", { name: "LOWBOY-0001" }).click();
  await app.updatePhone({ isOnline: false });
  await captureScreen(page, "pick-trailers-offline-long-names");
});

test("picker without units", async ({ app, page }) => {
  await app.signIn(app.fleet.driver);
  await app.pressButton("Couple a vehicle");
  await page.getByText("No tractors yet").waitFor();
  await captureScreen(page, "pick-tractor-empty");

  await page.evaluate(() => {
    const { fleetSync } = globalThis.simulator.services.store.getState().userServices;
    fleetSync.changeQuery.store.setState({ value: undefined });
  });
  await captureScreen(page, "pick-tractor-loading");

  await app.updatePhone({ isOnline: false });
  await captureScreen(page, "pick-tractor-load-error");
});

test("picker with a frozen order", async ({ app, page }) => {
  await app.addUnits();
  await app.updatePhone({ isBluetoothOn: false });
  await app.signIn(app.fleet.driver);
  await app.pressButton("Couple a vehicle");
  await app.pressButton(/^T-102,/);
  await page.getByRole("checkbox", { name: "TR-1107" }).click();
  await app.updatePhone({ isBluetoothOn: true });
  await page.getByText("Show 2 new near you").waitFor();
  await captureScreen(page, "pick-trailers-new-nearby");

  await page.route(/documents:commit/, () => undefined);
  await app.pressButton("Couple and start monitoring");
  await captureScreen(page, "pick-trailers-busy");
});
