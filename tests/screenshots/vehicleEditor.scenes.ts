import { getSeedUnit } from "@/dev/seed/units";
import { captureScreen } from "@/tests/support/browser/captureScreen";
import { test } from "@/tests/support/browser/fixtures";
import { fillField, openTireMap } from "@/tests/support/browser/vehicleActions";

test.beforeEach(async ({ app }) => {
  await app.addUnits(["T-101", "T-102"].map(getSeedUnit));
  await app.signIn(app.fleet.admin);
});

test("editor for a new vehicle", async ({ app, page }) => {
  await app.pressButton("Add vehicle");
  await fillField(app, "Unit number", "T-105");
  await fillField(app, "VIN (optional)", "3AKJHHDR1NS900137");
  await app.pressButton("Decode");
  await page.locator('input[value="Freightliner"]').waitFor();
  await captureScreen(page, "editor");

  await app.pressButton("Axle 1, Default limits");
  await page.getByRole("dialog").getByRole("button", { name: "Set from cold pressure" }).click();
  await fillField(app, "Cold pressure", "110");
  await captureScreen(page, "editor-axle-limits");
  await app.pressButton("Apply");
  await app.pressButton("Use these limits");

  // The form scrolls to the errors for the current size, so it must be the smaller one.
  await page.setViewportSize({ width: 360, height: 600 });
  await fillField(app, "Default high pressure", "80");
  await fillField(app, "Default high temperature", "500");
  await app.pressButton("Save and assign sensors");
  await captureScreen(page, "editor-limit-errors");

  await fillField(app, "Default high pressure", "120");
  await fillField(app, "Default high temperature", "167");
  await fillField(app, "VIN (optional)", "ZZZJHHDR1NS900137");
  await app.pressButton("Decode");
  await page.getByText("Could not decode VIN").waitFor();
  await fillField(app, "Unit number", "T-101");
  await app.pressButton("Save and assign sensors");
  await page.getByText("Another vehicle already has this unit number.").waitFor();
  await captureScreen(page, "editor-identity-errors");

  await fillField(app, "VIN (optional)", "");
  await fillField(app, "Unit number", "T-HEAVY-HAUL-WEST-02");
  await app.updatePhone({ isOnline: false });
  await app.pressButton("Save and assign sensors");
  await captureScreen(page, "editor-offline");

  await app.pressButton("Close");
  await captureScreen(page, "editor-discard");
});

test("editor for a stored vehicle", async ({ app, page }) => {
  await openTireMap(app, "T-102");
  await app.pressButton("Edit vehicle");
  await page.getByRole("button", { name: "Delete vehicle" }).click();
  await captureScreen(page, "editor-delete");
  await app.pressButton("Cancel");

  await page.getByRole("radio", { name: "Axle 3 single" }).click();
  await page.getByText("Delete vehicle").scrollIntoViewIfNeeded();
  await captureScreen(page, "editor-actions");
  await app.pressButton("Save changes");
  await captureScreen(page, "editor-release-sensors");

  await app.fleet.writeDocument("vehicles/t-102", {
    updatedAt: new Date().toISOString(),
    syncTimestamp: new Date(),
  });
  await app.pressButton("Release and save");
  await page.getByText("Reload this vehicle?").waitFor();
  await captureScreen(page, "editor-reload");
});

test("editor for a coupled vehicle", async ({ app, page }) => {
  await app.fleet.addUnit("T-120", { coupledBy: app.fleet.driver.id }, { "A1-L": "7C11D0" });
  await openTireMap(app, "T-120");
  await app.pressButton("Edit vehicle");
  await captureScreen(page, "editor-coupled");
});
