import { getSeedUnit } from "@/dev/seed/units";
import { captureScreen } from "@/tests/support/browser/captureScreen";
import { test } from "@/tests/support/browser/fixtures";
import { openTireMap, pressTire } from "@/tests/support/browser/vehicleActions";

test("admin tire map", async ({ app, page }) => {
  const emptyTrailer = { ...getSeedUnit("TR-1102"), sensors: {} };
  await app.addUnits([getSeedUnit("T-103"), getSeedUnit("T-HEAVY-HAUL-WEST-01"), emptyTrailer]);
  await app.signIn(app.fleet.admin);

  await openTireMap(app, "TR-1102");
  await captureScreen(page, "tire-map-no-sensors");
  await app.pressButton("Back");

  await openTireMap(app, "T-103");
  await captureScreen(page, "tire-map");
  await pressTire(app, "A1-L");
  await captureScreen(page, "tire-map-sensor");
  await app.pressButton("Remove sensor");
  await captureScreen(page, "tire-map-remove-sensor");
  await app.pressButton("Cancel");

  await app.fleet.writeDocument("vehicles/t-103", {
    deletedAt: new Date().toISOString(),
    syncTimestamp: new Date(),
  });
  await page.getByText("Vehicle deleted").waitFor();
  await captureScreen(page, "tire-map-deleted");
  await app.pressButton("Back to vehicles");

  await openTireMap(app, "T-HEAVY-HAUL-WEST-01");
  await app.updatePhone({ isOnline: false });
  await captureScreen(page, "tire-map-six-axles-offline");
});
